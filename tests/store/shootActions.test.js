import { createClientWithShoot, PRODUCTION, SHOOT } from './support';
import {
  buildAttachment,
  buildFollowUp,
  buildPaycheck,
  buildPayment,
  buildShoot,
  buildWardrobeItem,
} from '../support/factories';

const MANHATTAN = { lat: 40.768, lng: -73.982 };

async function updateSavedShoot(savedFields, changes) {
  const { actions } = await createClientWithShoot({ shoots: [{ ...SHOOT, ...savedFields }] });
  return actions.updateShoot(SHOOT.id, changes);
}

function listPendingCollections(store) {
  return store.listPendingEntries().map((entry) => entry.collection);
}

describe('updateShoot', () => {
  const payRules = { ...SHOOT.payRules, mileageCentsPerMile: 20 };

  test('writes only the shoot', async () => {
    const paychecks = [buildPaycheck({ id: SHOOT.id })];
    const { store, actions } = await createClientWithShoot({ paychecks });

    await actions.updateShoot(SHOOT.id, { wrapTime: '17:30' });

    expect(listPendingCollections(store)).toEqual(['shoots']);
  });

  test('keeps payRules when contract, role and date are unchanged', async () => {
    const shoot = await updateSavedShoot({ payRules }, { callTime: '08:00' });

    expect(shoot.payRules.mileageCentsPerMile).toBe(20);
  });

  test('keeps payRules for a new date', async () => {
    const shoot = await updateSavedShoot({ payRules }, { date: '2027-01-13' });

    expect(shoot.payRules).toEqual(payRules);
  });

  test('copies payRules again for a new role', async () => {
    const shoot = await updateSavedShoot({ payRules }, { roleType: 'stunt' });

    expect(shoot.payRules.mileageCentsPerMile).toBe(30);
  });

  test('derives the zone fields from the coordinates', async () => {
    const shoot = await updateSavedShoot({}, { lat: 34.6837, lng: -118.3766 });

    expect(shoot).toMatchObject({ inZone: false, milesOutside: 12 });
  });

  test('takes the time zone from a new pin', async () => {
    const shoot = await updateSavedShoot({}, MANHATTAN);

    expect(shoot.timeZone).toBe('America/New_York');
  });

  test('keeps a chosen time zone when the pin moves within its zone', async () => {
    const shoot = await updateSavedShoot({ ...MANHATTAN, timeZone: 'UTC' }, { lat: 40.75 });

    expect(shoot.timeZone).toBe('UTC');
  });

  test('rejects a new wrap before call', async () => {
    await expect(updateSavedShoot({}, { wrapTime: '06:00' })).rejects.toThrow(
      'wrap_not_after_call',
    );
  });

  test.each([{ wrapTime: '06:00' }, { timeZone: 'Mars/Olympus' }])(
    'saves a rate on a day that has %o',
    async (savedFields) => {
      const shoot = await updateSavedShoot(savedFields, { rateCents: 120000 });

      expect(shoot).toMatchObject({ ...savedFields, rateCents: 120000 });
    },
  );

  test('marks a typed future wrap as planned', async () => {
    const shoot = await updateSavedShoot({ date: '2027-01-19' }, { wrapTime: '20:00' });

    expect(shoot.isWrapPlanned).toBe(true);
  });

  test('clears the check-in of a moved shoot', async () => {
    const checkInAt = '2027-01-12T14:55:00.000Z';

    const shoot = await updateSavedShoot({ checkInAt }, { date: '2027-01-13' });

    expect(shoot.checkInAt).toBeNull();
  });
});

describe('holds and cancellations', () => {
  const heldShoots = ['2027-02-16', '2027-02-17'].map((date) =>
    buildShoot({ productionId: PRODUCTION.id, date, isTentative: true }),
  );

  test.each([
    { action: 'bookHold', expected: { isTentative: false, isCanceled: false } },
    { action: 'releaseHold', expected: { isCanceled: true, cancellationPayPct: 0 } },
  ])('$action changes every day of the hold', async ({ action, expected }) => {
    const { actions, listRecords } = await createClientWithShoot({ shoots: heldShoots });

    await actions[action](heldShoots.map(({ id }) => id));

    expect(listRecords('shoots')).toMatchObject([expected, expected]);
  });

  test('restoreShoot removes the cancellation pay', async () => {
    const { actions } = await createClientWithShoot();
    await actions.cancelShoot(SHOOT.id, 50);

    const shoot = await actions.restoreShoot(SHOOT.id);

    expect(shoot).toMatchObject({ isCanceled: false, cancellationPayPct: 0 });
  });
});

describe('deleteShoot', () => {
  test('marks only the shoot', async () => {
    const shootId = SHOOT.id;
    const { store, actions } = await createClientWithShoot({
      paychecks: [buildPaycheck({ id: shootId })],
      payments: [buildPayment({ productionId: SHOOT.productionId, shootIds: [shootId] })],
      followUps: [buildFollowUp({ shootId })],
      wardrobeItems: [buildWardrobeItem({ shootId })],
      attachments: [buildAttachment({ shootId })],
    });

    await actions.deleteShoot(shootId);

    expect(listPendingCollections(store)).toEqual(['shoots']);
  });

  test('with deletesPayments deletes only a check that has no other day', async () => {
    const otherShoot = buildShoot({ productionId: PRODUCTION.id });
    const sharedPayment = buildPayment({ shootIds: [SHOOT.id, otherShoot.id] });
    const { actions, listRecords } = await createClientWithShoot({
      shoots: [SHOOT, otherShoot],
      payments: [buildPayment({ shootIds: [SHOOT.id] }), sharedPayment],
    });

    await actions.deleteShoot(SHOOT.id, { deletesPayments: true });

    expect(listRecords('payments')).toEqual([sharedPayment]);
  });
});
