import { createOnlineClient } from './support';
import {
  selectIsPullIncomplete,
  selectPendingEntries,
  selectRejectedEntries,
} from '../../src/store/selectors';
import { mergeServerRecords } from '../../src/sync/mergeServerRecords';
import { flushPromises } from '../support/clock';
import { buildHttpError, buildPullPage } from '../support/createFakeApi';
import { createTestClient } from '../support/createTestClient';
import { buildContact, buildGoal } from '../support/factories';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-12T20:00:00Z')));

const GOAL = buildGoal();
const VALIDATION_ERROR = buildHttpError(422, {
  code: 'validation_failed',
  detail: [{ loc: ['body', 'records', 'goals', 0, 'targetCents'], msg: 'too large' }],
});

function saveContacts(actions, contactCount) {
  return actions.runTransaction((transaction) =>
    Array.from({ length: contactCount }, () => transaction.saveRecord('contacts', buildContact())),
  );
}

function listPushedBatches(routes, collection) {
  return routes['POST /sync'].mock.calls.map(([{ body }]) => body.records[collection]);
}

describe('syncRecords push', () => {
  test('sends at most 500 records a request', async () => {
    const { actions, routes } = await createOnlineClient();

    await saveContacts(actions, 501);
    await flushPromises();

    expect(listPushedBatches(routes, 'contacts').map((batch) => batch.length)).toEqual([500, 1]);
  });

  test('halves a batch that returns 413', async () => {
    const { actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockRejectedValueOnce(buildHttpError(413));

    await saveContacts(actions, 4);
    await flushPromises();

    expect(listPushedBatches(routes, 'contacts').map((batch) => batch.length)).toEqual([4, 2, 2]);
  });

  test('sends a record again that was edited while in flight', async () => {
    const { actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockImplementationOnce(async () => {
      await actions.updateRecord('goals', GOAL.id, { targetCents: 2 });
      return { revision: 2 };
    });

    await actions.saveRecord('goals', { ...GOAL, targetCents: 1 });
    await flushPromises();

    expect(listPushedBatches(routes, 'goals')).toMatchObject([
      [{ targetCents: 1 }],
      [{ targetCents: 2 }],
    ]);
  });

  test("keeps a collection's identity when its record is confirmed", async () => {
    const { store, actions } = await createOnlineClient();
    await actions.saveRecord('goals', GOAL);
    const { goals } = store.getState();

    await flushPromises();

    expect(selectPendingEntries(store.getState())).toEqual([]);
    expect(store.getState().goals).toBe(goals);
  });

  test.each([
    { response: 'a 200 with HTML', respond: () => '<html>' },
    { response: 'an empty response', respond: () => '' },
    { response: 'a 200 with other JSON', respond: () => ({ captive: true }) },
    { response: 'a 409 with HTML', respond: () => Promise.reject(buildHttpError(409, '<html>')) },
  ])('keeps a record pending after $response', async ({ respond }) => {
    const { store, actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockImplementation(respond);

    const record = await actions.saveRecord('goals', GOAL);
    await flushPromises();

    expect(selectPendingEntries(store.getState())).toMatchObject([{ record }]);
  });

  test('stores the field and message of a 422', async () => {
    const { store, actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockRejectedValue(VALIDATION_ERROR);

    const record = await actions.saveRecord('goals', GOAL);
    await flushPromises();

    expect(selectRejectedEntries(store.getState())).toMatchObject([
      { record, reasons: [{ field: 'targetCents', message: 'too large' }] },
    ]);
  });

  test('sends a rejected record again on syncNow', async () => {
    const { store, actions, sync, routes } = await createOnlineClient();
    routes['POST /sync'].mockRejectedValueOnce(VALIDATION_ERROR);
    await actions.saveRecord('goals', GOAL);
    await flushPromises();

    await sync.syncNow();

    expect(store.getState().unsyncedEntries).toEqual({});
  });
});

describe('syncRecords pull', () => {
  test('follows the cursor through every page', async () => {
    const { sync, routes } = await createOnlineClient();
    routes['GET /sync'].mockReturnValueOnce(
      buildPullPage({ cursor: 7, revision: 9, hasMore: true }),
    );

    await sync.syncNow();

    expect(routes['GET /sync'].mock.calls.map(([{ params }]) => params.since)).toEqual([1, 7]);
  });

  test('is incomplete until its last page is stored', async () => {
    const { store, sync, routes } = await createOnlineClient();
    routes['GET /sync']
      .mockReturnValueOnce(buildPullPage({ cursor: 7, revision: 9, hasMore: true }))
      .mockRejectedValueOnce(buildHttpError(503));

    await sync.syncNow();
    expect(selectIsPullIncomplete(store.getState())).toBe(true);

    await sync.syncNow();
    expect(selectIsPullIncomplete(store.getState())).toBe(false);
  });

  test("queues no record after a proxy's 410", async () => {
    const { sync, routes } = await createOnlineClient();
    routes['GET /sync'].mockRejectedValue(buildHttpError(410, '<html>'));

    await sync.syncNow();

    expect(routes['POST /sync']).not.toHaveBeenCalled();
  });

  test("keeps the cursor when a page's records cannot be stored", async () => {
    const { store, sync, routes, services } = await createOnlineClient();
    routes['GET /sync'].mockReturnValue(buildPullPage({ records: { goals: [GOAL] }, cursor: 2 }));
    jest.spyOn(services.storage, 'setMany').mockRejectedValueOnce(new Error('disk is full'));

    await sync.syncNow();

    expect(store.getState().cursor.revision).toBe(1);
  });
});

describe('mergeServerRecords', () => {
  test.each([
    { age: 'older', updatedAt: '2027-01-12T19:59:59.999Z', winner: 'device' },
    { age: 'equally old', updatedAt: '2027-01-12T20:00:00.000Z', winner: 'server' },
    { age: 'newer', updatedAt: '2027-01-12T20:00:00.001Z', winner: 'server' },
  ])(
    'keeps the $winner version of a pending record when the pulled one is $age',
    async ({ updatedAt, winner }) => {
      const { store, actions } = await createTestClient();
      const contact = await actions.saveRecord('contacts', buildContact({ name: 'device' }));

      await mergeServerRecords(store, { contacts: [{ ...contact, name: 'server', updatedAt }] });

      expect(store.getState().contacts[contact.id].name).toBe(winner);
    },
  );

  test('replaces a synced record even with an older one', async () => {
    const { store } = await createTestClient({ records: { goals: [GOAL] } });
    const olderGoal = { ...GOAL, updatedAt: '2026-01-01T00:00:00.000Z' };

    await mergeServerRecords(store, { goals: [olderGoal] });

    expect(store.getState().goals[GOAL.id]).toEqual(olderGoal);
  });
});
