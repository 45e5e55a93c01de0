import { calculateCentsByKind } from './support';
import { addClockMinutes, addDays } from '../../../src/domain/dates';
import { calculateWeekPay } from '../../../src/domain/pay/calculateWeekPay';
import { buildAdjustment, buildMealBreak, buildShoot } from '../../support/factories';

const SESSION = { contractType: 'sag_aftra_commercial', rateCents: 85520 };
const EXTRA = { ...SESSION, roleType: 'background', rateCents: 34200 };

/** Returns the times of `minutes` of work from 07:00, with a timely meal on a longer day. */
function buildWorkTimes(minutes) {
  const hasMeal = minutes > 360;
  return {
    wrapTime: addClockMinutes('07:00', minutes + (hasMeal ? 30 : 0)),
    mealBreaks: hasMeal ? [buildMealBreak('13:00', '13:30')] : [],
  };
}

describe('calculatePay for a commercial', () => {
  test.each([
    {
      name: 'an 11-hour session',
      shoot: { ...SESSION, ...buildWorkTimes(660) },
      expected: { base: 85520, overtime: 32070 + 21380, gross: 138970 },
    },
    {
      name: "an extra's 10 h 10 min as 11 hours",
      shoot: { ...EXTRA, ...buildWorkTimes(610) },
      expected: { base: 34200, overtime: 21375, gross: 55575 },
    },
    {
      name: "an extra's Saturday",
      shoot: { ...EXTRA, ...buildWorkTimes(480), date: '2027-01-09' },
      expected: { base: 68400, gross: 68400 },
    },
    {
      name: 'a holiday on a Sunday double, once',
      shoot: { ...EXTRA, ...buildWorkTimes(480), date: '2027-01-10', dayType: 'holiday' },
      expected: { base: 68400, gross: 68400 },
    },
    {
      name: 'overtime on $4,000 without a cap',
      shoot: { ...SESSION, ...buildWorkTimes(660), rateCents: 400000 },
      expected: { base: 400000, overtime: 250000, gross: 650000 },
    },
    {
      name: 'four steps of a late meal',
      shoot: { ...EXTRA, wrapTime: '15:00' },
      expected: { base: 34200, meal_penalty: 15000, gross: 49200 },
    },
    {
      name: 'a forced call up to $500',
      shoot: { ...SESSION, ...buildWorkTimes(300), isForcedCall: true },
      expected: { base: 85520, other: 50000, gross: 135520 },
    },
  ])('pays $name', ({ shoot, expected }) => {
    expect(calculateCentsByKind(shoot)).toEqual(expected);
  });
});

describe('calculateWeekPay on a three-day rate', () => {
  function listGrossCents(rateCents, dayHours, fields) {
    const shoots = dayHours.map((hours, index) =>
      buildShoot({
        contractType: 'sag_aftra',
        rateUnit: 'three_day',
        rateCents,
        date: addDays('2027-01-04', index),
        ...buildWorkTimes(hours * 60),
        ...fields,
      }),
    );
    return calculateWeekPay(shoots).map((pay) => pay.grossCents);
  }

  test('pays exactly $3,157.00 for 10, 10 and 4 hours', () => {
    expect(listGrossCents(315700, [10, 10, 4])).toEqual([105234, 105233, 105233]);
  });

  test('pays $4,689.50 on $3,252 for 12, 10 and 9 hours', () => {
    expect(listGrossCents(325200, [12, 10, 9])).toEqual([108400 + 50000, 108400, 108400 + 93750]);
  });

  test('pays a further day a third, 1.5× for its ninth and tenth hours and then 2×', () => {
    expect(listGrossCents(325200, [10, 10, 10, 11]).at(-1)).toBe(108400 + 37500 + 25000);
  });

  test("raises the hour by the period's bumps", () => {
    const adjustments = [buildAdjustment({ amountCents: 24000 })];

    // (2,400 + 240) ÷ 24 × 2 for the eleventh hour.
    expect(listGrossCents(240000, [11], { adjustments })).toEqual([80000 + 24000 + 22000]);
  });
});

describe('calculatePay', () => {
  test.each(['weekly', 'three_day'])('pays a forced call up to $950 on a %s rate', (rateUnit) => {
    const shoot = { contractType: 'sag_aftra', rateUnit, rateCents: 600000, wrapTime: '12:00' };

    expect(calculateCentsByKind({ ...shoot, isForcedCall: true }).other).toBe(95000);
  });

  test('pays $25 for each step of a late meal in the 20% tier', () => {
    const shoot = { contractType: 'sag_aftra_low_budget', budgetTierPct: 20, wrapTime: '14:30' };

    expect(calculateCentsByKind(shoot).meal_penalty).toBe(7500);
  });

  test('pays hours 9 and 10 as straight time when overtime starts after 10', () => {
    const shoot = { ...buildWorkTimes(660), ruleOverrides: { overtimeAfterHours: 10 } };

    expect(calculateCentsByKind(shoot)).toEqual({ base: 125000, overtime: 18750, gross: 143750 });
  });
});
