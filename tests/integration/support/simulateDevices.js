import { randomUUID } from 'node:crypto';

import * as fastCheck from 'fast-check';

import { buildNetworkError } from './startDevice';
import { MS_PER_DAY } from '../../../src/domain/dates';
import { COLLECTIONS } from '../../../src/store/collections';

export const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 25);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270112);
export const SIMULATION_TIMEOUT_MS = 60_000 + RUN_COUNT * 5000;
const DEVICE_COUNT = 3;
const MAX_SYNC_ROUND_COUNT = 6;

// Only `sync` waits for the network, so the other steps also happen during requests.
const DEVICE_STEPS = {
  sync: ({ device }) => device.sync.syncNow(),
  goOffline: ({ device }) => device.setOnline(false),
  goOnline: ({ device }) => device.setOnline(true),
  dropRequest: ({ device }) => device.faults.push('request'),
  dropResponse: ({ device }) => device.faults.push('response'),
  restart: ({ device }) => device.restart(),
};

export const getEntryKey = ({ collection, record }) => `${collection}/${record.id}`;

export function indexEntries(entries) {
  return Object.fromEntries(entries.map((entry) => [getEntryKey(entry), entry]));
}

function buildScheduleArbitrary({ editSteps, stepArguments }) {
  return fastCheck.record({
    clockOffsetsMs: fastCheck.array(fastCheck.constantFrom(0, -MS_PER_DAY, MS_PER_DAY), {
      minLength: DEVICE_COUNT,
      maxLength: DEVICE_COUNT,
    }),
    steps: fastCheck.array(
      fastCheck.record({
        type: fastCheck.oneof(
          fastCheck.constantFrom(...Object.keys(editSteps), ...Object.keys(DEVICE_STEPS)),
          fastCheck.constantFrom(...Object.keys(editSteps), 'sync'),
        ),
        deviceIndex: fastCheck.nat(DEVICE_COUNT - 1),
        argumentIndex: fastCheck.nat(stepArguments.length - 1),
        // 0 produces writes with equal updatedAt.
        elapsedMs: fastCheck.constantFrom(0, 1, 60_000),
      }),
      { maxLength: 60, size: 'max' },
    ),
  });
}

async function createFaultyDevice(backend, user, getNow) {
  // Without live updates the devices diverge for longer, which causes more conflicts.
  const device = await backend.createDevice({ getNow, createWebSocket: () => ({ close() {} }) });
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

/** A pull can end with a repair, which another round must push. */
async function syncUntilStable(devices) {
  const getRevisions = () => devices.map((device) => device.getState().cursor.revision).join();
  for (const device of devices) {
    device.faults = [];
    device.setOnline(true);
  }
  for (let roundIndex = 0; roundIndex < MAX_SYNC_ROUND_COUNT; roundIndex += 1) {
    const previousRevisions = getRevisions();
    await Promise.all(devices.map((device) => device.syncRecords()));
    if (getRevisions() === previousRevisions) {
      return;
    }
  }
  throw new Error(`The revision still changes after ${MAX_SYNC_ROUND_COUNT} sync rounds`);
}

function expectSameRecords(device, expectedDevice) {
  expect(indexEntries(device.store.listEntries())).toEqual(
    indexEntries(expectedDevice.store.listEntries()),
  );
  for (const key of [...COLLECTIONS, 'shootRows']) {
    expect(device.getState()[key]).toEqual(expectedDevice.getState()[key]);
  }
}

async function checkSchedule(backend, scenario, { clockOffsetsMs, steps }) {
  const user = { sub: randomUUID(), email: `${randomUUID()}@example.com` };
  const stepFunctions = { ...DEVICE_STEPS, ...scenario.editSteps };
  const writes = [];
  let now = Date.now();
  const devices = await Promise.all(
    clockOffsetsMs.map((offsetMs) => createFaultyDevice(backend, user, () => now + offsetMs)),
  );
  await scenario.seedRecords({ device: devices[0], writes });
  await syncUntilStable(devices);

  for (const { type, deviceIndex, argumentIndex, elapsedMs } of steps) {
    now += elapsedMs;
    const context = { device: devices[deviceIndex], writes };
    await stepFunctions[type](context, scenario.stepArguments[argumentIndex]);
  }
  await syncUntilStable(devices);

  // A new device holds exactly what the server holds.
  const newDevice = await createFaultyDevice(backend, user);
  devices.forEach((device) => expectSameRecords(device, newDevice));
  scenario.expectOutcome({ device: newDevice, writes });
}

/**
 * Runs random schedules of edits and faults on three devices, and expects each device to end with
 * the server's records. The scenario's functions receive `{ device, writes }`, where `writes` is a
 * log for their own use.
 * @param {object} scenario
 * @param {Function} scenario.seedRecords Saves the records that every device starts with.
 * @param {Record<string, Function>} scenario.editSteps Each also receives one of `stepArguments`.
 * @param {Function} scenario.expectOutcome Asserts on the records that the devices converged on.
 */
export function simulateDevices(backend, scenario) {
  const property = fastCheck.asyncProperty(buildScheduleArbitrary(scenario), (schedule) =>
    checkSchedule(backend, scenario, schedule),
  );
  return fastCheck.assert(property.afterEach(backend.stopDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
}
