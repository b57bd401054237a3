export const shell = {
  tabs: {
    Discover: 'Discover',
    MyActivities: 'My activities',
    create: 'Propose an activity',
    Groups: 'Groups',
    Profile: 'Profile',
  },
  offline: {
    banner: 'You’re offline. Last updated: {{time}}.',
    noCopy: 'This will load as soon as you’re connected again.',
  },
  crash: {
    title: 'Something went wrong',
    message: 'Sillage ran into a problem. Everything that you saved is safe.',
  },
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered won’t be saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  location: {
    undetermined: {
      title: 'Use your location?',
      message: 'Sillage uses it only while the app is open, to find what’s around you.',
      confirm: 'Continue',
    },
    denied: {
      title: 'Location is turned off',
      message: 'Allow Sillage to use your location in your phone’s settings.',
      confirm: 'Open settings',
    },
    unavailable: 'Your position couldn’t be found. Check that location is on.',
  },
};
