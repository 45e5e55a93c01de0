import { createOnlineClient } from './support';
import { selectIsPullIncomplete, selectRejectedEntries } from '../../src/store/selectors';
import { flushPromises } from '../support/clock';
import { buildHttpError, buildPullPage } from '../support/createFakeApi';
import { buildGoal } from '../support/factories';
import { saveContacts } from '../support/transactions';

beforeEach(() => jest.setSystemTime(Date.parse('2027-01-12T20:00:00Z')));

const GOAL = buildGoal();
const VALIDATION_ERROR = buildHttpError(422, {
  code: 'validation_failed',
  detail: [
    {
      loc: ['body', 'records', 'goals', 0, 'targetCents'],
      msg: 'too large',
      type: 'less_than_equal',
    },
  ],
});

function listPushedBatches(routes, collection) {
  return routes['POST /sync'].mock.calls.map(([{ body }]) => body.records[collection]);
}

describe('syncRecords push', () => {
  test('sends at most 500 records a request', async () => {
    const { store, routes } = await createOnlineClient();

    await saveContacts({ store }, 501);
    await flushPromises();

    expect(listPushedBatches(routes, 'contacts').map((batch) => batch.length)).toEqual([500, 1]);
  });

  test('bounds a request by its UTF-8 bytes', async () => {
    const { store, routes } = await createOnlineClient();

    await saveContacts({ store }, 100, { notes: '撮'.repeat(2000) });
    await flushPromises();

    const batches = listPushedBatches(routes, 'contacts');
    const byteCounts = batches.map((batch) => Buffer.byteLength(JSON.stringify(batch)));
    expect(batches.flat()).toHaveLength(100);
    expect(Math.max(...byteCounts)).toBeLessThan(200_000);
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

    expect(store.listPendingEntries()).toEqual([]);
    expect(store.getState().goals).toBe(goals);
  });

  test.each([
    { response: 'a 200 with HTML', respond: () => '<html>' },
    { response: 'an empty response', respond: () => '' },
    { response: 'a 200 with other JSON', respond: () => ({ captive: true }) },
    {
      response: 'a conflict with an invalid record',
      respond: () => ({ revision: 1, serverRecords: { goals: [{ id: GOAL.id }] } }),
    },
    { response: 'a 409 with HTML', respond: () => Promise.reject(buildHttpError(409, '<html>')) },
  ])('keeps a record pending after $response', async ({ respond }) => {
    const { store, actions, routes } = await createOnlineClient();
    routes['POST /sync'].mockImplementation(respond);

    const record = await actions.saveRecord('goals', GOAL);
    await flushPromises();

    expect(store.listPendingEntries()).toMatchObject([{ record }]);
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

    expect(store.getState().rejectedEntries).toEqual({});
    expect(store.getEntry('goals', GOAL.id).syncStatus).toBe('synced');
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

  test.each([
    { response: 'foreign JSON', body: { captive: true } },
    {
      response: 'an incomplete record',
      body: buildPullPage({ records: { goals: [{ id: GOAL.id }] }, cursor: 2 }),
    },
  ])('stores nothing from $response', async ({ body }) => {
    const { store, sync, routes } = await createOnlineClient();
    routes['GET /sync'].mockReturnValue(body);

    await sync.syncNow();

    expect(store.getState()).toMatchObject({
      cursor: { revision: 1 },
      syncError: { code: 'network' },
    });
    expect(store.getEntry('goals', GOAL.id)).toBeUndefined();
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
