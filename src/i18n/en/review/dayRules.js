export const dayRules = {
  dayLabels: {
    notOwed: 'Not owed',
    add: 'Add it',
    remove: 'Remove it',
    change: 'Change it',
    keepBoth: 'Keep both',
    replacesOverride: 'This replaces the {{amount}} you typed.',
  },
  forced_call: {
    title: 'Forced call?',
    reason_one:
      'You had {{count}} hour’s rest after {{weekday}}’s wrap. The contract asks for {{minRestHours}}.',
    reason_other:
      'You had {{count}} hours’ rest after {{weekday}}’s wrap. The contract asks for {{minRestHours}}.',
    reason_weekly:
      'You had {{count}} hours’ rest after your week ended on {{weekday}}. The contract asks for {{minRestHours}} between weeks.',
  },
  holiday: {
    title: 'Holiday pay?',
    reason: 'Your contract counts this date as {{holiday}}. A holiday usually pays double.',
  },
  sixth_day: {
    title: 'Sixth day?',
    reason: 'You worked {{dayCount}} days in a row. A sixth day usually pays time and a half.',
    reason_lower:
      'You worked {{dayCount}} days in a row. On a weekly rate, a sixth day pays a day and a half in place of weekly overtime.',
  },
  seventh_day: {
    title: 'Seventh day?',
    reason: 'You worked {{dayCount}} days in a row. A seventh day usually pays double.',
    reason_lower:
      'You worked {{dayCount}} days in a row. On a weekly rate, a seventh day pays two days in place of weekly overtime.',
  },
  below_scale: {
    title: 'Below scale?',
    reason: 'Your rate is {{rate}} a day. Scale for this date is at least {{scale}}.',
    reason_hourly:
      'Your rate is {{rate}} an hour. Scale for this date is at least {{scale}} a day.',
    reason_weekly: 'Your rate is {{rate}} a week. Scale for this date is at least {{scale}}.',
    reason_three_day:
      'Your rate is {{rate}} for three days. Scale for this date is at least {{scale}}.',
    fix: 'Raise to scale',
  },
  short_week: {
    title: 'A short week?',
    reason:
      'A weekly contract usually pays five days, and you have {{dayCount}}. If that’s the whole week, the rest are paid days off.',
    title_three_day: 'Fewer than three days?',
    reason_three_day:
      'A three-day contract usually pays three days, and you have {{dayCount}}. If that’s the whole job, the rest are paid days off.',
    fix: 'Add days off',
  },
  consecutive_employment: {
    title: 'Paid in between?',
    reason_one:
      'You had {{firstDate}} free between work days. Some day players are paid for such a weekday, and some contracts say otherwise. Check yours.',
    reason_other:
      'You had {{count}} weekdays free between work days, {{firstDate}} to {{lastDate}}. Some day players are paid for them, and some contracts say otherwise. Check yours.',
    dismiss: 'Not paid',
    fix_one: 'Add paid day',
    fix_other: 'Add paid days',
  },
  job_fee: {
    title: 'Is the fee still {{fee}}?',
    reason_one: 'You booked this job for {{fee}} in all, but its one remaining day pays {{total}}.',
    reason_other:
      'You booked this job for {{fee}} in all, but its {{count}} days now add up to {{total}}.',
    fix_one: 'Keep the fee',
    fix_other: 'Divide it again',
  },
  stale_forced_call: {
    title: 'Still a forced call?',
    rest: 'You now have {{count}} hours’ rest after {{weekday}}’s wrap. A forced call is under {{minRestHours}}.',
    canceled: '{{weekday}} was canceled, so you had your rest before this call.',
    missing: 'You have no shoot on {{weekday}}, so you had your rest before this call.',
  },
  stale_day_type: {
    title_sixth_day: 'Still a sixth day?',
    title_seventh_day: 'Still a seventh day?',
    title_holiday: 'Still a holiday?',
    canceled: '{{weekday}} was canceled, so this is now your {{ordinal}} day that week.',
    missing: 'You have no work on {{weekday}}, so this is now your {{ordinal}} day that week.',
    consecutive: 'You now have {{dayCount}} days in a row on this production.',
    unsupported: 'This contract pays no extra for a sixth or seventh day.',
    holiday: '{{date}} is not a holiday in the union contract.',
    newType_sixth_day: 'It counts as a sixth day.',
    newType_seventh_day: 'It counts as a seventh day.',
    newType_holiday: 'It counts as a holiday.',
    ordinals: { 1: 'first', 2: 'second', 3: 'third', 4: 'fourth', 5: 'fifth', 6: 'sixth' },
  },
  stale_override: {
    title: 'Still owed this?',
    reason: 'You typed {{amount}} for “{{line}}”, but this day no longer earns that line.',
    reason_fitting:
      'You typed {{amount}} for “{{line}}”, but this day is now a fitting, which is paid as well.',
  },
  duplicate_day: {
    title: 'Same day twice?',
    reason: 'This date is entered twice, for {{keptAmount}} and {{duplicateAmount}}.',
    reason_titles:
      'This date is under “{{keptTitle}}” for {{keptAmount}} and “{{duplicateTitle}}” for {{duplicateAmount}}.',
    result: 'Merging keeps the first, with the checks, files and notes of both.',
    fix: 'Merge them',
  },
  worked_day_off: {
    title: 'Worked on a day off?',
    reason: 'This date counts as both work and a paid day off. Usually only the work is paid.',
    fix: 'Drop day off',
  },
  duplicate_bump: {
    title: 'Same bump twice?',
    reason: '“{{label}}” is on this day more than once, for {{amount}} each time.',
    fix: 'Remove one',
  },
};
