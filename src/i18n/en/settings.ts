export const settings = {
  roles: { owner: 'Owner', operator: 'Operator' },
  funeralHome: 'Funeral home',
  thisDevice: 'This device',
  lastSync: 'Last sync',
  notSynced: 'Not recently',
  storage: 'Storage in use',
  unsent: 'Not yet sent',
  none: 'None',
  notifications: 'Notifications',
  notificationStatus: { granted: 'On', askable: 'Turn on', blocked: 'Off' },
  appearance: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  language: 'Language',
  languages: { system: 'System', en: 'English', it: 'Italiano' },
  about: 'About',
  version: 'Version',
  pages: { privacy: 'Privacy', credits: 'Data credits' },
  topics: {
    storage: {
      title: 'Encrypted on this device',
      text: "Drafts, photos and signatures are in an encrypted database. Its key and your sign-in are in the device's secure storage.",
    },
    afterSending: {
      title: 'Deleted after sending',
      text: "Once the office has a service, only its reference and the deceased's name stay in the list. Services kept for offline use are deleted 7 days after their last use.",
    },
    documents: {
      title: 'Identity documents',
      text: 'They are read on this device. Their photos are deleted at once and never sent.',
    },
    accessLog: {
      title: 'Access log',
      text: 'The office records who opens or changes each service, and when.',
    },
    diagnostics: {
      title: 'Diagnostics',
      text: "Crash reports and the text recogniser's usage figures can go to Google. They hold no images and no details of a service.",
    },
    birthPlaces: {
      title: 'Birth places',
      text: "Municipality and country codes come from the Ministero dell'Interno, the Agenzia delle Entrate and ISTAT, under the Creative Commons Attribution licence (CC BY).",
    },
    fonts: {
      title: 'Fonts and icons',
      text: 'Inter and JetBrains Mono are under the SIL Open Font License, and Ionicons under the MIT License.',
    },
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    message: 'Your services will be removed from this device. They stay at the office.',
    offlineMessage: "You're offline, so you can't sign in or record a service until you reconnect.",
    guardTitle: 'Before you sign out',
    guardMessage_one: "1 service hasn't reached the office. Send it or discard it to sign out.",
    guardMessage_other:
      "{{count}} services haven't reached the office. Send them or discard them to sign out.",
    allSent: 'Everything has reached the office.',
    sendNow: 'Send now',
    stay: 'Stay signed in',
    discard: 'Discard and sign out',
    discardTitle_one: 'Discard 1 service?',
    discardTitle_other: 'Discard {{count}} services?',
    discardMessage:
      "Details, photos and signatures will be deleted and won't reach the office. This can't be undone.",
  },
};
