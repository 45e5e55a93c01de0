import { calculateLine } from './support';
import { buildAdjustment, buildMealBreak } from '../../support/factories';

const UNION_BACKGROUND = { contractType: 'sag_aftra', roleType: 'background', rateCents: 24000 };

describe('the base line', () => {
  test.each([
    { dayType: 'regular', expected: 100000 },
    { dayType: 'sixth_day', expected: 150000 },
    { dayType: 'seventh_day', expected: 200000 },
    { dayType: 'holiday', expected: 200000 },
  ])('is $expected cents for a short $dayType', ({ dayType, expected }) => {
    expect(calculateLine('base', { dayType }).amountCents).toBe(expected);
  });

  test('pays an hourly rate for the minutes worked', () => {
    expect(calculateLine('base', { rateCents: 2000, rateUnit: 'hourly' })).toMatchObject({
      amountCents: 10000,
      quantities: { minutes: 300, hourlyRateCents: 2000, factor: 1 },
    });
  });

  test('rounds hourly minutes up to the union increment', () => {
    const shoot = { ...UNION_BACKGROUND, rateCents: 2000, rateUnit: 'hourly', wrapTime: '12:01' };

    expect(calculateLine('base', shoot).amountCents).toBe(10200);
  });
});

describe('the overtime lines', () => {
  test('are omitted at exactly 8 hours', () => {
    expect(calculateLine('overtime', { wrapTime: '15:00' })).toBeUndefined();
  });

  test('state the unrounded hourly rate', () => {
    const { quantities } = calculateLine('overtime', { rateCents: 21700, wrapTime: '19:00' });

    expect(quantities).toEqual({ minutes: 240, hourlyRateCents: 2712.5, factor: 1.5 });
  });

  test.each([
    { contractType: 'standard', expected: 60 },
    { contractType: 'sag_aftra', expected: 180 },
  ])(
    'pay $expected minutes of a 13-hour day at double time under $contractType',
    ({ contractType, expected }) => {
      const { quantities } = calculateLine('double_time', { contractType, wrapTime: '20:00' });

      expect(quantities).toMatchObject({ minutes: expected, factor: 2 });
    },
  );

  test('use the day factor when it exceeds the overtime factor', () => {
    expect(calculateLine('overtime', { dayType: 'holiday', wrapTime: '16:00' }).amountCents).toBe(
      25000,
    );
  });

  test.each([
    { isBaseRateAdjustment: true, expected: 22500 },
    { isBaseRateAdjustment: false, expected: 18750 },
  ])(
    'pay $expected cents when isBaseRateAdjustment is $isBaseRateAdjustment',
    ({ isBaseRateAdjustment, expected }) => {
      const adjustments = [buildAdjustment({ amountCents: 20000, isBaseRateAdjustment })];

      expect(calculateLine('overtime', { adjustments, wrapTime: '16:00' }).amountCents).toBe(
        expected,
      );
    },
  );

  test('keep double time for a rate equal to the cap', () => {
    const shoot = { contractType: 'sag_aftra', rateCents: 256600, wrapTime: '19:00' };

    expect(calculateLine('double_time', shoot).amountCents).toBe(128300);
  });

  test('put all overtime in the first tier at the cap for a rate above it', () => {
    const shoot = { contractType: 'sag_aftra', rateCents: 256601, wrapTime: '19:00' };

    expect(calculateLine('overtime', shoot).quantities).toEqual({
      minutes: 240,
      hourlyRateCents: 32075,
      factor: 1.5,
    });
  });

  test('stop when golden time starts', () => {
    const { quantities } = calculateLine('double_time', { ...UNION_BACKGROUND, wrapTime: '23:45' });

    expect(quantities.minutes).toBe(360);
  });
});

describe('the golden time line', () => {
  test('is omitted at exactly 16 hours', () => {
    expect(
      calculateLine('golden_time', { ...UNION_BACKGROUND, wrapTime: '23:00' }),
    ).toBeUndefined();
  });

  test('is omitted for a performer', () => {
    expect(
      calculateLine('golden_time', { contractType: 'sag_aftra', wrapTime: '23:30' }),
    ).toBeUndefined();
  });

  test('pays the adjusted rate for a started hour', () => {
    const shoot = {
      ...UNION_BACKGROUND,
      wrapTime: '23:01',
      adjustments: [buildAdjustment({ amountCents: 1400 })],
    };

    expect(calculateLine('golden_time', shoot).amountCents).toBe(25400);
  });

  test('counts meal time', () => {
    const mealBreaks = [buildMealBreak('13:00', '14:00'), buildMealBreak('23:15', '23:45')];
    const shoot = { ...UNION_BACKGROUND, wrapTime: '00:01', wrapsNextDay: true, mealBreaks };

    expect(calculateLine('golden_time', shoot).quantities.hourCount).toBe(2);
  });
});
