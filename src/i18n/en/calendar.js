export const calendar = {
  add: 'Add to calendar',
  inCalendar: 'In calendar',
  addUpcoming: 'Add all upcoming to calendar',
  added_one: 'Added to your calendar',
  added_other: '{{count}} shoots added to your calendar',
  alreadyAdded: 'Already in your calendar',
  addFailed: 'Couldn’t add to your calendar. Check that this device has one, then try again.',
  updateFailed: 'Couldn’t update a shoot in your calendar. Go by the times in Callwrap.',
  updateDenied:
    'Your calendar wasn’t updated, because calendar access is off. Allow it in Settings.',
  deniedTitle: 'Calendar access is off',
  deniedMessage:
    'Allow full access in Settings, and Callwrap adds your shoots and keeps their call times up to date.',
  event: {
    holdTitle: 'Hold: {{title}}',
    call: 'Call {{time}}',
    missingCall: 'Call time not set',
    signature: 'Added by Callwrap',
  },
};
