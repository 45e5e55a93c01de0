export const weeks = {
  title: 'Week by week',
  subtitle: 'For unemployment claims',
  weekStart: 'Your claim’s week',
  weekStarts: { sunday: 'Sunday to Saturday', monday: 'Monday to Sunday' },
  lastWeek: 'Last week',
  caption: 'Gross for the days you worked, paid or not',
  estimatedCaption: 'Estimated gross, paid\u00a0or\u00a0not',
  gross: 'Gross',
  hours: 'Hours',
  minimumHours: '{{hours}}+',
  unknown: 'Unknown',
  none: 'None',
  lastDay: 'Last day worked',
  residuals: 'Residuals received',
  residualsAndFees: 'Residuals and fees',
  employer: 'Employer',
  unknownEmployer: 'Employer not named',
  unknownEmployerMessage:
    'Your employer is usually the payroll company on your voucher. Add it to the production.',
  openProduction: 'Open the production',
  received: 'Received that week',
  copy: 'Copy {{label}}, {{value}}',
  copyHint: 'Copies this figure',
  copied: 'Copied {{text}}',
  earlier: 'Earlier weeks',
  showMore: 'Show more weeks',
  noWork: 'No work',
  paidWithoutWork: 'Pay without work',
  otherIncome: 'Plus {{amount}} received',
  hasNotice: 'A day to check',
  footnote:
    'Tap a figure to copy it. Per diem is left out. Callwrap files nothing and doesn’t judge whether you’re eligible.',
  notices: {
    hold: { title: 'Still on hold', message: 'Not counted. If you worked it, book it.' },
    unwrapped: { title: 'Not wrapped yet', message: 'It counts once you wrap.' },
    estimate: { title: 'This day is an estimate', message: 'Confirm its times before you report.' },
    unknown_hours: { title: 'Hours are missing', message: 'Add its call and wrap to count them.' },
    check_differs: {
      title: 'The check paid another amount',
      message:
        'Counted at {{calculated}}, but it paid {{paid}}. If the check is right, correct the day.',
    },
    ends_next_week: {
      title: 'Wrapped after midnight',
      message: 'The whole day counts in this week, by its call.',
    },
    started_previous_week: {
      title: 'A day ran into this week',
      message: 'The whole day counts in the week before, by its call.',
    },
  },
  empty: {
    title: 'No weeks to report yet',
    message:
      'Log a day and its week’s gross, hours and employer are ready to copy into your claim.',
    action: 'Add a shoot',
  },
  locked: {
    title: 'Week by week is part of Pro',
    message: 'Copy each week’s gross, hours and employers into your unemployment claim.',
  },
};
