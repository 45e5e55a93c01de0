import * as fastCheck from 'fast-check';

import { buildProductionDays, buildWeeklyShoots } from './support';
import { zShoot } from '../../../src/api/schemas';
import { addClockMinutes } from '../../../src/domain/dates';
import { calculateMileageLine } from '../../../src/domain/pay/allowances';
import { getDayPay, hasPayLine } from '../../../src/domain/pay/dayPay';
import { buildAdjustment, buildDay, buildMealBreak } from '../../support/factories';
import { clockMinuteArbitrary, PROPERTY_OPTIONS } from '../support';

const LUNCH = buildMealBreak('13:00', '13:30');

/** The shoot is a wrapped $1,750.00 day by default. */
function calculateDayPay(shoot, paycheck = {}) {
  return getDayPay(buildDay({ shoot, paycheck }));
}

function buildOverride(id, amountCents) {
  return { lineOverrides: [{ id, amountCents }] };
}

describe('getDayPay', () => {
  test.each([
    { shoot: {}, basis: 'actual', grossCents: 175000 },
    { shoot: { isWrapPlanned: true }, basis: 'planned', grossCents: 175000 },
    {
      shoot: { mealBreaks: [{ ...LUNCH, isPlanned: true }] },
      basis: 'planned',
      grossCents: 175000,
    },
    { shoot: { wrapTime: null }, basis: 'guarantee', grossCents: 100000 },
    { shoot: { wrapTime: null, rateUnit: 'flat' }, basis: 'actual', grossCents: 100000 },
    { shoot: { wrapTime: '06:00' }, basis: 'invalid', grossCents: 100000 },
    { shoot: { timeZone: 'Mars/Olympus_Mons' }, basis: 'invalid', grossCents: 100000 },
    { shoot: { timeZone: 'US/Pacific' }, basis: 'actual', grossCents: 175000 },
    {
      shoot: { mealBreaks: [LUNCH, buildMealBreak('13:15', '14:00')] },
      basis: 'invalid',
      grossCents: 100000,
    },
  ])('returns $grossCents cents on the basis $basis for $shoot', ({ shoot, ...expected }) => {
    expect(calculateDayPay(shoot)).toMatchObject(expected);
  });

  test('guarantees 8 hours of an hourly rate, with the day factor and adjustments', () => {
    const terms = { rateUnit: 'hourly', rateCents: 2000, dayType: 'holiday' };
    const shoot = { ...terms, wrapTime: null, adjustments: [buildAdjustment()] };

    expect(calculateDayPay(shoot).grossCents).toBe(32000 + 2800);
  });

  test('prices a weekly day within its period', () => {
    const days = buildProductionDays(buildWeeklyShoots([{}, {}, {}, {}, {}]));

    expect(getDayPay(days[4]).grossCents).toBe(215325);
  });

  test('counts no hours for an invalid day of a weekly period', () => {
    const days = buildProductionDays(buildWeeklyShoots([{ wrapTime: '06:00' }, {}, {}, {}, {}]));

    expect(getDayPay(days[4]).grossCents).toBe(117450);
  });

  test('returns integer cents for any combination of times', () => {
    const timeArbitrary = clockMinuteArbitrary.map((minutes) => addClockMinutes('00:00', minutes));
    const mealArbitrary = fastCheck.tuple(timeArbitrary, fastCheck.option(timeArbitrary));
    const shootArbitrary = fastCheck.record({
      date: fastCheck.constantFrom('2027-01-12', '2027-03-13', '2027-11-06'),
      timeZone: fastCheck.constantFrom('America/Los_Angeles', 'US/Eastern', 'Unknown/Zone'),
      contractType: fastCheck.constantFrom(...zShoot.shape.contractType.options),
      rateUnit: fastCheck.constantFrom(...zShoot.shape.rateUnit.options),
      workType: fastCheck.constantFrom(...zShoot.shape.workType.options),
      callTime: fastCheck.option(timeArbitrary),
      wrapTime: fastCheck.option(timeArbitrary),
      wrapsNextDay: fastCheck.boolean(),
      isWrapPlanned: fastCheck.boolean(),
      isCallSecondOccurrence: fastCheck.boolean(),
      mealBreaks: fastCheck.array(
        mealArbitrary.map((times) => buildMealBreak(...times)),
        { maxLength: 2 },
      ),
    });
    const property = fastCheck.property(shootArbitrary, (shoot) => {
      expect(Number.isSafeInteger(calculateDayPay(shoot).grossCents)).toBe(true);
    });

    fastCheck.assert(property, PROPERTY_OPTIONS);
  });
});

