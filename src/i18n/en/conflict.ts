export const conflict = {
  title: 'Changed at office',
  explanation: 'The office changed this service while you were editing it. Your changes are safe.',
  reload: 'Reload and re-apply',
  loading: "Loading the office's version",
  introWithClashes_one: 'You and the office changed the same detail. Choose the value to keep.',
  introWithClashes_other:
    'You and the office changed the same {{count}} details. Choose the values to keep.',
  introWithoutClashes: "Your changes and the office's don't overlap, so all of them are kept.",
  sections: { both: 'Choose', office: 'Kept from the office', local: 'Kept from your changes' },
  sides: { local: 'Yours', office: "The office's" },
  values: {
    empty: 'Left empty',
    photo: { local: 'The photo added on this device', office: 'The photo that the office has now' },
    yes: 'Yes',
    no: 'No',
    added: 'Added',
    kept: 'Kept',
    removed: 'Removed',
  },
  properties: { name: 'Name', note: 'Note' },
  choicesLeft_one: '{{count}} choice left',
  choicesLeft_other: '{{count}} choices left',
  reapplyHint: 'You can review the result before you send it.',
  reapply: 'Re-apply my changes',
  notSaved: 'Not saved. Nothing was lost. Free some space on this device and try again.',
  unavailable: {
    offline: {
      title: '$t(common.availableOnceOnline)',
      message: "The office's version needs a connection. Your changes are safe on this device.",
    },
    gone: {
      title: 'Service no longer available',
      message: 'This service is no longer assigned to you. Your changes are safe: ask the office.',
    },
    otherEdit: {
      title: 'Another edit is open',
      message: 'This device has another draft of this service. Send or delete that one first.',
    },
    resolved: {
      title: 'Nothing to re-apply',
      message: 'This service has no changes waiting to be re-applied.',
    },
    failed: {
      title: "The changes couldn't be loaded",
      message: 'Nothing was lost. Your changes are still on this device.',
    },
  },
};
