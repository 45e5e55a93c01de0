import { screen } from '@testing-library/react-native';

import { CustomZonesRow } from '../../../src/features/profile/CustomZonesRow';
import { selectProfile } from '../../../src/store/selectors';
import { fillField, pressButton } from '../../support/interactions';
import { renderScreen } from '../../support/renderApp';
import { ATLANTA_ZONE } from '../zone/support';

const CHICAGO_FIELDS = { name: 'Chicago', lat: 41.882, lng: -87.628, radiusMiles: 30 };
const CHICAGO_ZONE = { id: 'chicago', ...CHICAGO_FIELDS };

async function openZones(customStudioZones) {
  const { client } = await renderScreen(<CustomZonesRow />, { profile: { customStudioZones } });
  await pressButton(/^Custom studio zones/);
  return { getZones: () => selectProfile(client.store.getState()).customStudioZones };
}

async function addChicagoZone(name) {
  await pressButton('Add a zone');
  await fillField('Zone name', name);
  await fillField('Zone center', '41.882, -87.628');
  await pressButton('Save zone');
}

describe('CustomZonesRow', () => {
  test('saves a first zone from its center and a radius with a decimal comma', async () => {
    const { getZones } = await openZones([]);
    await fillField('Zone center', '33.749, -84.388');
    await fillField('Radius in miles', '27,5');

    await pressButton('Save zone');

    expect(getZones()).toMatchObject([
      { name: 'Your zone', lat: 33.749, lng: -84.388, radiusMiles: 27.5 },
    ]);
  });

  test('adds a second zone beside the first', async () => {
    const { getZones } = await openZones([ATLANTA_ZONE]);

    await addChicagoZone(' Chicago ');

    expect(getZones()).toMatchObject([ATLANTA_ZONE, CHICAGO_FIELDS]);
  });

  test('numbers a second zone without a name', async () => {
    const { getZones } = await openZones([{ ...ATLANTA_ZONE, name: 'Your zone' }]);

    await addChicagoZone('');

    expect(getZones()[1].name).toBe('Your zone 2');
  });

  test('shows a field error for the name of another zone', async () => {
    await openZones([ATLANTA_ZONE]);

    await addChicagoZone('atlanta');

    expect(screen.getByRole('alert')).toHaveTextContent('You already have a zone with this name.');
  });

  test('requires a center', async () => {
    await openZones([]);

    await pressButton('Save zone');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter the center’s coordinates.');
  });

  test.each(['', '0', '201', 'far'])('shows a field error for the radius "%s"', async (text) => {
    await openZones([ATLANTA_ZONE]);
    await pressButton(/^Atlanta/);
    await fillField('Radius in miles', text);

    await pressButton('Save zone');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a radius above 0, up to 200 miles.');
  });

  test('removes only the chosen zone after a confirmation', async () => {
    const { getZones } = await openZones([ATLANTA_ZONE, CHICAGO_ZONE]);
    await pressButton(/^Atlanta/);
    await pressButton('Remove zone');

    await pressButton('Remove');

    expect(getZones()).toEqual([CHICAGO_ZONE]);
  });

  test('states the limit in place of a form for zone 21', async () => {
    await openZones(
      Array.from({ length: 20 }, (_zone, index) => ({ ...ATLANTA_ZONE, id: `zone-${index}` })),
    );

    await pressButton('Add a zone');

    expect(screen.getByText(/up to 20 zones/)).toBeOnTheScreen();
  });
});
