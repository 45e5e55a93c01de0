// The storage fake rejects a call with more than 999 keys, as Android 7 to 11 do.
import { mergeProductions } from '../../src/store/actions/productionActions';
import { selectImports } from '../../src/store/selectors';
import { listUserKeys } from '../../src/store/storageKeys';
import { TEST_USER_ID } from '../support/accounts';
import { buildHttpError, buildPullPage, SYNC_EPOCH } from '../support/createFakeApi';
import { createTestClient, startTestClient } from '../support/createTestClient';
import { buildContact, buildProduction, buildShoot } from '../support/factories';
import { RATES } from '../support/rates';
import { runTestAction } from '../support/transactions';

const RECORD_COUNT = 1200;
const RESTORED_EPOCH = 'e90c0000-0000-4000-8000-000000000002';

const buildMany = (buildRecord) => Array.from({ length: RECORD_COUNT }, () => buildRecord());

describe('an account with more than 999 records', () => {
  test('stores one pulled page with its cursor', async () => {
    const page = buildPullPage({ records: { contacts: buildMany(buildContact) }, cursor: 1201 });
    const { sync, services } = await createTestClient({
      routes: { 'GET /sync': () => page, 'GET /rates': () => RATES },
    });

    await sync.syncNow();

    const { store, listRecords } = await startTestClient(services);
    expect(listRecords('contacts')).toHaveLength(RECORD_COUNT);
    expect(store.getState().cursor.revision).toBe(1201);
  });

  test('sends every record again after a server restore', async () => {
    const pushedIds = new Set();
    const { sync, store } = await createTestClient({
      records: { contacts: buildMany(buildContact) },
      routes: {
        'GET /rates': () => RATES,
        'GET /sync': ({ params }) =>
          params.syncEpoch === SYNC_EPOCH
            ? Promise.reject(buildHttpError(410, { code: 'sync_epoch_changed', detail: '' }))
            : buildPullPage({ syncEpoch: RESTORED_EPOCH }),
        'POST /sync': ({ body }) => {
          body.records.contacts?.forEach(({ id }) => pushedIds.add(id));
          return { revision: 1 };
        },
      },
    });

    await sync.syncNow();

    expect(pushedIds.size).toBe(RECORD_COUNT);
    expect(store.getState().cursor.syncEpoch).toBe(RESTORED_EPOCH);
  });

  test('moves every shoot in a production merge', async () => {
    const productions = [buildProduction({ title: 'Pilot' }), buildProduction({ title: 'Harbor' })];
    const shoots = buildMany(() => buildShoot({ productionId: productions[0].id }));
    const client = await createTestClient({ records: { productions, shoots } });

    await runTestAction(client, mergeProductions, productions[0].id, productions[1].id);

    const { listRecords } = await startTestClient(client.services);
    expect(listRecords('shoots').map(({ productionId }) => productionId)).toEqual(
      buildMany(() => productions[1].id),
    );
  });

  test('undoes an import batch during which the storage filled up', async () => {
    const { actions, services } = await createTestClient();
    const items = buildMany(() => ({ collection: 'contacts', record: buildContact() }));
    const { setMany } = services.storage;
    jest
      .spyOn(services.storage, 'setMany')
      .mockImplementationOnce(setMany)
      .mockRejectedValueOnce(new Error('SQLITE_FULL'));
    await actions.importBatch({ importId: 'import-1', fileName: 'export.json' }, { items });
    const client = await startTestClient(services);
    expect(client.listRecords('contacts')).toHaveLength(RECORD_COUNT);

    await client.actions.undoImportBatch(selectImports(client.store.getState())[0].batchIds[0]);

    expect((await startTestClient(services)).listRecords('contacts')).toEqual([]);
  });

  test('removes every record at sign-out', async () => {
    const records = { contacts: buildMany(buildContact) };
    const { auth, services } = await createTestClient({ records });

    await auth.signOut();

    expect(await listUserKeys(services.storage, TEST_USER_ID)).toEqual([]);
  });
});
