export const requests = {
  title: 'Requests',
  waiting: 'Waiting for your answer',
  going: 'Going',
  showMore: 'Show more requests',
  groupMember: 'Group member',
  previousRejection: {
    refused: 'Refused before',
    removed: 'Removed before',
  },
  acceptLabel: 'Accept {{alias}}',
  refuseLabel: 'Refuse {{alias}}',
  answered: 'Answer sent to {{alias}}.',
  full: 'You’ve reached the maximum. Requests stay here in case a place opens up.',
  acceptAll: {
    action: 'Accept all',
    hint: 'Group members only, oldest request first, up to the maximum.',
    done_one: '{{count}} member accepted.',
    done_other: '{{count}} members accepted.',
    none: 'No waiting request is from a current group member.',
  },
  refuse: {
    title: 'Refuse {{alias}}?',
    message: 'They’re notified, without learning who you are. They can ask again.',
    confirm: 'Refuse the request',
  },
  remove: {
    action: 'Remove from the activity',
    title: 'Remove {{alias}}?',
    message:
      'They’re notified, and lose their place, the meeting point, the chat and any carpool seat or offer.',
    confirm: 'Remove',
    done: 'Participant removed.',
  },
  empty: {
    title: 'No request waiting',
    message: 'We’ll notify you as soon as someone asks to join.',
    share: 'Share the activity',
  },
  locked: {
    title: 'For the organiser only',
    message: 'Only the person who proposed this activity can see its requests.',
  },
  openActivity: 'See the activity',
  member: {
    you: 'You',
    options: 'Options for {{alias}}',
    call: 'Call {{alias}}',
    email: 'E-mail {{alias}}',
    contactFailed: 'No app could be opened. Their contact: {{contact}}',
  },
  participants: {
    title: 'Participants',
    privacy: 'Only the people on this list can see each other’s contact details.',
    lockedTitle: 'For participants only',
    lockedMessage: 'You’ll see who’s going once the organiser accepts you.',
  },
};
