import { randomUUID } from 'node:crypto';

import * as fastCheck from 'fast-check';

import { setUpBackend } from './support/setUpBackend';
import { buildNetworkError } from './support/startDevice';
import { groupBy } from '../../src/domain/collections';
import { MS_PER_DAY } from '../../src/domain/dates';
import {
  buildContact,
  buildGoal,
  buildPaycheck,
  buildProduction,
  buildWrappedShoot,
} from '../support/factories';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270112);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 5000;
const DEVICE_COUNT = 3;
const PRODUCTION = buildProduction();
const SHOOT = buildWrappedShoot({ productionId: PRODUCTION.id });

// Few records with fixed ids, so that devices often conflict. `field` takes each write's number.
const SHARED_RECORDS = [
  { collection: 'shoots', record: SHOOT, field: 'rateCents' },
  { collection: 'paychecks', record: buildPaycheck(), field: 'grossCents' },
  { collection: 'goals', record: buildGoal(), field: 'targetCents' },
];

const { createDevice, stopDevices } = setUpBackend();

const getEntryKey = ({ collection, record }) => `${collection}/${record.id}`;

/** Runs one user action and logs the versions that it wrote. */
async function writeRecords({ device, writes }, stageChanges) {
  const entries = await device.actions.runTransaction((transaction) => {
    stageChanges(transaction);
    return transaction.getChanges().entries;
  });
  writes.push(...entries);
}

// Only `sync` waits for the network, so the other steps also happen during requests.
const STEPS = {
  create: (context) =>
    writeRecords(context, (transaction) => transaction.saveRecord('contacts', buildContact())),
  edit: (context, { collection, record, field }) =>
    writeRecords(context, (transaction) =>
      transaction.saveRecord(collection, { ...record, [field]: context.writes.length + 1 }),
    ),
  delete: (context, { collection, record }) =>
    writeRecords(context, (transaction) => transaction.deleteRecord(collection, record.id)),
  sync: ({ device }) => device.sync.syncNow(),
  goOffline: ({ device }) => device.setOnline(false),
  goOnline: ({ device }) => device.setOnline(true),
  dropRequest: ({ device }) => device.faults.push('request'),
  dropResponse: ({ device }) => device.faults.push('response'),
  restart: ({ device }) => device.restart(),
};

const scheduleArbitrary = fastCheck.record({
  clockOffsetsMs: fastCheck.array(fastCheck.constantFrom(0, -MS_PER_DAY, MS_PER_DAY), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fastCheck.array(
    fastCheck.record({
      type: fastCheck.oneof(
        fastCheck.constantFrom(...Object.keys(STEPS)),
        fastCheck.constantFrom('edit', 'delete', 'sync'),
      ),
      deviceIndex: fastCheck.nat(DEVICE_COUNT - 1),
      recordIndex: fastCheck.nat(SHARED_RECORDS.length - 1),
      // 0 produces writes with equal updatedAt.
      elapsedMs: fastCheck.constantFrom(0, 1, 60_000),
    }),
    { maxLength: 60, size: 'max' },
  ),
});

async function createFaultyDevice(user, getNow) {
  // Without live updates the devices diverge for longer, which causes more conflicts.
  const device = await createDevice({ getNow, createWebSocket: () => ({ close() {} }) });
  device.faults = [];
  device.interceptRequest = async ({ route, send }) => {
    const fault = route.endsWith('/sync') && device.faults.shift();
    const response = fault === 'request' ? null : await send();
    return fault ? Promise.reject(buildNetworkError()) : response;
  };
  // With a password, hashing would take most of a run.
  await device.auth.signInWithProvider('apple', {
    identityToken: JSON.stringify(user),
    nonce: randomUUID(),
  });
  await device.syncRecords();
  return device;
}

async function runSchedule(user, { clockOffsetsMs, steps }) {
  let now = Date.now();
  const writes = [];
  const devices = await Promise.all(
    clockOffsetsMs.map((offsetMs) => createFaultyDevice(user, () => now + offsetMs)),
  );
  await writeRecords({ device: devices[0], writes }, (transaction) =>
    transaction.saveRecord('productions', PRODUCTION),
  );
  await devices[0].syncRecords();
  for (const { type, deviceIndex, recordIndex, elapsedMs } of steps) {
    now += elapsedMs;
    await STEPS[type]({ device: devices[deviceIndex], writes }, SHARED_RECORDS[recordIndex]);
  }
  for (const device of devices) {
    device.faults = [];
    device.setOnline(true);
  }
  // The first round pushes every write and the second pulls them.
  await Promise.all(devices.map((device) => device.syncRecords()));
  await Promise.all(devices.map((device) => device.syncRecords()));
  return { devices, writes };
}

function indexEntries(device) {
  const entries = device.store.listEntries().filter((entry) => entry.collection !== 'profiles');
  return Object.fromEntries(entries.map((entry) => [getEntryKey(entry), entry]));
}

/** Tombstones are writes too, so this also fails for a record that returns without a newer edit. */
function expectNewestWrites(serverEntries, writes) {
  const writesByKey = groupBy(writes, getEntryKey);
  expect(Object.keys(serverEntries).sort()).toEqual([...writesByKey.keys()].sort());
  for (const [key, recordWrites] of writesByKey) {
    const versions = recordWrites.map(({ record }) => record);
    const newestTime = Math.max(...versions.map(({ updatedAt }) => Date.parse(updatedAt)));
    const newestVersions = versions.filter(({ updatedAt }) => Date.parse(updatedAt) === newestTime);
    expect(newestVersions).toContainEqual(serverEntries[key].record);
  }
}

async function checkSchedule(schedule) {
  const user = { sub: randomUUID(), email: `${randomUUID()}@example.com` };

  const { devices, writes } = await runSchedule(user, schedule);

  // A new device holds exactly what the server holds.
  const newDevice = await createFaultyDevice(user);
  expectNewestWrites(indexEntries(newDevice), writes);
  for (const device of devices) {
    expect(indexEntries(device)).toEqual(indexEntries(newDevice));
    for (const { collection } of SHARED_RECORDS) {
      expect(device.getState()[collection]).toEqual(newDevice.getState()[collection]);
    }
  }
}

test(
  `three devices converge on the newest write of each record in ${RUN_COUNT} schedules`,
  () =>
    fastCheck.assert(
      fastCheck.asyncProperty(scheduleArbitrary, checkSchedule).afterEach(stopDevices),
      { seed: SEED, numRuns: RUN_COUNT },
    ),
  TIMEOUT_MS,
);
