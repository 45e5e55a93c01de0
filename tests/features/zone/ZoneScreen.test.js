import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ATLANTA_ZONE, BURBANK, OXNARD, SENOIA } from './support';
import { LAPSED_ACCOUNT } from '../../support/accounts';
import { buildPaycheck, buildProduction, buildShoot, createTestId } from '../../support/factories';
import { fillField, pressButton, selectRadio } from '../../support/interactions';
import { renderApp } from '../../support/renderApp';

const MAP_SIZE = { width: 408, height: 600 };
// The fitted 30-mile circle is 360 points wide, so this point is 10 miles north of it.
const TEN_MILES_OUTSIDE = { x: MAP_SIZE.width / 2, y: MAP_SIZE.height / 2 - 240 };

/** Opens the zone map of a shoot with `shootFields`. `options` are those of `renderApp`. */
async function renderZoneScreen(shootFields, { records, ...options } = {}) {
  const production = buildProduction();
  const shoot = buildShoot({ productionId: production.id, ...shootFields });
  const app = await renderApp(`/shoot/${shoot.id}/zone`, {
    records: { productions: [production], shoots: [shoot], ...records },
    ...options,
  });
  const mapArea = screen.getByTestId('map-area', { includeHiddenElements: true });
  fireEvent(mapArea, 'layout', { nativeEvent: { layout: MAP_SIZE } });
  return {
    ...app,
    getShoot: () => app.client.store.getState().shoots[shoot.id],
  };
}

function tapMap(point) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('map-tap'), [{ ...point, state: State.ACTIVE }]),
  );
}

