import {
  endMeal,
  recordCheckIn,
  startMeal,
  undoWrap,
  wrapShoot,
} from '../../../src/domain/clock/clockTransitions';
import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { countMealPenalties } from '../../../src/domain/pay/mealPenalties';
import { buildMealBreak, buildShoot } from '../../support/factories';

const LUNCH = buildMealBreak('13:00', '13:30');
const PLANNED_LUNCH = { ...LUNCH, isPlanned: true };
const PLANNED_DINNER = buildMealBreak('19:30', '20:00', { isPlanned: true });
const PLANNED_WRAP = { wrapTime: '19:00', isWrapPlanned: true };
const OPEN_MEAL = buildMealBreak('12:00', null);
const EIGHT_MEALS = [10, 11, 12, 13, 14, 15, 16, 17].map((hour) =>
  buildMealBreak(`${hour}:00`, `${hour}:10`),
);

function getTapTime(clockTime, date = '2027-01-12') {
  return Date.parse(`${date}T${clockTime}-08:00`);
}

describe('recordCheckIn', () => {
  test('keeps the first check-in after a second tap', () => {
    const { shoot } = recordCheckIn(buildShoot(), getTapTime('06:48'));

    expect(recordCheckIn(shoot, getTapTime('06:55')).shoot.checkInAt).toBe(
      '2027-01-12T14:48:00.000Z',
    );
  });
});

describe('startMeal', () => {
  test.each(['12:00', '13:15', '14:10'])('replaces only the first planned meal at %s', (start) => {
    const booking = buildShoot({ mealBreaks: [PLANNED_DINNER, PLANNED_LUNCH] });

    expect(startMeal(booking, getTapTime(start)).shoot.mealBreaks).toMatchObject([
      { start, end: null, isPlanned: false },
      PLANNED_DINNER,
    ]);
  });

  test('keeps a finished meal', () => {
    const { shoot } = startMeal(buildShoot({ mealBreaks: [LUNCH] }), getTapTime('19:00'));

    expect(shoot.mealBreaks).toMatchObject([LUNCH, { start: '19:00', end: null }]);
  });

  test.each([
    { time: '07:40', isPaid: true },
    { time: '13:00', isPaid: false },
  ])('sets isPaid to $isPaid at $time in place of a paid breakfast', ({ time, isPaid }) => {
    const breakfast = buildMealBreak('07:30', '07:45', { isPaid: true, isPlanned: true });

    const { shoot } = startMeal(buildShoot({ mealBreaks: [breakfast] }), getTapTime(time));

    expect(shoot.mealBreaks).toMatchObject([{ isPaid }]);
  });

  test.each([
    { time: '13:00', expected: '19:00' },
    { time: '19:10', expected: null },
  ])('leaves a wrap planned for 19:00 as $expected at $time', ({ time, expected }) => {
    expect(startMeal(buildShoot(PLANNED_WRAP), getTapTime(time)).shoot.wrapTime).toBe(expected);
  });
});

describe('endMeal', () => {
  test.each([
    {
      name: 'ends a typed meal early',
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
      mealBreaks: [OPEN_MEAL, PLANNED_LUNCH, PLANNED_DINNER],
      time: '13:10',
      expected: [buildMealBreak('12:00', '13:10'), PLANNED_DINNER],
    },
  ])('$name', ({ mealBreaks, time, expected }) => {
    expect(endMeal(buildShoot({ mealBreaks }), getTapTime(time)).shoot.mealBreaks).toEqual(
      expected,
    );
  });
});

describe('wrapShoot', () => {
  test('ends an open meal and removes later ones', () => {
    const { shoot } = wrapShoot(
      buildShoot({ mealBreaks: [OPEN_MEAL, PLANNED_DINNER] }),
      getTapTime('12:20'),
    );

    expect(shoot.mealBreaks).toEqual([buildMealBreak('12:00', '12:20')]);
  });

  test.each([
    { date: '2027-01-12', wrapTime: '23:59', wrapsNextDay: false },
    { date: '2027-01-13', wrapTime: '00:00', wrapsNextDay: true },
    { date: '2027-01-13', wrapTime: '06:59', wrapsNextDay: true },
  ])('sets wrapsNextDay to $wrapsNextDay at $wrapTime on $date', ({ date, ...expected }) => {
    expect(wrapShoot(buildShoot(), getTapTime(expected.wrapTime, date)).shoot).toMatchObject(
      expected,
    );
  });

  test('replaces the planned wrap and drops a planned meal that has passed', () => {
    const booking = buildShoot({ ...PLANNED_WRAP, mealBreaks: [PLANNED_LUNCH] });

    expect(wrapShoot(booking, getTapTime('20:15')).shoot).toMatchObject({
      wrapTime: '20:15',
      isWrapPlanned: false,
      mealBreaks: [],
    });
  });

  test('stores the time in the zone of the shoot', () => {
    const { shoot } = wrapShoot(buildShoot({ timeZone: 'America/New_York' }), getTapTime('16:00'));

    expect(shoot).toMatchObject({ timeZone: 'America/New_York', wrapTime: '19:00' });
  });

  test('keeps every minute of a wrap in the repeated hour', () => {
    const booking = buildShoot({ date: '2026-10-31', callTime: '19:30' });

    const { shoot } = wrapShoot(booking, getTapTime('01:45', '2026-11-01'));

    expect(calculatePay(shoot).workedMinutes).toBe(435);
  });
});

