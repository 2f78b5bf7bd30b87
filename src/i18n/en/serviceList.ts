export const serviceList = {
  newService: 'New service',
  search: 'Search by name or reference',
  clearSearch: 'Clear search',
  stepReached: '{{step}}, step {{position}} of {{total}}',
  deleteLabel: 'Delete draft: {{name}}',
  deleteTitle: 'Delete the draft “{{name}}”?',
  nothingOnDevice: 'Nothing to show on this device',
  offlineMessage: "You're offline. The office's other services will appear once you're online.",
  unreachableMessage: "The office can't be reached, so some of its services may be missing.",
  failed: {
    title: "The services couldn't be loaded",
    message: 'Nothing was lost. They are still on this device.',
  },
  empty: {
    all: { title: 'No services yet', message: 'Tap New service to record the first one.' },
    search: {
      title: 'No matching service',
      message: "Try part of the deceased's name or of the reference.",
    },
    draft: { title: 'No drafts', message: "A service is a draft until it's signed and sent." },
    to_send: {
      title: 'Nothing to send',
      message: 'A finished service waits here until the office receives it.',
    },
    to_correct: {
      title: 'Nothing to correct',
      message: 'A service appears here when the office returns it.',
    },
    sent: {
      title: 'Nothing sent yet',
      message: 'Services sent from this device appear here.',
    },
    office: {
      title: 'No office services',
      message: 'Services recorded at the office or on another device appear here.',
    },
  },
};
