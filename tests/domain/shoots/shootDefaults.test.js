import {
  getDefaultContractType,
  getDefaultMealBreak,
  getDefaultRate,
} from '../../../src/domain/shoots/shootDefaults';
import { buildMealBreak, buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const DEFAULT_RATES = [{ roleType: 'principal', rateCents: 9000, rateUnit: 'hourly' }];

function getPrincipalRate({ shoots = [], defaultRates = DEFAULT_RATES }) {
  return getDefaultRate(
    { roleType: 'principal', date: '2027-01-12' },
    { shoots, defaultRates, rates: RATES },
  );
}

describe('getDefaultRate', () => {
  test('uses the latest shoot of the role', () => {
    const shoots = [
      buildShoot({ date: '2027-01-05', rateCents: 150000 }),
      buildShoot({ date: '2026-12-01', rateCents: 110000 }),
      buildShoot({ date: '2027-01-08', rateCents: 23100, roleType: 'background' }),
    ];

    expect(getPrincipalRate({ shoots })).toEqual({
      rateCents: 150000,
      rateUnit: 'daily',
      source: 'latest_shoot',
    });
  });

  test('uses the last saved of two shoots with the same call', () => {
    const shoots = [
      buildShoot(),
      buildShoot({ rateCents: 150000, updatedAt: '2027-01-02T00:00:00.000Z' }),
    ];

    expect(getPrincipalRate({ shoots }).rateCents).toBe(150000);
  });

  test('uses the profile rate when the role has no shoot', () => {
    expect(getPrincipalRate({})).toEqual({
      rateCents: 9000,
      rateUnit: 'hourly',
      source: 'profile',
    });
  });

  test('uses scale when the role has no shoot or profile rate', () => {
    expect(getPrincipalRate({ defaultRates: [] })).toEqual({
      rateCents: 128300,
      rateUnit: 'daily',
      source: 'scale',
    });
  });
});

describe('getDefaultContractType', () => {
  test.each([
    { roleType: 'stunt', expected: 'sag_aftra' },
    { roleType: 'principal', expected: 'standard' },
  ])('returns $expected for $roleType after one union stunt day', ({ roleType, expected }) => {
    const shoots = [buildShoot({ roleType: 'stunt', contractType: 'sag_aftra' })];

    expect(getDefaultContractType(shoots, roleType)).toBe(expected);
  });
});

describe('getDefaultMealBreak', () => {
  test('starts 6 hours after call', () => {
    expect(getDefaultMealBreak({ callTime: '17:45', mealBreaks: [] })).toEqual(
      buildMealBreak('23:45', '00:15'),
    );
  });

  test('starts 6 hours after the end of the chronologically last meal', () => {
    const mealBreaks = [buildMealBreak('00:30', '01:00'), buildMealBreak('19:00', '19:15')];

    expect(getDefaultMealBreak({ callTime: '18:00', mealBreaks })).toEqual(
      buildMealBreak('07:00', '07:30'),
    );
  });
});
