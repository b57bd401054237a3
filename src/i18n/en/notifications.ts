export const notifications = {
  title: 'Notifications',
  openUnread: 'Notifications, some unread',
  unread: 'New',
  empty: {
    title: 'Nothing new yet',
    message: 'Requests, answers and changes to your activities will show up here.',
  },
  prompt: {
    title: 'Want to hear right away?',
    message: 'Sillage tells you about requests, answers, messages, and any change of plan.',
    confirm: 'Turn on notifications',
    cancel: 'Not now',
  },
};
