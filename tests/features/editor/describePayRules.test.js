import { describePayRules } from '../../../src/features/editor/describePayRules';
import { buildShoot } from '../../support/factories';

function getRuleText(id, shootFields) {
  return describePayRules(buildShoot(shootFields).payRules).find((rule) => rule.id === id)?.text;
}

describe('describePayRules', () => {
  test('states both night percentages for New York background', () => {
    expect(
      getRuleText('nightPremium', { contractType: 'sag_aftra_new_york', roleType: 'background' }),
    ).toContain('10% extra from 8 PM to 1 AM, and 20% from 1 to 6 AM.');
  });

  test('states the overtime cap of a union performer as twice scale', () => {
    expect(getRuleText('overtime', { contractType: 'sag_aftra' })).toContain('Above $2,566 a day');
  });

  test('omits a rule that the contract does not pay', () => {
    expect(getRuleText('goldenTime', { contractType: 'standard' })).toBeUndefined();
  });
});
