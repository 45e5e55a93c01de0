import { findMissedScaleCents, listScaleRates } from '../../../src/domain/pay/scale';
import { buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const COMMERCIAL = { contractType: 'sag_aftra_commercial' };
const LOW_BUDGET = { contractType: 'sag_aftra_low_budget' };

describe('listScaleRates', () => {
  test('rounds the low-budget tiers to the dollar', () => {
    expect(listScaleRates(RATES, buildShoot(LOW_BUDGET))).toEqual([83400, 44900, 25700]);
  });
});

describe('findMissedScaleCents', () => {
  test.each([
    { shoot: { rateCents: 128299 }, expected: 128300 },
    { shoot: { rateCents: 128300 }, expected: null },
    { shoot: { rateCents: 17000, rateUnit: 'hourly' }, expected: null },
    { shoot: { rateCents: 10000, contractType: 'standard' }, expected: null },
    { shoot: { rateCents: 10000, contractType: 'non_union' }, expected: null },
    { shoot: { rateCents: 464600, rateUnit: 'weekly', roleType: 'stunt' }, expected: 478500 },
    { shoot: { rateCents: 445600, rateUnit: 'weekly' }, expected: null },
    { shoot: { rateCents: 100000, rateUnit: 'weekly', date: '2024-01-15' }, expected: null },
    { shoot: { rateCents: 300000, rateUnit: 'three_day', roleType: 'stunt' }, expected: 325200 },
    { shoot: { ...COMMERCIAL, rateCents: 85520 }, expected: null },
    { shoot: { ...COMMERCIAL, rateCents: 85519 }, expected: 85520 },
    { shoot: { ...COMMERCIAL, rateCents: 70000, date: '2025-03-31' }, expected: 78310 },
    { shoot: { ...COMMERCIAL, rateCents: 100, roleType: 'background' }, expected: null },
    { shoot: { ...LOW_BUDGET, rateCents: 44900, budgetTierPct: 65 }, expected: 83400 },
    { shoot: { ...LOW_BUDGET, rateCents: 44900, budgetTierPct: 35 }, expected: null },
    { shoot: { rateCents: 44900, budgetTierPct: 35 }, expected: 128300 },
    { shoot: { ...LOW_BUDGET, rateCents: 25700 }, expected: null },
    { shoot: { ...LOW_BUDGET, rateCents: 24900 }, expected: 25700 },
    { shoot: { ...LOW_BUDGET, rateCents: 20000, roleType: 'background' }, expected: 23100 },
  ])('returns $expected for $shoot', ({ shoot, expected }) => {
    expect(findMissedScaleCents(RATES, buildShoot({ contractType: 'sag_aftra', ...shoot }))).toBe(
      expected,
    );
  });
});
