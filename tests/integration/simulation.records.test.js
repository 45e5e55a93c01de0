import { setUpBackend } from './support/setUpBackend';
import {
  getEntryKey,
  indexEntries,
  RUN_COUNT,
  simulateDevices,
  SIMULATION_TIMEOUT_MS,
} from './support/simulateDevices';
import { groupBy } from '../../src/domain/collections';
import {
  buildContact,
  buildGoal,
  buildPaycheck,
  buildProduction,
  buildWrappedShoot,
} from '../support/factories';

const PRODUCTION = buildProduction();
const SHOOT = buildWrappedShoot({ productionId: PRODUCTION.id });

// Few records with fixed ids, so that devices often conflict. `field` takes each write's number.
const SHARED_RECORDS = [
  { collection: 'shoots', record: SHOOT, field: 'rateCents' },
  { collection: 'paychecks', record: buildPaycheck(), field: 'grossCents' },
  { collection: 'goals', record: buildGoal(), field: 'targetCents' },
];

const backend = setUpBackend();

/** Runs one user action and logs the versions that it wrote. */
async function writeRecords({ device, writes }, stageChanges) {
  const entries = await device.actions.runTransaction((transaction) => {
    stageChanges(transaction);
    return transaction.getChanges().entries;
  });
  writes.push(...entries);
}

const EDIT_STEPS = {
  create: (context) =>
    writeRecords(context, (transaction) => transaction.saveRecord('contacts', buildContact())),
  edit: (context, { collection, record, field }) =>
    writeRecords(context, (transaction) =>
      transaction.saveRecord(collection, { ...record, [field]: context.writes.length + 1 }),
    ),
  delete: (context, { collection, record }) =>
    writeRecords(context, (transaction) => transaction.deleteRecord(collection, record.id)),
};

/** Tombstones are writes too, so this also fails for a record that returns without a newer edit. */
function expectNewestWrites({ device, writes }) {
  const serverEntries = indexEntries(
    device.store.listEntries().filter((entry) => entry.collection !== 'profiles'),
  );
  const writesByKey = groupBy(writes, getEntryKey);
  expect(Object.keys(serverEntries).sort()).toEqual([...writesByKey.keys()].sort());
  for (const [key, recordWrites] of writesByKey) {
    const versions = recordWrites.map(({ record }) => record);
    const newestTime = Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt)));
    const newestVersions = versions.filter(({ updatedAt }) => Date.parse(updatedAt) === newestTime);
    expect(newestVersions).toContainEqual(serverEntries[key].record);
  }
}

test(
  `three devices converge on the newest write of each record in ${RUN_COUNT} schedules`,
  () =>
    simulateDevices(backend, {
      seedRecords: (context) =>
        writeRecords(context, (transaction) => transaction.saveRecord('productions', PRODUCTION)),
      editSteps: EDIT_STEPS,
      stepArguments: SHARED_RECORDS,
      expectOutcome: expectNewestWrites,
    }),
  SIMULATION_TIMEOUT_MS,
);
