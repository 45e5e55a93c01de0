import { createClientWithShoot, PAYMENT, SHOOT } from './support';

// 42 miles north of the zone's center.
const ATLANTA_SHOOT = { ...SHOOT, lat: 34.3569, lng: -84.388 };
const ATLANTA_ZONE = { id: 'atlanta', name: 'Atlanta', lat: 33.749, lng: -84.388, radiusMiles: 30 };

describe('updateProfile', () => {
  test('writes only the profile for a new tax rate', async () => {
    const { store, actions } = await createClientWithShoot();

    await actions.updateProfile({ taxRatePct: 30 });

    expect(store.listPendingEntries()).toMatchObject([{ collection: 'profiles' }]);
  });

  test('measures an unpaid day against a new custom zone', async () => {
    const { actions, listRecords } = await createClientWithShoot({ shoots: [ATLANTA_SHOOT] });

    await actions.updateProfile({ customStudioZones: [ATLANTA_ZONE] });

    expect(listRecords('shoots')).toMatchObject([{ inZone: false, milesOutside: 12 }]);
  });

  test('leaves a paid day unchanged', async () => {
    const { actions, listRecords } = await createClientWithShoot({
      shoots: [ATLANTA_SHOOT],
      payments: [PAYMENT],
    });

    await actions.updateProfile({ customStudioZones: [ATLANTA_ZONE] });

    expect(listRecords('shoots')).toEqual([ATLANTA_SHOOT]);
  });
});
