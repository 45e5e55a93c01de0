import { getScaleRateCents, resolvePayRules } from '../../../src/domain/pay/payRules';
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

  test.each([
    { contractType: 'sag_aftra' },
    { roleType: 'stunt' },
    { date: '2027-01-13' },
    { ruleOverrides: { nightPremiumPct: 0 } },
    { rateUnit: 'hourly' },
    { travelMinutes: 30 },
    { changeOutMinutes: 10 },
  ])('copies the current rates after the change %j', (change) => {
    const payRules = resolvePayRules(UPDATED_RATES, buildShoot(change), buildShoot());

    expect(payRules.mileageCentsPerMile).toBe(70);
  });
});
