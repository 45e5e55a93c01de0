import { screen } from '@testing-library/react-native';

import { renderShootRoute } from './support';
import { fillField, pressButton, selectRadio } from '../../support/interactions';

async function chooseContract(name) {
  await pressButton(/^Pay rules:/);
  await selectRadio(name);
  await pressButton('Done');
}

describe('ShootEditor pay rules', () => {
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
    expect(screen.queryByText(/below union scale/)).not.toBeOnTheScreen();

    await chooseContract('SAG-AFTRA');

    expect(screen.getByText(/below union scale, which is \$1,283 a day/)).toBeOnTheScreen();
  });
});
