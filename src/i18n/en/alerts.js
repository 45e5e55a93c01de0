export const alerts = {
  channels: { overdue: 'Overdue checks', reminder: 'Shoot reminders' },
  overdue: {
    title: 'Your {{title}} check is overdue',
    body: '{{amount}} for {{dates}}. Tap to follow up.',
    summaryTitle: '{{checkCount}} checks are overdue',
    summaryBody: '{{amount}} in all. Tap to follow up.',
    estimate: 'About {{amount}}',
  },
  reminders: {
    title: 'Reminders',
    evening: {
      label: 'Evening before a shoot',
      hint: 'Tomorrow’s call, at {{eveningTime}}',
      title: '{{title}} tomorrow',
      call: 'Call {{time}}',
      missingCall: 'Got your call time yet? Tap to add it.',
    },
    meal: {
      label: 'Meal penalty',
      hint: '{{leadMinutes}} minutes before it starts',
      title: 'Meal penalty in {{leadMinutes}} minutes',
      body: '{{title}} owes you a meal by {{time}}. Already eating? Tap Start meal.',
    },
    wrap: {
      label: 'Still on set?',
      hint: '{{hours}} hours after call, if you haven’t wrapped',
      title: 'Still on set?',
      body: 'It’s been {{hours}} hours since your {{title}} call. If you’re done, add your wrap time.',
    },
    deniedTitle: 'Notifications are off',
    deniedMessage: 'Allow them to get these reminders.',
  },
  failed: 'Your overdue alerts and reminders couldn’t be set. Callwrap will keep trying.',
  deniedTitle: 'Overdue alerts are off',
  deniedMessage: 'Allow notifications, and Callwrap will tell you the day a check is overdue.',
};
