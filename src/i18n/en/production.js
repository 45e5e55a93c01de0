export const production = {
  earned_zero: 'No days worked yet',
  earned_one: 'Earned in {{count}} day',
  earned_other: 'Earned over {{count}} days',
  withEstimates: '{{label}}, including estimates',
  chart: '{{paid}} paid, {{owed}} still owed',
  owed: 'Still owed',
  ownRules: 'With your changes',
  addPayrollCompany: 'Add the payroll company',
  delays: {
    history_one: 'Usually pays you in {{count}} day',
    history_other: 'Usually pays you in {{count}} days',
    default: 'Its usual wait shows after three checks',
  },
  dayCounts: { worked: '{{count}} worked', booked: '{{count}} booked', hold: '{{count}} on hold' },
  statuses: { booked: 'Booked', hold: 'On hold' },
  seeAll: 'See all',
  lists: {
    weeks: {
      title: 'Weeks',
      emptyTitle: 'No days yet',
      emptyMessage: 'Book a day, and its week shows up here.',
    },
    income: {
      title: 'Residuals and more',
      emptyTitle: 'No residuals yet',
      emptyMessage: 'Income without a shoot day shows up here.',
    },
    files: {
      title: 'Files',
      emptyTitle: 'No files yet',
      emptyMessage: 'Call sheets and stubs show up here.',
    },
  },
  bookMore: 'Book more days',
  edit: {
    title: 'Edit production',
    subtitle: 'Changes apply to every day of this production.',
    titleField: 'Title',
    titleTaken: 'Another production has this title. Merge them below, or choose another.',
  },
  merge: {
    open: 'Merge with another production',
    title: 'Merge productions',
    subtitle: 'Choose the one that {{source}} should join.',
    search: 'Search productions',
    noMatches: 'No other production found',
    question: 'Merge into {{target}}?',
    message:
      'Every day, check and contact of {{source}} moves to {{target}}. This can’t be undone.',
    confirm: 'Merge',
    success: 'Merged into {{target}}',
  },
};
