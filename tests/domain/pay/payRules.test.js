import { calculatePay } from '../../../src/domain/pay/calculatePay';
import { getScaleRateCents, resolvePayRules } from '../../../src/domain/pay/payRules';
import { fillRatesDefaults } from '../../../src/domain/recordDefaults';
import { buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const UPDATED_RATES = {
  ...RATES,
  rateTable: RATES.rateTable.map((row) => ({ ...row, mileageCentsPerMile: 70 })),
};

describe('getScaleRateCents', () => {
  test.each([
    { date: '2019-05-01', expected: 115800 },
    { date: '2026-06-30', expected: 124600 },
    { date: '2026-07-01', expected: 128300 },
    { date: '2027-07-01', expected: 132100 },
  ])('returns $expected for a principal on $date', ({ date, expected }) => {
    expect(getScaleRateCents(RATES, 'principal', date)).toBe(expected);
  });
});

describe('resolvePayRules', () => {
  test('copies the current rates for a new shoot', () => {
    expect(resolvePayRules(UPDATED_RATES, buildShoot(), null).mileageCentsPerMile).toBe(70);
  });

  test('keeps ruleOverrides across a change of date', () => {
    const savedShoot = buildShoot({ ruleOverrides: { doubleAfterHours: null } });

    const payRules = resolvePayRules(RATES, { ...savedShoot, date: '2027-01-13' }, savedShoot);

    expect(payRules.doubleAfterHours).toBeNull();
  });

  test("restores the contract's value when an override is removed", () => {
    const savedShoot = buildShoot({ ruleOverrides: { doubleAfterHours: 10 } });

    const payRules = resolvePayRules(RATES, { ...savedShoot, ruleOverrides: {} }, savedShoot);

    expect(payRules.doubleAfterHours).toBe(12);
  });

  test('keeps the saved rules when the cached rates lack their contract', () => {
    const savedShoot = buildShoot({ contractType: 'non_union' });
    const shoot = { ...savedShoot, date: '2027-01-13' };

    const payRules = resolvePayRules({ ...RATES, rateTable: [] }, shoot, savedShoot);

    expect(payRules).toEqual(savedShoot.payRules);
  });

  test('keeps the saved rules when only the wrap time changes', () => {
    const payRules = resolvePayRules(
      UPDATED_RATES,
      buildShoot({ wrapTime: '12:00' }),
      buildShoot(),
    );

    expect(payRules.mileageCentsPerMile).toBe(30);
  });

  test.each([{ contractType: 'sag_aftra' }, { roleType: 'stunt' }])(
    'copies the current rates after the change %j',
    (change) => {
      const payRules = resolvePayRules(UPDATED_RATES, buildShoot(change), buildShoot());

      expect(payRules.mileageCentsPerMile).toBe(70);
    },
  );

  test.each([
    { date: '2027-08-13' },
    { ruleOverrides: { nightPremiumPct: 10 } },
    { rateUnit: 'hourly' },
    { travelMinutes: 30 },
    { changeOutMinutes: 10 },
  ])('keeps the saved rules after the change %j', (change) => {
    const savedShoot = buildShoot();

    expect(resolvePayRules(UPDATED_RATES, { ...savedShoot, ...change }, savedShoot)).toEqual(
      savedShoot.payRules,
    );
  });

  test('moves overtime to the end of the 8 hours when an hourly rate becomes daily', () => {
    const savedShoot = buildShoot({ rateUnit: 'hourly', ruleOverrides: { overtimeAfterHours: 6 } });

    const payRules = resolvePayRules(RATES, { ...savedShoot, rateUnit: 'daily' }, savedShoot);

    expect(payRules.overtimeAfterHours).toBe(8);
  });
});

describe('a day that an older version stored', () => {
  function buildStoredShoot(fields, rules) {
    const shoot = buildShoot(fields);
    return { ...shoot, payRules: { ...shoot.payRules, ...rules } };
  }

  function editShoot(savedShoot, changes) {
    const shoot = { ...savedShoot, ...changes };
    return { ...shoot, payRules: resolvePayRules(RATES, shoot, savedShoot) };
  }

  const QUOTED_SHOOT = buildStoredShoot(
    {
      contractType: 'non_union',
      roleType: 'background',
      rateCents: 18700,
      guaranteedHours: 10,
      wrapTime: '20:00',
    },
    { guaranteeIncludesOvertime: false },
  );
  const WEEKLY_SHOOT = buildStoredShoot(
    {
      contractType: 'sag_aftra',
      rateUnit: 'weekly',
      rateCents: 500000,
      wrapTime: '12:00',
      isForcedCall: true,
    },
    { periodForcedCallCapCents: null },
  );

  test.each([
    { changes: { date: '2027-01-13' }, expected: 27115 },
    { changes: { ruleOverrides: { mileageCentsPerMile: 50 } }, expected: 27115 },
    { changes: { ruleOverrides: { guaranteeIncludesOvertime: true } }, expected: 26350 },
    { changes: { roleType: 'stand_in' }, expected: 26350 },
  ])('pays $expected for 13 hours at 187/10 after $changes', ({ changes, expected }) => {
    expect(calculatePay(editShoot(QUOTED_SHOOT, changes)).grossCents).toBe(expected);
  });

  test('returns to its own divisor when the override is removed', () => {
    const shoot = editShoot(QUOTED_SHOOT, { ruleOverrides: { guaranteeIncludesOvertime: true } });

    expect(calculatePay(editShoot(shoot, { ruleOverrides: {} })).grossCents).toBe(27115);
  });

  test('keeps its $900 forced call on a weekly rate after a change of date', () => {
    expect(calculatePay(editShoot(WEEKLY_SHOOT, { date: '2027-01-13' })).grossCents).toBe(190000);
  });

  test.each([
    { changes: { travelMinutes: 30 }, rule: 'travelOvertimeFactor', expected: 1.5 },
    { changes: { changeOutMinutes: 10 }, rule: 'changeOutExemptMinutes', expected: 15 },
    { changes: { rateUnit: 'three_day' }, rule: 'threeDayOvertimeCapCents', expected: 300000 },
  ])('takes the missing $rule from its contract after $changes', ({ changes, rule, expected }) => {
    const savedShoot = buildStoredShoot(
      { contractType: 'sag_aftra' },
      { travelOvertimeFactor: null, changeOutExemptMinutes: 0, threeDayOvertimeCapCents: null },
    );

    expect(editShoot(savedShoot, changes).payRules[rule]).toBe(expected);
  });

  test('takes and loses the meal penalty of the 20% tier with that tier', () => {
    const savedShoot = buildShoot({ contractType: 'sag_aftra_low_budget' });

    const shoot = editShoot(savedShoot, { budgetTierPct: 20 });

    expect(shoot.payRules.mealPenaltyStepsCents).toEqual([2500]);
    expect(editShoot(shoot, { budgetTierPct: 35 }).payRules).toEqual(savedShoot.payRules);
  });
});

describe('rates that an older version cached', () => {
  const cachedRates = fillRatesDefaults({
    rateTable: RATES.rateTable.map(({ threeDayOvertimeCapCents: _capCents, ...row }) => row),
    scaleRates: [{ roleType: 'principal', effectiveDate: '2026-07-01', dayRateCents: 128300 }],
  });

  test('give a new three-day shoot its scale and overtime cap', () => {
    const shoot = buildShoot({ contractType: 'sag_aftra', rateUnit: 'three_day' });

    expect(resolvePayRules(cachedRates, shoot, null)).toMatchObject({
      scaleRateCents: 128300,
      threeDayOvertimeCapCents: 300000,
    });
  });
});
