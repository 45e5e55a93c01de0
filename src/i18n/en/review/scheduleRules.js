export const scheduleRules = {
  missing_times: {
    title_one: 'What were your times?',
    title_other: '{{count}} days need times',
    guarantee_one:
      'Until it has both a call and a wrap, this day counts no overtime or meal penalties.',
    guarantee_other:
      'Until they have both a call and a wrap, these days count no overtime or meal penalties.',
    planned: 'This day still has the times you planned. A later wrap may pay more.',
    invalid: 'This day’s times contradict each other, so it counts at its guarantee.',
    dismiss: 'Leave it',
    add: 'Add times',
    check: 'Check times',
  },
  unanswered_meal: {
    withPenalties:
      'There’s no meal from {{start}} to {{end}}. {{amount}} in penalties counts only once you say there was none.',
    withoutPenalties:
      'There’s no meal from {{start}} to {{end}}. The day is an estimate until you answer.',
    answer: 'Answer',
  },
  passed_hold: {
    title: 'Did you work this hold?',
    reason: 'It has passed. It doesn’t count as income until you say you worked it.',
  },
};
