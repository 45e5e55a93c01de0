import {
  describeMissedScale,
  describeRateResult,
  summarizePayRules,
} from '../../../src/features/editor/rules/summarizePayRules';
import { buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const WEEKLY_STUNT = { contractType: 'sag_aftra', roleType: 'stunt', rateUnit: 'weekly' };

test.each([
  { fields: {}, expected: '$187.50 an hour after 8 hours' },
  { fields: { ...WEEKLY_STUNT, rateCents: 478500 }, expected: '$217.50 an hour after 10 hours' },
  { fields: { rateUnit: 'flat' }, expected: '$1,000.00 for the whole day' },
  { fields: { workType: 'fitting' }, expected: 'At least $125.00 for the fitting' },
])('describeRateResult says "$expected"', ({ fields, expected }) => {
  expect(describeRateResult(buildShoot(fields))).toBe(expected);
});

test('summarizePayRules states the overtime of a weekly rate', () => {
  const shoot = buildShoot({ ...WEEKLY_STUNT, rateCents: 478500 });

  expect(summarizePayRules(shoot)).toMatch(/^1\.5× after 44\sh a week/);
});

describe('describeMissedScale', () => {
  test.each([
    { fields: { ...WEEKLY_STUNT, rateCents: 450000 }, expected: '$4,785 a week' },
    { fields: { contractType: 'sag_aftra_low_budget', rateCents: 20000 }, expected: '$257 a day' },
  ])('names the scale of $expected', ({ fields, expected }) => {
    expect(describeMissedScale(RATES, buildShoot(fields))).toContain(expected);
  });

  test.each(['standard', 'non_union', 'sag_aftra_low_budget'])(
    'returns null for $834 a day under %s',
    (contractType) => {
      expect(describeMissedScale(RATES, buildShoot({ contractType, rateCents: 83400 }))).toBeNull();
    },
  );
});
