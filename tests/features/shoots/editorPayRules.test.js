import { screen } from '@testing-library/react-native';

import { renderShootRoute } from './support';
import { describePayRules } from '../../../src/features/shoots/editor/describePayRules';
import { buildShoot } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

function getRuleText(id, shootFields) {
  return describePayRules(buildShoot(shootFields).payRules).find((rule) => rule.id === id)?.text;
}

async function chooseContract(name) {
  await pressButton(/^Pay rules:/);
  await selectRadio(name);
  await pressButton('Done');
}

describe('pay rules choice', () => {
  test('summarizes the chosen contract', async () => {
    await renderShootRoute('/shoot/new');

    await chooseContract('SAG-AFTRA');

    expect(screen.getByText('1.5× after 8 h, 2× after 10 h')).toBeOnTheScreen();
  });

  test('keeps a chosen contract when the role changes', async () => {
    await renderShootRoute('/shoot/new');
    await chooseContract('SAG-AFTRA New York');

    await selectRadio('Background');

    expect(screen.getByText('Pay rules: SAG-AFTRA New York')).toBeOnTheScreen();
  });

  test('notes a rate below scale only under a union contract', async () => {
    await renderShootRoute('/shoot/new');
    await fillField('Rate', '1000');
    expect(screen.queryByText(/below union scale/)).toBeNull();

    await chooseContract('SAG-AFTRA');

    expect(screen.getByText(/below union scale, which is \$1,283 a day/)).toBeOnTheScreen();
  });
});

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
