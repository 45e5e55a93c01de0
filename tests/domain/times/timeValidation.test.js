import { validateRate } from '../../../src/domain/shoots/rateQuote';
import { validateShootTimes } from '../../../src/domain/times/timeValidation';
import { buildMealBreak, buildShoot } from '../../support/factories';

const LUNCH = buildMealBreak('13:00', '13:30');
const OPEN_MEAL = buildMealBreak('12:00', null);
const NIGHT = { callTime: '18:00', wrapTime: '06:00', wrapsNextDay: true };

describe('validateShootTimes', () => {
  test.each([
    { name: 'a booking with no wrap', shoot: {} },
    { name: 'a booking with no call', shoot: { callTime: null } },
    { name: 'a zone alias', shoot: { timeZone: 'US/Pacific', wrapTime: '19:00' } },
    {
      name: 'an open meal before a planned wrap',
      shoot: { wrapTime: '19:00', isWrapPlanned: true, mealBreaks: [OPEN_MEAL] },
    },
    {
      name: 'a meal from the first 01:15 to the second',
      shoot: {
        ...NIGHT,
        date: '2026-10-31',
        mealBreaks: [buildMealBreak('01:15', '01:15', { isEndSecondOccurrence: true })],
      },
    },
    {
      name: 'a skipped wrap under 24 clock hours after call',
      shoot: { date: '2027-03-13', callTime: '03:02', wrapTime: '02:49', wrapsNextDay: true },
    },
    { name: 'a wrap 24 hours after call', shoot: { wrapTime: '07:00', wrapsNextDay: true } },
    { name: 'a meal that ends at wrap', shoot: { wrapTime: '13:30', mealBreaks: [LUNCH] } },
    {
      name: 'adjacent meals in reverse order',
      shoot: { mealBreaks: [LUNCH, buildMealBreak('12:30', '13:00')] },
    },
    {
      name: 'a meal across midnight',
      shoot: { ...NIGHT, mealBreaks: [buildMealBreak('23:45', '00:15')] },
    },
    { name: 'an open meal before a planned one', shoot: { mealBreaks: [OPEN_MEAL, LUNCH] } },
  ])('accepts $name', ({ shoot }) => {
    expect(validateShootTimes(buildShoot(shoot))).toEqual([]);
  });

  test.each([
    {
      name: 'a date in 1999',
      shoot: { date: '1999-12-31' },
      path: ['date'],
      code: 'date_out_of_range',
    },
    {
      name: 'a wrap before call on the same day',
      shoot: { wrapTime: '03:00', mealBreaks: [LUNCH] },
      path: ['wrapTime'],
      code: 'wrap_not_after_call',
    },
    {
      name: 'an unknown zone',
      shoot: { timeZone: 'Mars/Olympus' },
      path: ['timeZone'],
      code: 'unknown_time_zone',
    },
    {
      name: 'a wrap without a call',
      shoot: { callTime: null, wrapTime: '19:00' },
      path: ['callTime'],
      code: 'call_required',
    },
    {
      name: 'a meal from the second 01:10 to the first 01:40',
      shoot: {
        ...NIGHT,
        date: '2026-10-31',
        mealBreaks: [buildMealBreak('01:10', '01:40', { isStartSecondOccurrence: true })],
      },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_end_not_after_start',
    },
    {
      name: 'a wrap at call',
      shoot: { wrapTime: '07:00' },
      path: ['wrapTime'],
      code: 'wrap_not_after_call',
    },
    {
      name: 'a wrap 24 hours and a minute after call',
      shoot: { wrapTime: '07:01', wrapsNextDay: true },
      path: ['wrapTime'],
      code: 'wrap_over_24_hours',
    },
    {
      name: 'nine meals',
      shoot: { mealBreaks: Array(9).fill(LUNCH) },
      path: ['mealBreaks'],
      code: 'too_many_meals',
    },
    {
      name: 'overlapping meals',
      shoot: { mealBreaks: [buildMealBreak('13:15', '13:45'), LUNCH] },
      path: ['mealBreaks', 0, 'start'],
      code: 'meals_overlap',
    },
    {
      name: 'two open meals',
      shoot: { mealBreaks: [OPEN_MEAL, buildMealBreak('14:00', null)] },
      path: ['mealBreaks', 1, 'start'],
      code: 'meals_overlap',
    },
    {
      name: 'a meal before call',
      shoot: { ...NIGHT, mealBreaks: [LUNCH] },
      path: ['mealBreaks', 0, 'start'],
      code: 'meal_outside_shoot',
    },
    {
      name: 'a meal that ends after wrap',
      shoot: { wrapTime: '13:15', mealBreaks: [LUNCH] },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_outside_shoot',
    },
    {
      name: 'a meal that contains call',
      shoot: { callTime: '13:15', mealBreaks: [LUNCH] },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_outside_shoot',
    },
    {
      name: 'an open meal with a wrap',
      shoot: { wrapTime: '19:00', mealBreaks: [OPEN_MEAL] },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_end_required',
    },
    {
      name: 'an empty meal',
      shoot: { mealBreaks: [buildMealBreak('13:00', '13:00')] },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_end_not_after_start',
    },
    {
      name: 'a meal reversed across midnight',
      shoot: { ...NIGHT, mealBreaks: [buildMealBreak('00:15', '23:45')] },
      path: ['mealBreaks', 0, 'end'],
      code: 'meal_end_not_after_start',
    },
    {
      name: 'a skipped meal start that moves past its end',
      shoot: { ...NIGHT, date: '2027-03-13', mealBreaks: [buildMealBreak('02:45', '03:15')] },
      path: ['mealBreaks', 0, 'start'],
      code: 'time_skipped_by_clock_change',
    },
  ])('returns $code for $name', ({ shoot, path, code }) => {
    expect(validateShootTimes(buildShoot(shoot))).toEqual([{ path, code }]);
  });
});

describe('validateRate', () => {
  test.each([
    { rateCents: 0, rateUnit: 'daily', expected: 'rate_not_positive' },
    { rateCents: 100_000_000, rateUnit: 'daily', expected: null },
    { rateCents: 12_500_001, rateUnit: 'hourly', expected: 'rate_too_large' },
  ])('returns $expected for $rateCents $rateUnit', ({ expected, ...rate }) => {
    expect(validateRate(rate)).toBe(expected);
  });
});