describe('getDayPay with a fitting flag', () => {
  test.each([
    { roleType: 'background', fittingMinutes: null, expected: 120 },
    { roleType: 'principal', fittingMinutes: null, expected: 60 },
    { roleType: 'principal', fittingMinutes: 150, expected: 150 },
    { roleType: 'principal', fittingMinutes: 0, expected: undefined },
  ])(
    'pays a $roleType $expected minutes when fittingMinutes is $fittingMinutes',
    ({ expected, ...shoot }) => {
      const day = buildDay({ shoot: { contractType: 'sag_aftra', ...shoot } });

      const { payLines } = getDayPay({ ...day, hasFitting: true });

      expect(payLines.find(({ id }) => id === 'fitting')?.quantities.minutes).toBe(expected);
    },
  );
});

describe('getDayPay with an override', () => {
  test('keeps the overridden amount beside the calculated one', () => {
    expect(calculateDayPay({}, buildOverride('overtime', 80000)).payLines).toMatchObject([
      { id: 'base', amountCents: 100000, isEdited: false },
      { id: 'overtime', amountCents: 80000, calculatedCents: 75000, isEdited: true },
    ]);
  });

  test('keeps a line that is overridden to 0', () => {
    const { payLines } = calculateDayPay({}, buildOverride('overtime', 0));

    expect(payLines[1]).toMatchObject({ amountCents: 0, isEdited: true });
  });

  test('keeps the line when its rule no longer pays', () => {
    const { payLines } = calculateDayPay({ wrapTime: '15:00' }, buildOverride('overtime', 80000));

    expect(payLines[1]).toMatchObject({ kind: 'overtime', amountCents: 80000, calculatedCents: 0 });
  });

  test('ignores the override of a removed adjustment', () => {
    expect(calculateDayPay({}, buildOverride('adjustment_wet', 2000)).grossCents).toBe(175000);
  });

  test.each([
    { name: 'one meal', mealBreaks: [LUNCH] },
    {
      name: 'a paid breakfast too',
      mealBreaks: [LUNCH, buildMealBreak('07:30', '07:45', { isPaid: true })],
    },
  ])('counts overridden meal penalties once with $name', ({ mealBreaks }) => {
    const pay = calculateDayPay(
      { wrapTime: '21:30', mealBreaks },
      buildOverride('meal_penalty', 11000),
    );

    expect(pay.grossCents).toBe(100000 + 75000 + 50000 + 11000 + 1875);
  });
});

describe('getDayPay with a custom line', () => {
  function buildFee(amountCents) {
    return { customLines: [{ id: 'fee', label: 'Advance', amountCents }] };
  }

  test('subtracts a negative line from gross', () => {
    expect(calculateDayPay({}, buildFee(-2500)).grossCents).toBe(172500);
  });

  test('returns a gross of 0 when negative lines exceed the pay', () => {
    expect(calculateDayPay({}, buildFee(-200000)).grossCents).toBe(0);
  });

  test('leaves it out of a canceled day', () => {
    const shoot = { isCanceled: true, cancellationPayPct: 50 };

    expect(calculateDayPay(shoot, buildFee(2500)).grossCents).toBe(50000);
  });
});

describe('hasPayLine', () => {
  test.each([
    { name: 'a booking', options: {}, expected: true },
    { name: 'a paid day', options: { payment: {} }, expected: true },
    {
      name: 'an overridden line',
      options: { paycheck: buildOverride('mileage', 1000) },
      expected: false,
    },
    { name: 'a canceled day', options: { shoot: { isCanceled: true } }, expected: false },
    { name: 'a non-union day', options: { shoot: { contractType: 'non_union' } }, expected: false },
  ])('returns $expected for $name', ({ options, expected }) => {
    const day = buildDay({
      ...options,
      shoot: { inZone: false, milesOutside: 12, ...options.shoot },
    });

    expect(hasPayLine(day, calculateMileageLine(day.shoot))).toBe(expected);
  });
});
