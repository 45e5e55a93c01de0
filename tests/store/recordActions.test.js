import { selectDeviceValues } from '../../src/store/selectors';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { buildContact, buildGoal } from '../support/factories';

const contact = buildContact();
const createClientWithContact = () => createTestClient({ records: { contacts: [contact] } });

describe('saveRecord', () => {
  test('gives a new record an id and queues it', async () => {
    const { store, actions } = await createTestClient();

    const record = await actions.saveRecord('contacts', buildContact({ id: undefined }));

    expect(store.getState().contacts).toEqual({ [record.id]: record });
    expect(store.listPendingEntries()).toMatchObject([{ record }]);
  });

  test('treats an undefined field as omitted', async () => {
    const { actions } = await createTestClient();

    const record = await actions.saveRecord('contacts', buildContact({ phone: undefined }));

    expect(record.phone).toBeNull();
  });

  test('writes nothing for an unchanged record', async () => {
    const { actions, services } = await createClientWithContact();
    const setMany = jest.spyOn(services.storage, 'setMany');

    await actions.saveRecord('contacts', { ...contact });

    expect(setMany).not.toHaveBeenCalled();
  });

  test('rejects a record that fails its schema', async () => {
    const { store, actions } = await createTestClient();

    const save = actions.saveRecord('goals', buildGoal({ targetCents: 12.5 }));

    await expect(save).rejects.toThrow('targetCents');
    expect(store.getState().goals).toEqual({});
  });
});

describe('updateRecord', () => {
  test('rejects and keeps the state when the device store is full', async () => {
    const { store, actions, services } = await createClientWithContact();
    jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

    const update = actions.updateRecord('contacts', contact.id, { name: 'Sam' });

    await expect(update).rejects.toThrow('disk is full');
    expect(store.getState().contacts[contact.id]).toEqual(contact);
  });

  test('keeps both of two concurrent changes', async () => {
    const { store, actions } = await createClientWithContact();

    await Promise.all([
      actions.updateRecord('contacts', contact.id, { name: 'Sam' }),
      actions.updateRecord('contacts', contact.id, { company: 'Acme' }),
    ]);

    expect(store.getState().contacts[contact.id]).toMatchObject({ name: 'Sam', company: 'Acme' });
  });

  test('sets updatedAt 1 ms after a version from the future', async () => {
    const goal = buildGoal({ updatedAt: '2099-01-01T00:00:00.000Z' });
    const { actions } = await createTestClient({ records: { goals: [goal] } });

    const record = await actions.updateRecord('goals', goal.id, { targetCents: 1 });

    expect(record.updatedAt).toBe('2099-01-01T00:00:00.001Z');
  });

  test('rejects for a deleted record', async () => {
    const { actions } = await createClientWithContact();
    await actions.deleteRecord('contacts', contact.id);

    await expect(actions.updateRecord('contacts', contact.id, {})).rejects.toThrow(contact.id);
  });
});

test('deleteRecord hides the record and queues its tombstone', async () => {
  const { store, actions } = await createClientWithContact();

  await actions.deleteRecord('contacts', contact.id);

  expect(store.getState().contacts).toEqual({});
  expect(store.listPendingEntries()).toMatchObject([
    { record: { id: contact.id, deletedAt: expect.any(String) } },
  ]);
});

describe('setDeviceValue', () => {
  test('stores a value that survives a restart and is not queued', async () => {
    const { actions, services } = await createTestClient();

    await actions.setDeviceValue('calendarEventIds', 'shoot-1', 'event/1');

    const state = (await startTestClient(services)).store.getState();
    expect(selectDeviceValues(state, 'calendarEventIds')).toEqual({ 'shoot-1': 'event/1' });
    expect(state.pendingCount).toBe(0);
  });

  test('deletes the value for null', async () => {
    const { actions, services } = await createTestClient();
    await actions.setDeviceValue('calendarEventIds', 'shoot-1', 'event-1');

    await actions.setDeviceValue('calendarEventIds', 'shoot-1', null);

    const state = (await startTestClient(services)).store.getState();
    expect(selectDeviceValues(state, 'calendarEventIds')).toEqual({});
  });
});
