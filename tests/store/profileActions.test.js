import { createClientWithShoot, PAYCHECK, PAYMENT, SHOOT } from './support';

const ATLANTA_SHOOT = { ...SHOOT, lat: 34.3569, lng: -84.388 };
const ATLANTA_ZONE = { lat: 33.749, lng: -84.388, radiusMiles: 30 };

describe('updateProfile', () => {
  test('applies a new tax rate to an unpaid paycheck', async () => {
    const { actions, getPaycheck } = await createClientWithShoot();

    await actions.updateProfile({ taxRatePct: 30 });

    expect(getPaycheck().takeHomeCents).toBe(122500);
  });

  test('adds mileage to an unpaid paycheck outside a new custom zone', async () => {
    const { actions, getPaycheck } = await createClientWithShoot({ shoots: [ATLANTA_SHOOT] });

    await actions.updateProfile({ customStudioZone: ATLANTA_ZONE });

    expect(getPaycheck().payLines.at(-1)).toMatchObject({ kind: 'mileage', amountCents: 720 });
  });

  test('leaves paid work unchanged', async () => {
    const { store, actions, getPaycheck } = await createClientWithShoot({
      shoots: [ATLANTA_SHOOT],
      paycheckPayments: [PAYMENT],
    });

    await actions.updateProfile({ taxRatePct: 30, customStudioZone: ATLANTA_ZONE });

    expect(getPaycheck()).toEqual(PAYCHECK);
    expect(store.getState().shoots[SHOOT.id]).toEqual(ATLANTA_SHOOT);
  });
});
