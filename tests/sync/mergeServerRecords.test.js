import { mergeServerRecords } from '../../src/sync/mergeServerRecords';
import { createTestClient } from '../support/createTestClient';
import { buildAdjustment, buildContact, buildWrappedShoot } from '../support/factories';
import { runTestAction } from '../support/transactions';

const BEFORE_EDIT = '2027-01-12T19:59:59.999Z';
const EDITED_AT = '2027-01-12T20:00:00.000Z';
const AFTER_EDIT = '2027-01-12T21:00:00.000Z';

const SMOKE = buildAdjustment({ id: 'smoke' });
const WET = buildAdjustment({ id: 'wet' });
const RAISED_SMOKE = { ...SMOKE, amountCents: 2000 };
const PIN = { lat: 34.1, lng: -118.3, inZone: true, milesOutside: 0 };
const MOVED_PIN = { lat: 34.17, lng: -119.1, inZone: false, milesOutside: 12 };
const SHOOT = buildWrappedShoot({ adjustments: [SMOKE], ...PIN });
const CONTACT = buildContact();

beforeEach(() => jest.setSystemTime(Date.parse(EDITED_AT)));

/** Resolves with the entry of a shoot that the device and the server both changed. */
async function mergeShoot({ deviceChanges, serverChanges, updatedAt }) {
  const { store, actions } = await createTestClient({ records: { shoots: [SHOOT] } });
  await actions.updateRecord('shoots', SHOOT.id, deviceChanges);
  await mergeServerRecords(store, { shoots: [{ ...SHOOT, ...serverChanges, updatedAt }] });
  return store.getEntry('shoots', SHOOT.id);
}

describe('mergeServerRecords with a pending edit', () => {
  test.each([
    { updatedAt: BEFORE_EDIT, notes: 'device', syncStatus: 'pending' },
    { updatedAt: EDITED_AT, notes: 'server', syncStatus: 'synced' },
    { updatedAt: AFTER_EDIT, notes: 'server', syncStatus: 'synced' },
  ])(
    'keeps the $notes value of one field when the server version is from $updatedAt',
    async ({ updatedAt, notes, syncStatus }) => {
      const changes = { deviceChanges: { notes: 'device' }, serverChanges: { notes: 'server' } };

      const entry = await mergeShoot({ ...changes, updatedAt });

      expect(entry).toMatchObject({ syncStatus, record: { notes } });
    },
  );

  test('bases the result on the server version, 1 ms later', async () => {
    const entry = await mergeShoot({ deviceChanges: { notes: 'Gate 4' }, updatedAt: AFTER_EDIT });

    expect(entry).toMatchObject({
      baseUpdatedAt: AFTER_EDIT,
      record: { updatedAt: '2027-01-12T21:00:00.001Z' },
    });
  });

  test.each([
    {
      result: 'takes a whole group from the newer edit',
      deviceChanges: { rateCents: 120000 },
      serverChanges: { rateCents: 2500, rateUnit: 'hourly' },
      updatedAt: BEFORE_EDIT,
      expected: { rateCents: 120000, rateUnit: 'daily' },
    },
    {
      result: 'takes no field of a group from the older edit',
      deviceChanges: { wrapTime: '01:00', wrapsNextDay: true },
      serverChanges: { wrapTime: '22:00' },
      updatedAt: AFTER_EDIT,
      expected: { wrapTime: '22:00', wrapsNextDay: false },
    },
    {
      result: "keeps the server's pin over a newer zone result",
      deviceChanges: { inZone: false, milesOutside: 3 },
      serverChanges: MOVED_PIN,
      updatedAt: BEFORE_EDIT,
      expected: MOVED_PIN,
    },
    {
      result: "keeps the device's pin over a newer zone result",
      deviceChanges: MOVED_PIN,
      serverChanges: { inZone: false, milesOutside: 3 },
      updatedAt: AFTER_EDIT,
      expected: MOVED_PIN,
    },
    {
      result: 'removes one list item and keeps an added one',
      deviceChanges: { adjustments: [] },
      serverChanges: { adjustments: [SMOKE, WET] },
      updatedAt: AFTER_EDIT,
      expected: { adjustments: [WET] },
    },
    {
      result: 'changes one list item and keeps an added one',
      deviceChanges: { adjustments: [RAISED_SMOKE] },
      serverChanges: { adjustments: [SMOKE, WET] },
      updatedAt: AFTER_EDIT,
      expected: { adjustments: [RAISED_SMOKE, WET] },
    },
    {
      result: 'does not restore a removed list item that a newer edit left alone',
      deviceChanges: { adjustments: [SMOKE, WET] },
      serverChanges: { adjustments: [] },
      updatedAt: BEFORE_EDIT,
      expected: { adjustments: [WET] },
    },
    {
      result: 'keeps a list item that was changed after its removal',
      deviceChanges: { adjustments: [] },
      serverChanges: { adjustments: [RAISED_SMOKE] },
      updatedAt: AFTER_EDIT,
      expected: { adjustments: [RAISED_SMOKE] },
    },
    {
      result: "keeps the device's whole record over a version from before its base",
      deviceChanges: { notes: 'Gate 4' },
      serverChanges: { wrapTime: null },
      updatedAt: '2026-06-01T00:00:00.000Z',
      expected: { notes: 'Gate 4', wrapTime: '19:30' },
    },
  ])('$result', async ({ expected, ...conflict }) => {
    expect((await mergeShoot(conflict)).record).toMatchObject(expected);
  });
});