describe('clock transitions', () => {
  test('record one late meal in place of the planned one, which pays $1,860.00', () => {
    const mealStarted = startMeal(buildShoot({ mealBreaks: [PLANNED_LUNCH] }), getTapTime('14:10'));
    const mealEnded = endMeal(mealStarted.shoot, getTapTime('14:40'));
    const wrapped = wrapShoot(mealEnded.shoot, getTapTime('19:30'));

    expect(calculatePay(wrapped.shoot).grossCents).toBe(186000);
  });

  test.each([
    { start: '01:10-08:00', end: '01:40-08:00', expected: 2 },
    { start: '01:50-07:00', end: '01:20-08:00', expected: 1 },
    { start: '01:10-07:00', end: '01:40-07:00', expected: 0 },
  ])('record 11 hours and $expected penalties for a meal at $start as clocks go back', (meal) => {
    const booking = buildShoot({ date: '2026-10-31', callTime: '19:30' });
    const mealStarted = startMeal(booking, Date.parse(`2026-11-01T${meal.start}`));
    const mealEnded = endMeal(mealStarted.shoot, Date.parse(`2026-11-01T${meal.end}`));
    const wrapped = wrapShoot(mealEnded.shoot, getTapTime('06:00', '2026-11-01'));

    const { workedMinutes, payLines } = calculatePay(wrapped.shoot);
    expect([workedMinutes, countMealPenalties(payLines)]).toEqual([660, meal.expected]);
  });

  test('record a night with a meal across midnight that pays $1,175.00', () => {
    const checkedIn = recordCheckIn(buildShoot({ callTime: '18:00' }), getTapTime('17:50'));
    const mealStarted = startMeal(checkedIn.shoot, getTapTime('23:45'));
    const mealEnded = endMeal(mealStarted.shoot, getTapTime('00:15', '2027-01-13'));
    const wrapped = wrapShoot(mealEnded.shoot, getTapTime('03:00', '2027-01-13'));

    expect(calculatePay(wrapped.shoot).grossCents).toBe(117500);
  });

  test.each([
    {
      transition: recordCheckIn,
      shoot: { isCanceled: true },
      time: '07:00',
      errorCode: 'shoot_canceled',
    },
    {
      transition: wrapShoot,
      shoot: { wrapTime: '12:00' },
      time: '12:01',
      errorCode: 'already_wrapped',
    },
    {
      transition: recordCheckIn,
      shoot: { isTentative: true },
      time: '07:00',
      errorCode: 'shoot_on_hold',
    },
    { transition: wrapShoot, shoot: { callTime: null }, time: '12:00', errorCode: 'call_required' },
    { transition: wrapShoot, time: '07:00:30', errorCode: 'before_call' },
    { transition: wrapShoot, time: '07:01', date: '2027-01-13', errorCode: 'over_24_hours' },
    { transition: startMeal, time: '06:59', errorCode: 'before_call' },
    { transition: startMeal, time: '07:00', date: '2027-01-13', errorCode: 'over_24_hours' },
    {
      transition: startMeal,
      shoot: { mealBreaks: [OPEN_MEAL] },
      time: '12:00',
      errorCode: 'meal_in_progress',
    },
    {
      transition: startMeal,
      shoot: { mealBreaks: EIGHT_MEALS },
      time: '18:00',
      errorCode: 'too_many_meals',
    },
    {
      transition: endMeal,
      shoot: { mealBreaks: [LUNCH] },
      time: '13:30',
      errorCode: 'no_meal_in_progress',
    },
  ])('$transition.name returns $errorCode', ({ transition, shoot, time, date, errorCode }) => {
    expect(transition(buildShoot(shoot), getTapTime(time, date))).toEqual({ errorCode });
  });
});

describe('undoWrap', () => {
  test.each([
    { name: 'reopens a meal that the wrap ended', meal: OPEN_MEAL },
    { name: 'leaves an earlier meal ended', meal: LUNCH },
  ])('$name', ({ meal }) => {
    const runningShoot = buildShoot({ mealBreaks: [meal] });
    const wrapped = wrapShoot(runningShoot, getTapTime('13:45'));

    expect(undoWrap(wrapped.shoot, getTapTime('13:46')).shoot).toEqual(runningShoot);
  });

  test('makes times that were confirmed ahead planned again', () => {
    const confirmedShoot = buildShoot({ wrapTime: '19:00', mealBreaks: [LUNCH] });

    expect(undoWrap(confirmedShoot, getTapTime('09:00')).shoot).toMatchObject({
      ...PLANNED_WRAP,
      mealBreaks: [PLANNED_LUNCH],
    });
  });
});
