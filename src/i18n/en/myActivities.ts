export const myActivities = {
  sections: {organised: 'Organised', joined: 'Joined', pending: 'Pending'},
  periods: {upcoming: 'Upcoming', past: 'Past'},
  went_one: '{{count}} went',
  went_other: '{{count}} went',
  requests_one: '{{count}} request',
  requests_other: '{{count}} requests',
  manyRequests: '{{count}}+ requests',
  newMessages: 'New messages',
  inProgress: 'In progress',
  minimumNotReached: 'Minimum not yet reached',
  proposeAgain: 'Propose again',
  findActivity: 'Find an activity',
  empty: {
    organised: {
      title: 'Lead the way',
      message: 'Propose a run, a hike or a ride at a time that suits you. You choose who comes.',
    },
    joined: {
      title: 'Nothing planned yet',
      message:
        'Once an organiser accepts you, the activity and its meeting point show up here, even offline.',
    },
    pending: {
      title: 'No request waiting',
      message: 'When you ask to join an activity, it waits here for the organiser’s answer.',
    },
  },
};
