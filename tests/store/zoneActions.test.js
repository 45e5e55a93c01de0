import { createClientWithShoot, PAYMENT, SHOOT } from './support';
import { selectProfile } from '../../src/store/selectors';

const ATLANTA = { name: 'Atlanta', lat: 33.749, lng: -84.388, radiusMiles: 30 };
const CHICAGO = { name: 'Chicago', lat: 41.882, lng: -87.628, radiusMiles: 30 };
// 42 miles north of Atlanta's center.
const PINNED_SHOOT = { ...SHOOT, lat: 34.3569, lng: -84.388, timeZone: 'America/New_York' };
const OUTSIDE = { inZone: false, milesOutside: 12 };
const BURBANK = { lat: 34.18, lng: -118.31 };

async function createZoneClient({ zones = [], shoot, payments = [] }) {
  const { store, actions } = await createClientWithShoot({
    shoots: [{ ...PINNED_SHOOT, ...shoot }],
    payments,
  });
  for (const zone of zones) {
    await actions.saveCustomZone(zone);
  }
  return {
    actions,
    getZones: () => selectProfile(store.getState()).customStudioZones,
    getShoot: () => store.getState().shoots[SHOOT.id],
  };
}

describe('saveCustomZone', () => {
  test('keeps the first zone and its mileage when a second is added', async () => {
    const { actions, getZones, getShoot } = await createZoneClient({ zones: [ATLANTA] });

    await actions.saveCustomZone(CHICAGO);

    expect(getZones()).toMatchObject([ATLANTA, CHICAGO]);
    expect(getShoot()).toMatchObject(OUTSIDE);
  });

  test('keeps a field that changed after the form opened', async () => {
    const { actions, getZones } = await createZoneClient({ zones: [ATLANTA] });
    const [initialZone] = getZones();
    await actions.saveCustomZone({ ...ATLANTA, name: 'Georgia' }, initialZone);

    await actions.saveCustomZone({ ...ATLANTA, radiusMiles: 35 }, initialZone);

    expect(getZones()).toEqual([{ ...initialZone, name: 'Georgia', radiusMiles: 35 }]);
  });

  test('adds a zone again that was removed after the form opened', async () => {
    const { actions, getZones } = await createZoneClient({ zones: [ATLANTA] });
    const [initialZone] = getZones();
    await actions.deleteCustomZone(initialZone.id);

    await actions.saveCustomZone({ ...ATLANTA, radiusMiles: 35 }, initialZone);

    expect(getZones()).toMatchObject([{ ...ATLANTA, radiusMiles: 35 }]);
  });
});

describe('deleteCustomZone', () => {
  test('removes the mileage of an unpaid day', async () => {
    const { actions, getZones, getShoot } = await createZoneClient({ zones: [ATLANTA, CHICAGO] });

    await actions.deleteCustomZone(getZones()[0].id);

    expect(getShoot()).toMatchObject({ inZone: null, milesOutside: null });
  });
});

describe('restorePin', () => {
  test('restores a time zone that the actor chose', async () => {
    const { actions, getShoot } = await createZoneClient({ shoot: { timeZone: 'America/Denver' } });
    const previousShoot = getShoot();
    await actions.updateShoot(SHOOT.id, BURBANK);

    await actions.restorePin(previousShoot);

    expect(getShoot()).toMatchObject({ lat: 34.3569, lng: -84.388, timeZone: 'America/Denver' });
  });

  test('restores the distance of a paid day to a removed zone', async () => {
    const { actions, getShoot } = await createZoneClient({ shoot: OUTSIDE, payments: [PAYMENT] });
    const previousShoot = getShoot();
    await actions.updateShoot(SHOOT.id, BURBANK);

    await actions.restorePin(previousShoot);

    expect(getShoot()).toMatchObject(OUTSIDE);
  });

  test('measures an unpaid day against a zone that was added after the move', async () => {
    const { actions, getShoot } = await createZoneClient({});
    const previousShoot = getShoot();
    await actions.updateShoot(SHOOT.id, BURBANK);
    await actions.saveCustomZone(ATLANTA);

    await actions.restorePin(previousShoot);

    expect(getShoot()).toMatchObject(OUTSIDE);
  });
});
