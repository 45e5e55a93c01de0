import { setUpBackend } from './support/setUpBackend';
import { waitUntil } from '../../dev/backend/waitUntil';
import { selectIsReady, selectRejectedEntries, selectDays } from '../../src/store/selectors';
import { buildMetadataKey, buildRecordKey } from '../../src/store/storageKeys';
import { buildContact, buildGoal, buildWrappedShoot } from '../support/factories';
import { saveContacts } from '../support/transactions';

const { createUser, createSignedInDevice, createDevicePair } = setUpBackend();

function saveContact(device, overrides) {
  return device.actions.saveRecord('contacts', buildContact(overrides));
}

function listContactNames(device) {
  return Object.values(device.getState().contacts)
    .map((contact) => contact.name)
    .sort();
}

test('a paycheck saved offline survives a restart and reaches a second device', async () => {
  const [phone, tablet] = await createDevicePair();
  phone.setOnline(false);
  const { id: bookingId, date, ...fields } = buildWrappedShoot();
  const [shoot] = await phone.actions.bookDays(bookingId, {
    ...fields,
    dates: [date],
    production: { title: 'Café Niño' },
  });
  await phone.actions.savePaycheck(shoot.id, { paycheckChanges: { dueDays: 30 } });
  const expectedDays = selectDays(phone.getState());
  await phone.restart();

  phone.setOnline(true);

  await waitUntil(() => tablet.getState().paychecks[shoot.id], 'the live update');
  expect(selectDays(tablet.getState())).toEqual(expectedDays);
});

test("two users with the same record id cannot read or change each other's record", async () => {
  const [phone, otherPhone] = await Promise.all([createSignedInDevice(), createSignedInDevice()]);
  const { id } = await saveContact(phone, { name: 'First user' });
  await phone.syncRecords();

  await saveContact(otherPhone, { id, name: 'Second user' });
  await otherPhone.syncRecords();
  await phone.syncRecords();

  expect([phone, otherPhone].map(listContactNames)).toEqual([['First user'], ['Second user']]);
});

test("a device with an older offline edit adopts the server's record", async () => {
  const [phone, tablet] = await createDevicePair();
  phone.setOnline(false);
  await phone.actions.saveRecord('goals', buildGoal({ targetCents: 1 }));
  const goal = await tablet.actions.saveRecord('goals', buildGoal({ targetCents: 2 }));
  await tablet.syncRecords();

  phone.setOnline(true);
  await phone.syncRecords();

  expect(phone.getState().goals[goal.id]).toEqual(goal);
});

test('a paging reader skips no record of concurrent writers', async () => {
  const user = await createUser();
  const [reader, ...writers] = await Promise.all(
    Array.from({ length: 4 }, () => createSignedInDevice(user)),
  );
  reader.setOnline(false);
  await saveContacts(writers[0], 1500);
  await writers[0].syncRecords();

  reader.setOnline(true);
  await Promise.all(writers.map((writer) => saveContacts(writer, 600).then(writer.syncRecords)));
  await reader.syncRecords();

  expect(listContactNames(reader)).toHaveLength(3300);
});

test('one invalid record stays on the device and does not block the queue', async () => {
  const [phone, tablet] = await createDevicePair();
  phone.setOnline(false);
  // Only the server rejects a lone surrogate.
  const record = await saveContact(phone, { name: 'Invalid \ud800' });
  await saveContact(phone, { name: 'Valid' });

  phone.setOnline(true);
  await phone.syncRecords();
  await tablet.syncRecords();

  expect(listContactNames(tablet)).toEqual(['Valid']);
  expect(selectRejectedEntries(phone.getState())).toMatchObject([
    { record, reasons: [{ field: 'name' }] },
  ]);
});

test('a corrupt stored record is pulled again', async () => {
  const phone = await createSignedInDevice();
  const contact = await saveContact(phone);
  await phone.syncRecords();
  const key = buildRecordKey(phone.getState().userId, 'contacts', contact.id);
  await phone.services.storage.setMany({ [key]: '{"trunc' });

  await phone.restart();
  await phone.syncRecords();

  expect(phone.getState().contacts[contact.id]).toEqual(contact);
});

test('corrupt stored rates are fetched again', async () => {
  const phone = await createSignedInDevice();
  const key = buildMetadataKey(phone.getState().userId, 'rates');
  await phone.services.storage.setMany({ [key]: '{' });

  await phone.restart();
  await phone.syncRecords();

  expect(selectIsReady(phone.getState())).toBe(true);
});
