import { planReminders } from '../../../src/domain/clock/reminders';
import { buildDay, buildMealBreak, buildProfile } from '../../support/factories';

/** @param {string} time `DDTHH:mm` in January 2027, in Los Angeles. */
function parseTime(time) {
  return time && Date.parse(`2027-01-${time}-08:00`);
}

function getTimestampsByType({ shoot, profile, time = '10T12:00' } = {}) {
  const reminders = planReminders([buildDay({ shoot })], buildProfile(profile), {
    now: parseTime(time),
    timeZone: 'America/Los_Angeles',
  });
  return Object.fromEntries(reminders.map(({ type, timestamp }) => [type, timestamp]));
}

describe('planReminders for a 07:00 call on January 12', () => {
  test('plans the evening before, the call, the meal deadline and the long day', () => {
    expect(getTimestampsByType()).toEqual({
      evening: parseTime('11T19:00'),
      onSet: parseTime('12T07:00'),
      meal: parseTime('12T12:50'),
      wrap: parseTime('12T21:00'),
    });
  });

  test('follows the zone of the shoot, except for the evening', () => {
    expect(getTimestampsByType({ shoot: { timeZone: 'America/New_York' } })).toEqual({
      evening: parseTime('11T19:00'),
      onSet: parseTime('12T04:00'),
      meal: parseTime('12T09:50'),
      wrap: parseTime('12T18:00'),
    });
  });

  test.each([
    { name: 'an actual meal', meal: buildMealBreak('12:00', '12:30'), expected: '12T18:20' },
    {
      name: 'a planned meal',
      meal: buildMealBreak('12:00', '12:30', { isPlanned: true }),
      expected: '12T12:50',
    },
    { name: 'an open meal', meal: buildMealBreak('12:00', null), expected: undefined },
  ])('sets the meal reminder to $expected after $name', ({ meal, expected }) => {
    const shoot = { mealBreaks: [meal] };

    expect(getTimestampsByType({ shoot, time: '12T12:40' }).meal).toBe(parseTime(expected));
  });

  test.each([
    { name: 'times that have passed', time: '12T12:50', expected: ['onSet', 'wrap'] },
    { name: 'no call time', shoot: { callTime: null }, expected: ['evening'] },
    { name: 'a flat fee', shoot: { rateUnit: 'flat' }, expected: ['evening', 'onSet'] },
    { name: 'a paid day off', shoot: { workType: 'idle' }, expected: [] },
    {
      name: 'no penalties',
      shoot: { contractType: 'non_union' },
      expected: ['evening', 'onSet', 'wrap'],
    },
    {
      name: 'a meal premium that is already earned',
      shoot: {
        contractType: 'non_union_california',
        mealBreaks: [buildMealBreak('14:00', '14:30')],
      },
      time: '12T15:00',
      expected: ['onSet', 'wrap'],
    },
    {
      name: 'two switches off',
      profile: { isMealReminderEnabled: false, isEveningReminderEnabled: false },
      expected: ['onSet', 'wrap'],
    },
  ])('plans only $expected with $name', ({ expected, ...options }) => {
    expect(Object.keys(getTimestampsByType(options))).toEqual(expected);
  });
});
