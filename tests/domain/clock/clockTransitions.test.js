import {
  clearWrap,
  endMeal,
  recordCheckIn,
  startMeal,
  wrapShoot,
} from '../../../src/domain/clock/clockTransitions';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { buildMealBreak, buildShoot } from '../../support/factories';

const LUNCH = buildMealBreak('13:00', '13:30');
const DINNER = buildMealBreak('19:30', '20:00');
const OPEN_MEAL = buildMealBreak('12:00', null);
const EIGHT_MEALS = [10, 11, 12, 13, 14, 15, 16, 17].map((hour) =>
  buildMealBreak(`${hour}:00`, `${hour}:10`),
);

function buildClock(clockTime, date = '2027-01-12') {
  return { now: Date.parse(`${date}T${clockTime}-08:00`), timeZone: 'America/Los_Angeles' };
}

describe('recordCheckIn', () => {
  test('keeps the first check-in after a second tap', () => {
    const { shoot } = recordCheckIn(buildShoot(), buildClock('06:48'));

    expect(recordCheckIn(shoot, buildClock('06:55')).shoot.checkInAt).toBe(
      '2027-01-12T14:48:00.000Z',
    );
  });
});

describe('startMeal', () => {
  test('replaces only the next planned meal', () => {
    const { shoot } = startMeal(buildShoot({ mealBreaks: [LUNCH, DINNER] }), buildClock('12:00'));

    expect(shoot.mealBreaks).toEqual([OPEN_MEAL, DINNER]);
  });

  test('keeps a finished meal', () => {
    const { shoot } = startMeal(buildShoot({ mealBreaks: [LUNCH] }), buildClock('19:00'));

    expect(shoot.mealBreaks).toEqual([LUNCH, buildMealBreak('19:00', null)]);
  });

  test('sets a missing check-in to the call time', () => {
    expect(startMeal(buildShoot(), buildClock('12:00')).shoot.checkInAt).toBe(
      '2027-01-12T15:00:00.000Z',
    );
  });
});

describe('endMeal', () => {
  test.each([
    {
      name: 'ends a planned meal early',
      mealBreaks: [LUNCH],
      time: '13:20',
      expected: [buildMealBreak('13:00', '13:20')],
    },
    {
      name: 'removes a meal that started in the same minute',
      mealBreaks: [OPEN_MEAL],
      time: '12:00:40',
      expected: [],
    },
    {
      name: 'removes only the planned meal that it overlaps',
      mealBreaks: [OPEN_MEAL, LUNCH, DINNER],
      time: '13:10',
      expected: [buildMealBreak('12:00', '13:10'), DINNER],
    },
  ])('$name', ({ mealBreaks, time, expected }) => {
    expect(endMeal(buildShoot({ mealBreaks }), buildClock(time)).shoot.mealBreaks).toEqual(
      expected,
    );
  });
});

describe('wrapShoot', () => {
  test('ends an open meal and removes later ones', () => {
    const { shoot } = wrapShoot(
      buildShoot({ mealBreaks: [OPEN_MEAL, DINNER] }),
      buildClock('12:20'),
    );

    expect(shoot.mealBreaks).toEqual([buildMealBreak('12:00', '12:20')]);
  });

  test.each([
    { date: '2027-01-12', wrapTime: '23:59', wrapsNextDay: false },
    { date: '2027-01-13', wrapTime: '00:00', wrapsNextDay: true },
    { date: '2027-01-13', wrapTime: '07:00', wrapsNextDay: true },
  ])('sets wrapsNextDay to $wrapsNextDay at $wrapTime on $date', ({ date, ...expected }) => {
    expect(wrapShoot(buildShoot(), buildClock(expected.wrapTime, date)).shoot).toMatchObject(
      expected,
    );
  });

  test('uses the device zone for a shoot booked in another', () => {
    const { shoot } = wrapShoot(buildShoot({ timeZone: 'America/New_York' }), buildClock('16:00'));

    expect(shoot).toMatchObject({ timeZone: 'America/Los_Angeles', wrapTime: '16:00' });
  });
});

describe('clock transitions', () => {
  test('record a night with a meal across midnight that pays $1,175.00', () => {
    const checkedIn = recordCheckIn(buildShoot({ callTime: '18:00' }), buildClock('17:50'));
    const mealStarted = startMeal(checkedIn.shoot, buildClock('23:45'));
    const mealEnded = endMeal(mealStarted.shoot, buildClock('00:15', '2027-01-13'));
    const wrapped = wrapShoot(mealEnded.shoot, buildClock('03:00', '2027-01-13'));

    expect(calculatePay(wrapped.shoot).grossCents).toBe(117500);
  });

  test.each([
    {
      transition: recordCheckIn,
      shoot: { isCanceled: true },
      time: '07:00',
      refusal: 'shoot_canceled',
    },
    {
      transition: wrapShoot,
      shoot: { wrapTime: '12:00' },
      time: '12:01',
      refusal: 'already_wrapped',
    },
    { transition: wrapShoot, time: '07:00:30', refusal: 'before_call' },
    { transition: wrapShoot, time: '07:01', date: '2027-01-13', refusal: 'over_24_hours' },
    { transition: startMeal, time: '06:59', refusal: 'before_call' },
    { transition: startMeal, time: '07:00', date: '2027-01-13', refusal: 'over_24_hours' },
    {
      transition: startMeal,
      shoot: { mealBreaks: [OPEN_MEAL] },
      time: '12:00',
      refusal: 'meal_in_progress',
    },
    {
      transition: startMeal,
      shoot: { mealBreaks: EIGHT_MEALS },
      time: '18:00',
      refusal: 'too_many_meals',
    },
    {
      transition: endMeal,
      shoot: { mealBreaks: [LUNCH] },
      time: '13:30',
      refusal: 'no_meal_in_progress',
    },
  ])('$transition.name refuses with $refusal', ({ transition, shoot, time, date, refusal }) => {
    expect(transition(buildShoot(shoot), buildClock(time, date))).toEqual({ refusal });
  });
});

describe('clearWrap', () => {
  const nightShoot = buildShoot({ callTime: '18:00', wrapTime: '03:00', wrapsNextDay: true });

  test('removes the wrap time without a check-in before call', () => {
    expect(clearWrap(nightShoot, buildClock('17:00')).shoot).toMatchObject({
      wrapTime: null,
      wrapsNextDay: false,
      checkInAt: null,
    });
  });

  test('checks in at call once call has passed', () => {
    const { shoot } = clearWrap(nightShoot, buildClock('01:00', '2027-01-13'));

    expect(shoot.checkInAt).toBe('2027-01-13T02:00:00.000Z');
  });
});
