import { screen } from '@testing-library/react-native';

import { renderShootDetail } from './support';
import { fillField, pressButton, toggleCheckbox } from '../../support/interactions';

const SKATES = { id: 'skates', label: 'Skates', amountCents: 1200, isBaseRateAdjustment: false };

describe('AdjustmentsSection', () => {
  test('adds a preset to the running pay clock', async () => {
    await renderShootDetail({ time: '09:00', shoot: { roleType: 'background' } });
    await pressButton('Add a bump');

    await toggleCheckbox('Smoke $14');
    await pressButton('Done');

    expect(screen.getByText('$1,014.00')).toBeOnTheScreen();
  });

  test('asks for the amount of a preset that has none', async () => {
    const { getShoot } = await renderShootDetail({ time: '09:00', shoot: { roleType: 'stunt' } });
    await pressButton('Add a bump');

    await toggleCheckbox('Stunt adjustment');
    await fillField('Amount', '300');
    await pressButton('Done');

    expect(getShoot().adjustments).toMatchObject([{ amountCents: 30000 }]);
  });

  test('opens the form directly for a role without presets', async () => {
    const { getShoot } = await renderShootDetail({ shoot: { roleType: 'principal' } });
    await pressButton('Add a bump');

    await fillField('Name', 'Skates');
    await fillField('Amount', '12');
    await pressButton('Done');

    expect(getShoot().adjustments).toMatchObject([{ label: 'Skates', amountCents: 1200 }]);
  });

  test('removes an adjustment', async () => {
    const { getShoot } = await renderShootDetail({ shoot: { adjustments: [SKATES] } });

    await pressButton(/^Skates/);
    await pressButton('Remove');

    expect(getShoot().adjustments).toEqual([]);
  });
});
