import { isBelowScale } from '../../../src/domain/pay/dayRate';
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
  ])('returns $expected for a principal on $date', ({ date, expected }) => {
    expect(getScaleRateCents(RATES, 'principal', date)).toBe(expected);
  });
});

describe('resolvePayRules', () => {
  test('copies the current rates for a new shoot', () => {
    expect(resolvePayRules(UPDATED_RATES, buildShoot(), null).mileageCentsPerMile).toBe(70);
  });

  test('keeps the saved rules when only the wrap time changes', () => {
    const payRules = resolvePayRules(
      UPDATED_RATES,
      buildShoot({ wrapTime: '12:00' }),
      buildShoot(),
    );

    expect(payRules.mileageCentsPerMile).toBe(30);
  });

  test.each([{ contractType: 'sag_aftra' }, { roleType: 'stunt' }, { date: '2027-01-13' }])(
    'copies the current rates after the change %j',
    (change) => {
      const payRules = resolvePayRules(UPDATED_RATES, buildShoot(change), buildShoot());

      expect(payRules.mileageCentsPerMile).toBe(70);
    },
  );
});

describe('isBelowScale', () => {
  test.each([
    { contractType: 'sag_aftra', rateCents: 128299, rateUnit: 'daily', expected: true },
    { contractType: 'sag_aftra', rateCents: 128300, rateUnit: 'daily', expected: false },
    { contractType: 'sag_aftra', rateCents: 17000, rateUnit: 'hourly', expected: false },
    { contractType: 'standard', rateCents: 10000, rateUnit: 'daily', expected: false },
  ])('returns $expected for $rateCents $rateUnit under $contractType', ({ expected, ...shoot }) => {
    expect(isBelowScale(buildShoot(shoot))).toBe(expected);
  });
});
