export const chat = {
  title: 'Chat',
  activitySubtitle_one: '{{date}} · {{count}} participant',
  activitySubtitle_other: '{{date}} · {{count}} participants',
  groupSubtitle_one: '{{count, number}} member',
  groupSubtitle_other: '{{count, number}} members',
  you: 'You',
  messageLabel: '{{sender}}: {{content}}, {{time}}',
  openLink: 'Open {{url}}',
  sending: 'Sending…',
  erased: 'This message was deleted.',
  loadEarlier: 'Earlier messages',
  readOnly: 'This chat closed a week after the activity. You can still read it.',
  meetingPoint: {
    title: 'Meeting point',
    go: 'Go',
  },
  composer: {
    label: 'Message',
    send: 'Send',
    blank: 'Write a message first.',
  },
  failed: {
    hint: 'Not sent. Tap to retry.',
    title: 'Message not sent',
    discard: 'Discard this message',
  },
  menu: {
    title: 'Message options',
  },
  link: {
    shared: 'Take a look at this activity:',
    title: 'Sillage activity',
    open: 'Tap to open it',
  },
  mute: {
    mute: 'Mute this chat',
    unmute: 'Unmute this chat',
    muted: 'You won’t be notified of messages in this chat.',
    unmuted: 'You’ll be notified of messages in this chat.',
  },
  empty: {
    title: 'No messages yet',
    activity: 'Say hello, or ask what to bring. Only the people taking part can read this chat.',
    group: 'Say hello, or suggest an outing. Only the group’s members can read this chat.',
  },
  locked: {
    title: 'This chat is private',
    activity: 'It opens once the organiser has accepted your request.',
    group: 'It opens once you’re a member of the group.',
  },
};
