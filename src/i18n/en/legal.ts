export const legal = {
  titles: {Terms: 'Terms', DataStatement: 'Data statement', Credits: 'Data credits'},
  data: {
    heading: 'No ads. Nothing sold.',
    introduction:
      'Sillage uses your data only to run the app. It shows no advertising, includes no analytics tool, and never sells your data or uses it commercially.',
    stored: {
      title: 'What Sillage stores',
      body: [
        'Your sign-in address, and your profile: alias, sports, level, language and settings, with your home area, phone and contact e-mail if you give them.',
        'What you do: activities, requests, carpools, groups, messages, notifications, blocks and reports.',
        'Your phone’s notification token if you allow notifications, and your store receipt if you subscribe. Sillage never sees your payment details.',
        'To limit abuse, the times of recent requests, with a coded fingerprint of the IP address that asked for a sign-in code.',
      ].join('\n'),
    },
    visibility: {
      title: 'Who sees what',
      body: [
        'Other members never see your sign-in address or your home area.',
        'When you organise, members see the activity’s details and a 500 m circle. Only those you accept see your alias, your level, your contact details and the exact meeting point.',
        'When you ask to join, the organiser sees your alias, your level and your note. Once you’re accepted, everyone taking part sees your alias, level, contact details, messages and carpool plans.',
        'In a group, the admin and the members see your alias, and your messages in its chat. Anyone signed in can see a group’s name, area and description.',
        'A report gives the Sillage team a copy of the reported content. Its author isn’t told who reported it.',
      ].join('\n'),
    },
    location: {
      title: 'Your location',
      body: [
        'Sillage reads your position only with your permission, and only while the app is open. It keeps no history of it.',
        'Your coordinates go to Sillage’s own servers to name the commune you’re in or to rank an address search. Looking for what’s nearby sends them the map squares around you. Distances are worked out on your phone.',
        'A position is saved to your account only when you choose it: as your home area, a meeting point, a departure or a group’s area.',
        'The map is built into the app, so no map provider is contacted. Asking for directions passes the meeting point to your phone’s maps app.',
      ].join('\n'),
    },
    providers: {
      title: 'Who handles it for Sillage',
      body: [
        'Google’s Firebase hosts the accounts, the database and the servers, and logs requests with their IP address. A mail provider delivers Sillage’s e-mails, such as your sign-in codes.',
        'Notifications travel through Apple or Google, and name the activity or group. One for a chat message also carries the sender’s alias and the start of the text. Chats aren’t end-to-end encrypted.',
        'Apple or Google takes the payment for Premium, and Sillage asks them whether your subscription is running.',
      ].join('\n'),
    },
    device: {
      title: 'On your phone',
      body: 'For offline use, the app keeps a copy of your profile, recent results, your activities and their latest messages. Signing out erases it.',
    },
    retention: {
      title: 'How long it’s kept',
      body: [
        'Your data is kept until you delete your account. Contact details disappear from an activity {{chatWritableDays}} days after it ends.',
        'Deleting your account erases your profile, your sign-in address, your requests, your carpools and your memberships. The activities you organised keep their text and meeting point, without your name. Your messages show as “Deleted member”, and you can erase their text too.',
        'A random identifier remains, so that the deleted account can’t be used again.',
      ].join('\n'),
    },
    rights: {
      title: 'Your rights',
      body: [
        'In Settings, you can correct your profile, export your data and delete your account at any time.',
        'For any other request, write to support. You can also complain to the CNIL, France’s data protection authority.',
      ].join('\n'),
    },
  },
  terms: {
    heading: 'The rules of the trail',
    introduction: 'By using Sillage, you agree to these terms.',
    service: {
      title: 'What Sillage is',
      body: [
        'Sillage puts people who do outdoor sport in touch. Members organise the activities and carpools themselves: Sillage doesn’t run, supervise or insure them, and doesn’t check anyone’s identity.',
        'You must be 18 or over, and your account is for you alone.',
      ].join('\n'),
    },
    safety: {
      title: 'Your safety',
      body: [
        'You take part at your own risk. Choose outings that suit your level and your health, check the weather, and tell someone where you’re going.',
        'The map isn’t made for finding your way. Drivers must hold a licence and insurance. In an emergency, call 112.',
      ].join('\n'),
    },
    conduct: {
      title: 'Respect for others',
      body: [
        'Harassment, hate, sexual content, spam, impersonation and anything illegal or dangerous aren’t tolerated.',
        'Use other members’ contact details only for the activity you share. What you write stays yours, and you allow Sillage to show it to the members it’s meant for.',
      ].join('\n'),
    },
    moderation: {
      title: 'Reports and moderation',
      body: [
        'You can report an activity, a group, a message or a member, and block anyone whose alias you can see.',
        'Sillage may hide content or suspend an account that breaks these terms. You’re told why, and can contest the decision by writing to support.',
      ].join('\n'),
    },
    premium: {
      title: 'Premium',
      body: [
        'Sillage is free, with up to {{freeOpenActivityCount}} open activities of your own at a time. Premium lifts that limit and lets you create groups.',
        'The App Store or Google Play bills it every month, at the price shown before you subscribe, until you cancel it there. Refunds follow the store’s rules. When it ends, your activities and groups stay.',
      ].join('\n'),
    },
    leaving: {
      title: 'Leaving',
      body: 'You can delete your account in Settings at any time. This doesn’t cancel a subscription: do that in your store account.',
    },
  },
  credits: {
    introduction:
      'The map and the address search are built from these open sources, simplified for the app. Each keeps its own licence.',
    publicDomain: 'Public domain',
    contents: {
      communes: 'Communes, postcodes and populations',
      streets: 'Streets and house numbers',
      towns: 'Positions of towns and neighbourhoods',
      villages: 'Positions of small communes',
      stations: 'Railway stations',
      water: 'Coasts, lakes and rivers',
      roads: 'Roads, railways, built-up areas and borders',
      relief: 'Relief',
      typeface: 'Typeface',
      icons: 'Icons',
    },
  },
};
