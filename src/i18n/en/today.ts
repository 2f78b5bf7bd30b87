export const today = {
  updated: 'Updated {{time}}, {{age}}',
  refresh: 'Refresh',
  types: { transfer: 'Transfer', funeral: 'Funeral' },
  empty: 'No transfers or funerals in the next 7 days.',
  loading: 'Loading the schedule',
  failed: "The schedule couldn't be loaded",
  unavailableMessage:
    'Transfers and funerals will appear after the next update. You can still record a service.',
  uncoveredDays: 'The schedule from {{date}} will appear after the next update.',
};
