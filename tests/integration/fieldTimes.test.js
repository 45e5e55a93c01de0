import {
  BOOKED_SHOOT,
  CONTACT,
  createConflictDevices,
  DUPLICATE_CONTACT,
  WRAPPED_SHOOT,
} from './support/conflictDevices';
import { createSnapshot, restoreSnapshot } from './support/databaseSnapshots';
import { setUpBackend } from './support/setUpBackend';
import { syncInOrder } from './support/startDevice';
import { IMPORT_BATCHES, selectDeviceValues } from '../../src/store/selectors';
import {
  buildAdjustment,
  buildFollowUp,
  buildMealBreak,
  buildPayment,
  buildShoot,
  buildWardrobeItem,
} from '../support/factories';

const backend = setUpBackend();
const SHOOT_ID = WRAPPED_SHOOT.id;

let phone;
let tablet;
let now;

beforeEach(async () => {
  [phone, tablet] = await createConflictDevices(backend);
  now = Date.parse('2027-01-13T20:00:00Z');
});

/** Runs an action one minute after the previous one. */
function runAction(device, name, ...parameters) {
  now += 60_000;
  device.setClock(now);
  return device.actions[name](...parameters);
}

const updateShoot = (device, changes) => runAction(device, 'updateShoot', SHOOT_ID, changes);

function expectOnBoth(collection, id, expected) {
  const records = [phone, tablet].map((device) => device.getState()[collection][id] ?? null);
  expect(records).toMatchObject([expected, expected]);
}

describe.each([
  { order: 'the tablet syncs first', syncDevices: () => syncInOrder([tablet, phone, tablet]) },
  { order: 'the phone syncs first', syncDevices: () => syncInOrder([phone, tablet, phone]) },
])('when $order', ({ syncDevices }) => {
  test('the later rate wins over an earlier one that a meal followed', async () => {
    const mealBreaks = [...WRAPPED_SHOOT.mealBreaks, buildMealBreak('18:00', '18:30')];
    await updateShoot(tablet, { rateCents: 110000 });
    await updateShoot(phone, { rateCents: 130000 });
    await updateShoot(tablet, { mealBreaks });

    await syncDevices();

    expectOnBoth('shoots', SHOOT_ID, { rateCents: 130000, mealBreaks });
  });

  test('the later amount of a bump wins over an earlier one that another bump followed', async () => {
    const [smoke, wet] = ['smoke', 'wet'].map((id) => buildAdjustment({ id }));
    await updateShoot(tablet, { adjustments: [smoke] });
    await updateShoot(phone, { adjustments: [{ ...smoke, amountCents: 2000 }] });
    await updateShoot(tablet, { adjustments: [smoke, wet] });

    await syncDevices();

    expectOnBoth('shoots', SHOOT_ID, { adjustments: [{ amountCents: 2000 }, wet] });
  });

  test.each([
    { collection: 'paychecks', record: { id: SHOOT_ID, dueDays: 30 } },
    { collection: 'wardrobeItems', record: buildWardrobeItem({ shootId: SHOOT_ID }) },
    { collection: 'followUps', record: buildFollowUp({ shootId: SHOOT_ID }) },
    { collection: 'payments', record: buildPayment({ shootIds: [SHOOT_ID] }) },
  ])(
    'a deleted shoot returns with a record saved in $collection',
    async ({ collection, record }) => {
      await runAction(tablet, 'deleteShoot', SHOOT_ID);
      await runAction(phone, 'saveRecord', collection, record);

      await syncDevices();

      expectOnBoth('shoots', SHOOT_ID, { rateCents: 100000 });
      expectOnBoth(collection, record.id, { id: record.id });
    },
  );

  test('a shoot returns with an edit that was made before its deletion', async () => {
    await updateShoot(phone, { notes: 'Gate 4' });
    await runAction(tablet, 'deleteShoot', SHOOT_ID);

    await syncDevices();

    expectOnBoth('shoots', SHOOT_ID, { notes: 'Gate 4' });
  });

  test('a number survives on the contact that was merged away', async () => {
    const { id } = DUPLICATE_CONTACT;
    await runAction(phone, 'updateRecord', 'contacts', id, { phone: '310-555-0199' });
    await runAction(tablet, 'saveContactMerge', [CONTACT.id, id], { regionCode: 'US' });

    await syncDevices();

    expectOnBoth('contacts', id, { phone: '310-555-0199' });
  });

  test('a restore keeps the rate that one device synced and the note of the other', async () => {
    createSnapshot(backend);
    await updateShoot(phone, { rateCents: 50000 });
    await phone.syncRecords();
    await updateShoot(tablet, { notes: 'Gate 4' });
    restoreSnapshot(backend);

    await syncDevices();

    expectOnBoth('shoots', SHOOT_ID, { rateCents: 50000, notes: 'Gate 4' });
  });

  describe('an import that is undone and corrected', () => {
    const record = buildShoot({ productionId: BOOKED_SHOOT.productionId, notes: 'Wrong file' });
    const CORRECTIONS = { rateCents: 125000, notes: '' };

    function importShoot(device, changes) {
      const items = [{ collection: 'shoots', record: { ...record, ...changes } }];
      return runAction(
        device,
        'importBatch',
        { importId: 'import', fileName: 'days.csv' },
        { items },
      );
    }

    function undoImport(device) {
      const [batchId] = Object.keys(selectDeviceValues(device.getState(), IMPORT_BATCHES));
      return runAction(device, 'undoImportBatch', batchId);
    }

    test('wins on one device, and keeps an edit that the undo had not seen', async () => {
      await importShoot(phone);
      await syncInOrder([phone, tablet]);
      await runAction(tablet, 'updateShoot', record.id, { locationLabel: 'Lot B' });
      await undoImport(phone);
      await importShoot(phone, CORRECTIONS);

      await syncDevices();

      expectOnBoth('shoots', record.id, { ...CORRECTIONS, locationLabel: 'Lot B' });
    });

    test.each([
      { tombstone: 'has', syncTombstone: () => syncInOrder([phone, tablet]) },
      { tombstone: 'lacks', syncTombstone: () => phone.syncRecords() },
    ])('wins on another device that $tombstone the tombstone', async ({ syncTombstone }) => {
      await importShoot(phone);
      await phone.syncRecords();
      await undoImport(phone);
      await syncTombstone();
      await importShoot(tablet, CORRECTIONS);

      await syncDevices();

      expectOnBoth('shoots', record.id, CORRECTIONS);
    });

    test('wins on another device while the undo is unsent', async () => {
      await importShoot(phone);
      await undoImport(phone);
      await importShoot(tablet, CORRECTIONS);

      await syncDevices();

      expectOnBoth('shoots', record.id, CORRECTIONS);
    });
  });
});

test('a deletion that had seen every edit holds after a restore', async () => {
  await updateShoot(phone, { notes: 'Gate 4' });
  await syncInOrder([phone, tablet]);
  createSnapshot(backend);
  await runAction(tablet, 'deleteShoot', SHOOT_ID);
  await tablet.syncRecords();
  restoreSnapshot(backend);

  await syncInOrder([phone, tablet, phone]);

  expectOnBoth('shoots', SHOOT_ID, null);
});
