export const shell = {
  tabs: { index: 'Today', services: 'Services', queue: 'Queue', settings: 'Settings' },
  serviceCount_one: '{{count}} service',
  serviceCount_other: '{{count}} services',
  continueDraft: 'Continue draft',
  officeUnreachable: "Can't reach the office",
  expiryWarning: {
    title_one: 'Connect within a day',
    title_other: 'Connect within {{count}} days',
    message: "After 14 days offline you'll need to sign in again. Unsent services stay safe.",
  },
  clockWarning: {
    title: "This device's clock is wrong",
    message: 'Set the date and time to automatic, so that signatures and Today are right.',
  },
  writeFailure: {
    title: "That couldn't be done",
    message: 'This device may be out of space. Free some and try again.',
  },
  error: {
    title: 'Something went wrong',
    message: 'Your drafts and unsent services are safe on this device. Restart to carry on.',
    restart: 'Restart',
  },
  notFound: {
    title: "This page doesn't exist",
    message: 'The link may be old or incomplete. Nothing was lost.',
    action: 'Go to Today',
  },
  notifications: {
    channel: 'Sending to the office',
    sent: 'Service sent',
    needs_corrections: 'Service needs corrections',
    body: 'Service {{serviceRef}}',
  },
};
