import { getPayClock } from '../../../src/domain/clock/payClock';
import { buildDay, buildMealBreak } from '../../support/factories';

const LUNCH = { mealBreaks: [buildMealBreak('13:30', '14:00')] };
const UNION_BACKGROUND = {
  contractType: 'sag_aftra',
  roleType: 'background',
  mealBreaks: [buildMealBreak('19:00', '19:30')],
};

function getClockAt(clockTime, shoot) {
  return getPayClock(buildDay({ shoot }), Date.parse(`2027-01-12T${clockTime}-08:00`));
}

describe('getPayClock for a 07:00 call', () => {
  test('counts down in started minutes before call', () => {
    expect(getClockAt('06:15:30')).toEqual({ phase: 'before_call', minutesUntilCall: 45 });
  });

  test('has earned the day rate at call', () => {
    expect(getClockAt('07:00').pay).toMatchObject({ workedMinutes: 0, grossCents: 100000 });
  });

  test('includes overtime, the fitting and mileage so far', () => {
    const { pay } = getClockAt('17:42:59', {
      ...LUNCH,
      fittingMinutes: 60,
      inZone: false,
      milesOutside: 12,
    });

    expect(pay).toMatchObject({ workedMinutes: 612, grossCents: 156970 });
  });

  test('counts down to double time on the first day of a three-day rate', () => {
    const terms = { contractType: 'sag_aftra', rateUnit: 'three_day', rateCents: 325200 };

    expect(
      getClockAt('17:00', { ...terms, mealBreaks: [buildMealBreak('12:30', '13:00')] }),
    ).toMatchObject({
      pay: { grossCents: 108400 },
      timeline: { nextEvent: { type: 'double_time', minutes: 30 } },
    });
  });

  test('omits a future meal', () => {
    expect(getClockAt('13:15', LUNCH).pay).toMatchObject({
      workedMinutes: 375,
      grossCents: 102500,
    });
  });

  test.each([null, '13:30'])('pauses during a meal whose end is %s', (end) => {
    const clock = getClockAt('13:20', { mealBreaks: [buildMealBreak('13:00', end)] });

    expect(clock).toMatchObject({
      phase: 'meal',
      mealMinutes: 20,
      pay: { workedMinutes: 360 },
    });
  });

  test.each([
    { time: '15:29', shoot: LUNCH, tier: 'straight_time', factor: 1 },
    { time: '15:30', shoot: LUNCH, tier: 'overtime', factor: 1.5 },
    { time: '19:30', shoot: LUNCH, tier: 'double_time', factor: 2 },
    { time: '23:00', shoot: UNION_BACKGROUND, tier: 'golden_time', factor: null },
  ])('is in $tier at $time', ({ time, shoot, tier, factor }) => {
    expect(getClockAt(time, shoot).timeline).toMatchObject({ tier, factor });
  });

  test.each([
    { time: '12:15', shoot: LUNCH, type: 'meal_penalty', minutes: 45 },
    { time: '13:00', shoot: LUNCH, type: 'meal_penalty', minutes: 1 },
    { time: '13:10', shoot: LUNCH, type: 'meal_penalty', minutes: 20 },
    { time: '14:30', shoot: LUNCH, type: 'overtime', minutes: 60 },
    { time: '17:42', shoot: LUNCH, type: 'double_time', minutes: 108 },
    { time: '22:30', shoot: UNION_BACKGROUND, type: 'golden_time', minutes: 30 },
  ])('expects $type in $minutes minutes at $time', ({ time, shoot, type, minutes }) => {
    expect(getClockAt(time, shoot).timeline.nextEvent).toEqual({ type, minutes });
  });

  test('expects no double time above the overtime cap', () => {
    const shoot = { ...LUNCH, contractType: 'sag_aftra', rateCents: 300000 };

    expect(getClockAt('17:00', shoot).timeline.nextEvent.type).toBe('meal_penalty');
  });

  test('divides the elapsed time into timeline segments', () => {
    expect(getClockAt('17:42', LUNCH).timeline.segments).toMatchObject([
      { tier: 'straight_time', startMinute: 0, endMinute: 390 },
      { tier: 'meal', startMinute: 390, endMinute: 420 },
      { tier: 'straight_time', startMinute: 420, endMinute: 510 },
      { tier: 'overtime', startMinute: 510, endMinute: 642 },
    ]);
  });

  test('works through a planned meal', () => {
    const mealBreaks = [buildMealBreak('13:00', '13:30', { isPlanned: true })];

    expect(getClockAt('13:15', { mealBreaks })).toMatchObject({
      phase: 'working',
      pay: { workedMinutes: 375 },
    });
  });

  test('runs past a planned wrap', () => {
    expect(getClockAt('20:00', { wrapTime: '19:00', isWrapPlanned: true }).pay.workedMinutes).toBe(
      780,
    );
  });

  test('includes an overridden line', () => {
    const day = buildDay({
      shoot: { wrapTime: null, mealBreaks: [] },
      paycheck: { lineOverrides: [{ id: 'base', amountCents: 120000 }] },
    });

    expect(getPayClock(day, Date.parse('2027-01-12T09:00-08:00')).pay.grossCents).toBe(120000);
  });

  test.each([
    { time: '13:00', expected: { type: 'overtime', minutes: 240 } },
    { time: '18:00', expected: null },
  ])('expects $expected at $time on a non-union 10-hour quote', ({ time, expected }) => {
    const shoot = { contractType: 'non_union', rateCents: 18700, guaranteedHours: 10 };

    expect(getClockAt(time, shoot).timeline.nextEvent).toEqual(expected);
  });

  test('is in double time after 10 hours on a weekly rate', () => {
    const shoot = { contractType: 'sag_aftra', rateUnit: 'weekly', rateCents: 478500 };

    expect(getClockAt('17:00', shoot).timeline.tier).toBe('double_time');
  });

  test.each([{ rateUnit: 'flat' }, { workType: 'travel' }])('stays at the rate for %j', (shoot) => {
    expect(getClockAt('22:00', shoot)).toMatchObject({
      pay: { grossCents: 100000 },
      timeline: null,
    });
  });

  test.each([
    { shoot: { callTime: null }, phase: 'no_call' },
    { shoot: { timeZone: 'Mars/Olympus' }, phase: 'invalid_times' },
  ])('is in the phase $phase for $shoot', ({ shoot, phase }) => {
    expect(getClockAt('09:00', shoot)).toEqual({ phase });
  });

  test('stops 24 hours after call', () => {
    const { pay } = getPayClock(buildDay(), Date.parse('2027-01-15T12:00Z'));

    expect(pay.workedMinutes).toBe(1440);
  });

  test('stays in straight time when a meal is left open from call', () => {
    const day = buildDay({ shoot: { mealBreaks: [buildMealBreak('07:00', null)] } });

    expect(getPayClock(day, Date.parse('2027-01-15T12:00Z')).timeline.tier).toBe('straight_time');
  });
});

describe('getPayClock on the night the clocks go back', () => {
  test.each([
    { time: '01:59-07:00', expected: 239 },
    { time: '01:10-08:00', expected: 250 },
    { time: '02:00-08:00', expected: 300 },
  ])('counts $expected minutes from 22:00 at $time', ({ time, expected }) => {
    const day = buildDay({ shoot: { date: '2027-11-06', callTime: '22:00' } });

    expect(getPayClock(day, Date.parse(`2027-11-07T${time}`)).pay.workedMinutes).toBe(expected);
  });
});
