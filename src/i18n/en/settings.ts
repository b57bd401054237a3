export const settings = {
  title: 'Settings',
  summary: 'Notifications, appearance, your data',
  sections: {account: 'Account', privacy: 'Privacy and safety', about: 'About'},
  language: {label: 'Language', system: 'Automatic', fr: 'Français', en: 'English'},
  appearance: {label: 'Appearance', system: 'Automatic', light: 'Light', dark: 'Dark'},
  support: {label: 'Contact support', failed: 'No mail app is set up. Write to {{email}}.'},
  export: {
    label: 'Export my data',
    description: 'All your data, in one JSON file',
    pending: 'Preparing your file…',
  },
  signOut: {
    label: 'Sign out',
    title: 'Sign out?',
    message:
      'This phone will stop getting your notifications, and its offline copy will be erased. You’ll need a new code to sign in.',
  },
  notifications: {
    title: 'Notifications',
    permission: {
      granted: {
        title: 'Allowed on this phone',
        message: 'Choose which ones you get.',
      },
      undetermined: {
        title: 'Not turned on yet',
        message: 'Know straight away when you’re accepted, or when a plan changes.',
        action: 'Turn on notifications',
      },
      denied: {
        title: 'Blocked on this phone',
        message: 'Allow Sillage’s notifications in your phone’s settings.',
        action: 'Open settings',
      },
    },
    categoriesTitle: 'Notify me about',
    categories: {
      requests: {title: 'Requests', description: 'New requests, answers, and members who leave'},
      changes: {
        title: 'Changes',
        description: 'An activity is edited or cancelled, or you’re removed',
      },
      reminders: {
        title: 'Reminders',
        description: 'Before the start, or if the minimum isn’t reached',
      },
      messages: {title: 'Messages', description: 'Activity and group chats'},
      carpool: {title: 'Carpool', description: 'Seat requests, answers and cancelled rides'},
      groups: {title: 'Groups', description: 'Membership and new outings'},
    },
    footnote:
      'What you turn off still shows in the app. Moderation decisions are always sent to you.',
  },
  blocked: {
    title: 'Blocked members',
    introduction: 'You don’t see their messages or their requests. They haven’t been told.',
    emptyTitle: 'You haven’t blocked anyone',
    emptyMessage:
      'If someone bothers you, block them from their message, their request or the list of participants.',
    since: 'Blocked on {{date}}',
    unblock: 'Unblock',
    unblockMember: 'Unblock {{alias}}',
    confirmTitle: 'Unblock {{alias}}?',
    confirmMessage: 'You’ll see their messages and their requests again.',
    done: 'You unblocked {{alias}}.',
  },
  deletion: {
    title: 'Delete account',
    heading: 'This can’t be undone',
    introduction: 'Here’s what happens when you delete your account.',
    effects: {
      profile: {
        title: 'Your profile is erased',
        description: 'With your contact details, home area and sign-in address',
      },
      activities: {
        title: 'Your upcoming activities are cancelled',
        description: 'Your places and carpool seats are freed too',
      },
      groups: {
        title: 'You leave your groups',
        description: 'If you’re the admin, the longest-standing member takes over',
      },
      messages: {
        title: 'Your messages lose your name',
        description: 'They show as “Deleted member”',
      },
    },
    eraseMessages: 'Also erase the text of my messages',
    subscription:
      'A Premium subscription keeps being billed until you cancel it in your store account.',
    manageSubscription: 'Manage',
    submit: 'Delete my account',
    pending: 'Deleting your account…',
    confirmTitle: 'Delete your account?',
    confirmMessage: 'It will be gone for good. You can sign up again later, starting from scratch.',
    confirm: 'Delete for good',
    failed: '{{cause}} The deletion may not have finished: it’s safe to start it again.',
    done: 'Your account has been deleted.',
  },
};
