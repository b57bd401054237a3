export const safety = {
  report: {
    titles: {
      activity: 'Report this activity',
      group: 'Report this group',
      message: 'Report this message',
      member: 'Report this member',
    },
    introduction: 'The Sillage team will look into it. The person won’t know who reported them.',
    reason: 'Reason',
    reasonRequired: 'Choose a reason.',
    reasons: {
      spam: 'Spam or advertising',
      harassment: 'Harassment or threats',
      inappropriate: 'Inappropriate content',
      dangerous: 'Dangerous behaviour',
      other: 'Something else',
    },
    comment: 'Details (optional)',
    emergency: 'If someone is in danger right now, call 112.',
    send: 'Send report',
    done: 'Report sent. Thank you.',
  },
  block: {
    action: 'Block {{alias}}',
    title: 'Block {{alias}}?',
    message:
      'You’ll no longer see their messages, or their requests to join your activities. They won’t be told. You can unblock them in Settings.',
    confirm: 'Block',
    done: 'You blocked {{alias}}.',
  },
};
