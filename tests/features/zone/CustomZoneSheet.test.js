import { screen } from '@testing-library/react-native';

import { ATLANTA_ZONE } from './support';
import { CustomZoneSheet } from '../../../src/features/zone/CustomZoneSheet';
import { selectProfile } from '../../../src/store/selectors';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';

async function renderCustomZoneSheet(customStudioZones) {
  const { client } = await renderScreen(<CustomZoneSheet onClose={jest.fn()} />, {
    profile: { customStudioZones },
  });
  return {
    getZones: () => selectProfile(client.store.getState()).customStudioZones,
  };
}

describe('CustomZoneSheet', () => {
  test('saves the center and a radius with a decimal comma', async () => {
    const { getZones } = await renderCustomZoneSheet([]);
    await fillField('Zone center', '33.749, -84.388');
    await fillField('Radius in miles', '27,5');

    await pressButton('Save zone');

    expect(getZones()).toEqual([{ ...ATLANTA_ZONE, radiusMiles: 27.5 }]);
  });

  test('requires a center', async () => {
    await renderCustomZoneSheet([]);

    await pressButton('Save zone');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the center’s coordinates.');
  });

  test.each(['', '0', '201', 'far'])('shows a field error for the radius "%s"', async (text) => {
    await renderCustomZoneSheet([ATLANTA_ZONE]);
    await fillField('Radius in miles', text);

    await pressButton('Save zone');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a radius above 0, up to 200 miles.');
  });

  test('removes the zone after a confirmation', async () => {
    const { getZones } = await renderCustomZoneSheet([ATLANTA_ZONE]);
    await pressButton('Remove zone');

    await pressButton('Remove');

    expect(getZones()).toEqual([]);
  });
});