describe('mergeServerRecords with a pending creation', () => {
  const deviceFields = { ...CONTACT, name: 'Device', email: 'dana@example.com' };
  const serverContact = { ...CONTACT, name: 'Server', company: 'Acme', updatedAt: BEFORE_EDIT };

  async function mergeContact(methodName, serverRecord) {
    const client = await createTestClient();
    await runTestAction(client, (transaction) => transaction[methodName]('contacts', deviceFields));
    await mergeServerRecords(client.store, { contacts: [serverRecord] });
    return client.listRecords('contacts');
  }

  test('replays the fields of saveRecord that differ from the defaults', async () => {
    expect(await mergeContact('saveRecord', serverContact)).toMatchObject([
      { name: 'Device', email: 'dana@example.com', company: 'Acme' },
    ]);
  });

  test('replays no field of createRecordIfAbsent', async () => {
    expect(await mergeContact('createRecordIfAbsent', serverContact)).toEqual([serverContact]);
  });

  test('replaces a record that was deleted before createRecordIfAbsent', async () => {
    const tombstone = { ...serverContact, deletedAt: BEFORE_EDIT };

    expect(await mergeContact('createRecordIfAbsent', tombstone)).toMatchObject([
      { name: 'Device', company: CONTACT.company },
    ]);
  });
});

describe('mergeServerRecords without edits', () => {
  test.each([
    { syncStatus: 'pending', updatedAt: BEFORE_EDIT, name: 'Device' },
    { syncStatus: 'pending', updatedAt: EDITED_AT, name: 'Server' },
    { syncStatus: 'pending', updatedAt: AFTER_EDIT, name: 'Server' },
    { syncStatus: 'synced', updatedAt: BEFORE_EDIT, name: 'Server' },
    { syncStatus: 'synced', updatedAt: EDITED_AT, name: 'Server' },
  ])(
    'keeps $name for a $syncStatus record and a server version from $updatedAt',
    async ({ syncStatus, updatedAt, name }) => {
      const { store, listRecords } = await createTestClient();
      const record = { ...CONTACT, name: 'Device', updatedAt: EDITED_AT };
      await store.commit(() => ({ entries: [{ collection: 'contacts', record, syncStatus }] }));

      await mergeServerRecords(store, { contacts: [{ ...CONTACT, name: 'Server', updatedAt }] });

      expect(listRecords('contacts')).toMatchObject([{ name }]);
    },
  );
});
