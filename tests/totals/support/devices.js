import { createMemoryStorage } from '../../../dev/fakes/node/storage';
import { deriveId } from '../../../src/domain/derivedId';
import { createActions } from '../../../src/store/createActions';
import { openStore } from '../../../src/store/openStore';
import { syncRecords } from '../../../src/sync/syncRecords';
import { TEST_USER_ID } from '../../support/accounts';
import { DEFAULT_CLOCK } from '../../support/buildState';
import { buildPullPage } from '../../support/createFakeApi';
import { buildProfile } from '../../support/factories';
import { RATES } from '../../support/rates';

const ACTION_INTERVAL_MS = 1000;

function buildRecordBatch(rows) {
  const batch = {};
  rows.forEach(({ collection, record }) => (batch[collection] ??= []).push(record));
  return batch;
}

/** Creates a fake of `/sync`, which stores a record if it holds that record's base version or none. */
function createFakeSyncApi(profile) {
  const rowsByKey = new Map();
  let revision = 0;

  function storeRecord(collection, record) {
    revision += 1;
    rowsByKey.set(`${collection}/${record.id}`, { collection, record, revision });
  }

  function pushRecords({ records, baseUpdatedAt }) {
    const conflictRows = [];
    for (const [collection, collectionRecords] of Object.entries(records)) {
      for (const record of collectionRecords) {
        const row = rowsByKey.get(`${collection}/${record.id}`);
        if (row && row.record.updatedAt !== baseUpdatedAt[collection][record.id]) {
          conflictRows.push(row);
        } else {
          storeRecord(collection, record);
        }
      }
    }
    return { revision, serverRecords: buildRecordBatch(conflictRows) };
  }

  function pullRecords({ since }) {
    const rows = [...rowsByKey.values()].filter((row) => row.revision > since);
    return buildPullPage({ records: buildRecordBatch(rows), cursor: revision, revision });
  }

  storeRecord('profiles', profile);
  return {
    sendRequest: async ({ data, params }) => (data ? pushRecords(data) : pullRecords(params)),
  };
}

/** Resolves with devices of one new account. Their ids and times depend only on the actions run. */
export async function createDevices(deviceCount) {
  const api = createFakeSyncApi(buildProfile({ id: TEST_USER_ID, agentCommissionPct: 10 }));
  let idCount = 0;
  let { now } = DEFAULT_CLOCK;
  const createId = () => deriveId('test', (idCount += 1));
  const getNow = () => (now += ACTION_INTERVAL_MS);

  async function createDevice() {
    const store = await openStore(createMemoryStorage(), TEST_USER_ID);
    const syncDevice = () => syncRecords({ store, api });
    await store.commit(() => ({ metadata: { rates: RATES } }));
    await syncDevice();
    return { store, actions: createActions({ store, createId, getNow }), createId, syncDevice };
  }

  return Promise.all(Array.from({ length: deviceCount }, createDevice));
}
