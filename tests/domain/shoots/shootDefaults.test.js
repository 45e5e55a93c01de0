import {
  getProfileContractType,
  getQuoteContractType,
} from '../../../src/domain/shoots/shootDefaults';
import { buildProfile, buildShoot } from '../../support/factories';
import { RATES } from '../../support/rates';

const STANDARD_ONLY_RATES = {
  ...RATES,
  rateTable: RATES.rateTable.filter(({ contractType }) => contractType === 'standard'),
};

describe('getProfileContractType', () => {
  test.each([
    { unionStatus: null, workState: 'CA', expected: 'standard' },
    { unionStatus: 'non_union', workState: 'GA', expected: 'non_union' },
    { unionStatus: 'non_union', workState: 'CA', expected: 'non_union_california' },
    { unionStatus: 'sag_aftra', workState: null, expected: 'sag_aftra' },
    { unionStatus: 'sag_aftra', workState: 'NY', expected: 'sag_aftra_new_york' },
  ])('returns $expected for $unionStatus in $workState', ({ expected, ...answers }) => {
    expect(getProfileContractType({ profile: buildProfile(answers), rates: RATES })).toBe(expected);
  });

  test('returns standard while the contract is not cached', () => {
    const profile = buildProfile({ unionStatus: 'non_union' });

    expect(getProfileContractType({ profile, rates: STANDARD_ONLY_RATES })).toBe('standard');
  });
});

describe('getQuoteContractType', () => {
  test.each([
    { text: '187/10', contractType: 'standard', expected: 'non_union' },
    { text: '64/8', contractType: 'standard', expected: 'non_union' },
    { text: '300/10', contractType: 'sag_aftra', expected: 'non_union' },
    { text: '64/8', contractType: 'sag_aftra', expected: 'non_union' },
    { text: '231/8', contractType: 'sag_aftra', expected: 'sag_aftra' },
    { text: '187/10', contractType: 'non_union_california', expected: 'non_union_california' },
    { text: '187', contractType: 'standard', expected: 'standard' },
    { text: '25/hr', contractType: 'standard', expected: 'standard' },
  ])('returns $expected for "$text" under $contractType', ({ text, contractType, expected }) => {
    const shoot = buildShoot({ roleType: 'background', contractType });

    expect(getQuoteContractType(text, shoot, RATES)).toBe(expected);
  });

  test('returns the variant of the state of the shoot', () => {
    const shoot = buildShoot({ workState: 'CA' });

    expect(getQuoteContractType('187/10', shoot, RATES)).toBe('non_union_california');
  });
});
