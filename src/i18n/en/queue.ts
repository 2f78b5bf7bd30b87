export const queue = {
  title: 'Send Queue',
  retryNow: 'Retry now',
  sections: { needsYou: 'Needs you', waiting: 'Waiting' },
  queued: { today: 'Queued at {{time}}', earlier: 'Queued on {{date}} at {{time}}' },
  returned: {
    today: 'Returned by the office at {{time}}',
    earlier: 'Returned on {{date}} at {{time}}',
  },
  reference: 'Ref. {{reference}}',
  tooLarge:
    "This service is too large for the office's system. Remove the photo, or ask the office to raise its upload limit.",
  formerHome: 'You no longer belong to its funeral home. Ask the office, or open it to delete it.',
  reopen: {
    label: 'Reopen',
    hint: 'Takes this service back to a draft',
    unavailable: 'Locked until confirmed',
    tooLateTitle: 'Already on its way',
    tooLateMessage: 'The office may have this service by now. You can edit it once it is sent.',
  },
  empty: {
    title: 'Nothing to send',
    message: 'A finished service waits here until the office receives it.',
  },
  loadFailed: {
    title: "The queue couldn't be loaded",
    message: 'Nothing was lost. Your services are still on this device.',
  },
  nextStep: {
    waitForConnection: {
      short: 'Waiting for a connection',
      long: 'No connection. It is safe on this device and will be sent as soon as you are back online.',
    },
    waitForTurn: {
      short: 'Sending shortly',
      long: 'It is safe on this device and will be sent shortly.',
    },
    signIn: {
      short: 'Sign in to send',
      long: 'Sign in to send. It is safe on this device until then.',
    },
    retry: {
      short: 'Next try at {{time}}',
      long: '{{cause}} Nothing was lost. Next try at {{time}}.',
    },
    upload: {
      short: 'Uploading {{uploadNumber}} of {{uploadCount}}',
      long: 'Uploading {{uploadNumber}} of {{uploadCount}}. You can keep working.',
    },
    waitForReceipt: {
      short: 'Waiting for the office',
      long: 'Waiting for the office to confirm.',
    },
    correct: {
      short_one: '{{count}} thing to correct',
      short_other: '{{count}} things to correct',
      long_one: 'The office asks for {{count}} correction. Make it, then send again.',
      long_other: 'The office asks for {{count}} corrections. Make them, then send again.',
    },
    readMessage: {
      short: 'Not accepted by the office',
      long: 'Nothing was lost. Reopen the service to send it again or to delete it.',
    },
    reapply: {
      short: 'Changed at office',
      long: 'Changed at office. Reload it and re-apply your changes.',
    },
  },
  failures: {
    network: "The office couldn't be reached.",
    server: "The office's system isn't available.",
    device: "This device couldn't save its progress.",
  },
};
