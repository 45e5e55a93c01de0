import { calculateLine } from './support';

const NEW_YORK = { contractType: 'sag_aftra_new_york', roleType: 'background', rateCents: 24000 };

describe('the night premium line', () => {
  test.each([
    { name: 'a call before 06:00', shoot: { callTime: '04:30' }, expected: 90 },
    {
      name: 'both ends of a long day',
      shoot: { callTime: '05:00', wrapTime: '21:00' },
      expected: 120,
    },
    {
      name: 'a second evening',
      shoot: { callTime: '22:00', wrapTime: '21:00', wrapsNextDay: true },
      expected: 540,
    },
    {
      name: 'a night that reaches golden time at 23:00',
      shoot: { ...NEW_YORK, wrapTime: '02:00', wrapsNextDay: true },
      expected: 180,
    },
  ])('covers $expected minutes for $name', ({ shoot, expected }) => {
    expect(calculateLine('night_premium', shoot).quantities.minutes).toBe(expected);
  });

  test('is omitted when the percentages are 0', () => {
    expect(
      calculateLine('night_premium', { contractType: 'sag_aftra', wrapTime: '22:00' }),
    ).toBeUndefined();
  });

  test('ignores the day factor under standard rules', () => {
    const shoot = { dayType: 'holiday', callTime: '19:00', wrapTime: '21:00' };

    expect(calculateLine('night_premium', shoot).amountCents).toBe(1250);
  });

  test('applies the day factor to straight time in New York', () => {
    const shoot = { ...NEW_YORK, dayType: 'sixth_day', callTime: '19:00', wrapTime: '21:00' };

    expect(calculateLine('night_premium', shoot).amountCents).toBe(450);
  });

  test('has one term for each pair of percentage and factor', () => {
    const shoot = { ...NEW_YORK, callTime: '16:00', wrapTime: '03:00', wrapsNextDay: true };

    expect(calculateLine('night_premium', shoot).quantities).toMatchObject({
      termMinutes: [240, 60, 60, 60],
      termPcts: [10, 10, 20, 20],
      termFactors: [1, 1.5, 1.5, 2],
    });
  });
});