describe('ZoneScreen', () => {
  test('shows the distance and the mileage of a shoot outside the zone', async () => {
    await renderZoneScreen(OXNARD);

    expect(screen.getByText('Outside')).toBeOnTheScreen();
    expect(screen.getByText('12.0 mi')).toBeOnTheScreen();
    expect(screen.getByText('$7.20')).toBeOnTheScreen();
  });

  test('shows no mileage for a shoot inside the zone', async () => {
    await renderZoneScreen(BURBANK);

    expect(screen.getByText('Inside')).toBeOnTheScreen();
    expect(screen.queryByText('Mileage added to your pay')).not.toBeOnTheScreen();
  });

  test('does not claim mileage that the actor overrode', async () => {
    const id = createTestId();
    const records = {
      paychecks: [buildPaycheck({ id, lineOverrides: [{ id: 'mileage', amountCents: 0 }] })],
    };

    await renderZoneScreen({ id, ...OXNARD }, { records });

    expect(screen.getByText('Mileage for this distance')).toBeOnTheScreen();
  });

  test('credits the map data', async () => {
    await renderZoneScreen(BURBANK);

    expect(screen.getByText(/US Census Bureau · GeoNames/)).toBeOnTheScreen();
  });

  test('opens on the 8-mile New York zone for that contract without coordinates', async () => {
    await renderZoneScreen({ contractType: 'sag_aftra_new_york' });

    expect(screen.getByText('New York · 8 miles')).toBeOnTheScreen();
  });

  test('switches the zone while the shoot has no coordinates', async () => {
    await renderZoneScreen();

    await selectRadio('San Francisco');

    expect(screen.getByText('San Francisco · 30 miles')).toBeOnTheScreen();
  });

  test('previews a tapped pin without saving it', async () => {
    const { getShoot } = await renderZoneScreen(BURBANK);

    await tapMap(TEN_MILES_OUTSIDE);

    expect(screen.getByText('10.0 mi')).toBeOnTheScreen();
    expect(getShoot()).toMatchObject(BURBANK);
  });

  test('saves a tapped pin', async () => {
    const { getShoot } = await renderZoneScreen();
    await tapMap(TEN_MILES_OUTSIDE);

    await pressButton('Save pin');

    expect(getShoot()).toMatchObject({ inZone: false, milesOutside: 10 });
  });

  test('restores a shoot that is deleted while its pin is moved, with the new pin', async () => {
    const { client, getShoot } = await renderZoneScreen();
    await tapMap(TEN_MILES_OUTSIDE);
    await act(() => client.actions.deleteShoot(getShoot().id));

    await pressButton('Save pin');

    expect(getShoot()).toMatchObject({ inZone: false, milesOutside: 10 });
  });

  test('restores the saved pin on Cancel', async () => {
    await renderZoneScreen(BURBANK);
    await tapMap(TEN_MILES_OUTSIDE);

    await pressButton('Cancel');

    expect(screen.getByText('Inside')).toBeOnTheScreen();
  });

  test('asks before leaving with an unsaved pin', async () => {
    await renderZoneScreen(BURBANK);
    await tapMap(TEN_MILES_OUTSIDE);

    await pressButton('Back');

    expect(screen.getByRole('heading', { name: 'Discard changes?' })).toBeOnTheScreen();
  });

  test('counts typed coordinates 30.04 miles from the center as inside, without mileage', async () => {
    await renderZoneScreen();
    await pressButton('Type it in');
    await fillField('Coordinates', '34.51057, -118.3766');

    await pressButton('Save');

    expect(screen.getByText('Inside')).toBeOnTheScreen();
    expect(screen.queryByText(/^Mileage (added|for)/)).not.toBeOnTheScreen();
  });

  test('saves the coordinates of the device', async () => {
    const { getShoot } = await renderZoneScreen();

    await pressButton('I’m here now');

    expect(getShoot()).toMatchObject({ lat: 34.17, lng: -119.11 });
  });

  test('restores the pin and its distance on Undo after I’m here now', async () => {
    const { getShoot } = await renderZoneScreen(BURBANK);
    await pressButton('I’m here now');

    await pressButton('Undo');

    expect(getShoot()).toMatchObject(BURBANK);
  });

  test('undoes two moves one at a time', async () => {
    const { getShoot } = await renderZoneScreen();
    await tapMap(TEN_MILES_OUTSIDE);
    await pressButton('Save pin');
    await pressButton('I’m here now');

    await pressButton('Undo');
    expect(getShoot().milesOutside).toBe(10);
    await pressButton('Undo');
    expect(getShoot().lat).toBeNull();
  });

  test('offers no Undo once the pin was moved elsewhere', async () => {
    const { client, getShoot } = await renderZoneScreen(BURBANK);
    await pressButton('I’m here now');

    await act(() => client.actions.updateShoot(getShoot().id, { lat: 34, lng: -118 }));

    expect(screen.queryByRole('button', { name: 'Undo' })).not.toBeOnTheScreen();
  });

  test('shows no amount outside the zone under a contract without mileage', async () => {
    await renderZoneScreen({ ...OXNARD, contractType: 'non_union' });

    expect(screen.getByText('No mileage under these rules')).toBeOnTheScreen();
    expect(screen.queryByText(/\$/)).not.toBeOnTheScreen();
  });

  test('promises no mileage for a pin under a contract without mileage', async () => {
    await renderZoneScreen({ contractType: 'non_union' });

    expect(screen.getByText(/pay rules include no mileage/)).toBeOnTheScreen();
  });

  test('explains a stored distance to a zone that was removed', async () => {
    await renderZoneScreen({ ...SENOIA, inZone: false, milesOutside: 2.3 });

    expect(screen.getByText(/before your zones changed.*none nearby/)).toBeOnTheScreen();
  });

  test('adds the mileage of a newer zone on Update this day', async () => {
    await renderZoneScreen(SENOIA, { profile: { customStudioZones: [ATLANTA_ZONE] } });

    await pressButton('Update this day');

    expect(screen.getByText('Mileage added to your pay')).toBeOnTheScreen();
    expect(screen.queryByText(/before your zones changed/)).not.toBeOnTheScreen();
  });

  test('links to Settings when the location permission is denied', async () => {
    const { device } = await renderZoneScreen();
    device.setPermission('location', 'denied');

    await pressButton('I’m here now');

    expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('offers a custom zone instead of mileage far from every zone', async () => {
    await renderZoneScreen(SENOIA);

    expect(screen.getByRole('button', { name: 'Set a custom zone' })).toBeOnTheScreen();
    expect(screen.queryByText('Mileage added to your pay')).not.toBeOnTheScreen();
  });

  test('shows the distance to a custom zone that the stored shoot predates', async () => {
    await renderZoneScreen(SENOIA, { profile: { customStudioZones: [ATLANTA_ZONE] } });

    expect(screen.getByText('2.3 mi')).toBeOnTheScreen();
    expect(screen.getByText('Mileage for this distance')).toBeOnTheScreen();
  });

  test('opens on the custom zone without coordinates', async () => {
    await renderZoneScreen({}, { profile: { customStudioZones: [ATLANTA_ZONE] } });

    expect(screen.getByText('Atlanta · 30 miles')).toBeOnTheScreen();
  });

  test('opens the plan sheet without Pro', async () => {
    const { getPathname } = await renderZoneScreen(OXNARD, { account: LAPSED_ACCOUNT });

    expect(getPathname()).toBe('/plans');
  });

  test('locks the map and keeps the mileage without Pro', async () => {
    await renderZoneScreen(OXNARD, { account: LAPSED_ACCOUNT });

    await pressButton('Close');

    expect(screen.queryByRole('img', { name: 'Map of the studio zone' })).not.toBeOnTheScreen();
    expect(screen.getByText('$7.20')).toBeOnTheScreen();
  });
});
