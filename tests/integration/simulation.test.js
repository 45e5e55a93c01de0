import * as fastCheck from 'fast-check';

import { createWriteLog } from './support/createWriteLog';
import { createSnapshot, restoreSnapshot } from './support/databaseSnapshots';
import { setUpBackend } from './support/setUpBackend';
import { DAY_RATE_MULTIPLES, SIMULATED_FIELDS } from './support/simulatedFields';
import { buildNetworkError, syncInOrder } from './support/startDevice';
import { sumBy } from '../../src/domain/collections';
import { MS_PER_DAY } from '../../src/domain/dates';
import { getDayPay } from '../../src/domain/pay/dayPay';
import { RECORD_DEFAULTS } from '../../src/domain/recordDefaults';
import { selectDay } from '../../src/store/selectors';
import {
  buildContact,
  buildProduction,
  buildWrappedShoot,
  createTestId,
} from '../support/factories';

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 30);
const SEED = Number(process.env.SIMULATION_SEED ?? 20270112);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 5000;
const DEVICE_COUNT = 3;
const COLLECTIONS = ['shoots', 'paychecks', 'contacts'];
const PRODUCTION = buildProduction();

const backend = setUpBackend();

// A schedule's shoot, paycheck and contact share `id`. The first edit of the paycheck creates it.
function readRecord(device, collection, id) {
  return device.store.getEntry(collection, id)?.record ?? RECORD_DEFAULTS[collection];
}

/** Logs a write that the device has just made to the shoot. */
function logShootWrite({ device, id, writeLog }, fields) {
  writeLog.addWrite(device, { ...fields, editedAt: readRecord(device, 'shoots', id).updatedAt });
}

async function editField(context, { fieldIndex, valueIndex }) {
  const { device, id, writeLog } = context;
  const { key, collection, values, readValue, buildChanges } = SIMULATED_FIELDS[fieldIndex];
  const record = readRecord(device, collection, id);
  if (record.deletedAt) {
    return;
  }
  const otherValues = values.filter((value) => value !== readValue(record));
  const value = otherValues[valueIndex % otherValues.length];
  const { updatedAt } = await device.actions.saveRecord(collection, {
    id,
    ...buildChanges(record, value),
  });
  writeLog.addWrite(device, {
    key,
    value,
    editedAt: updatedAt,
    isShootEdit: collection === 'shoots',
  });
  if (collection === 'paychecks' && id in device.getState().shoots) {
    logShootWrite(context, { key: 'paycheckSave', isShootEdit: true });
  }
}

async function toggleShootDeletion(context) {
  const { device, id } = context;
  const shoot = readRecord(device, 'shoots', id);
  if (shoot.deletedAt) {
    await device.actions.saveRecord('shoots', shoot);
    logShootWrite(context, { key: 'undeletion', isShootEdit: true });
  } else {
    await device.actions.deleteShoot(id);
    logShootWrite(context, { key: 'deletion' });
  }
}

/** Takes a backup, or restores the one that the schedule has taken. */
function toggleBackup({ writeLog, server }) {
  if (server.hasBackup) {
    restoreSnapshot(backend);
    writeLog.addRestore();
  } else {
    createSnapshot(backend);
    writeLog.addBackup();
  }
  server.hasBackup = !server.hasBackup;
}

/** Syncs, and passes the request with `requestIndex` to `handleRequest` instead of sending it. */
async function syncDevice(
  { device, writeLog },
  { requestIndex },
  handleRequest = (send) => send(),
) {
  const targetCount = device.requests.length + requestIndex + 1;
  device.interceptRequest = ({ route, send }) =>
    device.requests.length === targetCount ? handleRequest(send, route) : send();
  const hasSucceeded = await device.sync.syncNow();
  device.interceptRequest = ({ send }) => send();
  writeLog.addSyncAttempt(device);
  if (hasSucceeded) {
    writeLog.addCompletedSync(device);
  }
}

const dropRequest = () => Promise.reject(buildNetworkError());

const STEPS = {
  editField: { weight: 12, runStep: editField },
  toggleShootDeletion: { weight: 2, runStep: toggleShootDeletion },
  toggleBackup: { weight: 1, runStep: toggleBackup },
  restart: { weight: 1, runStep: ({ device }) => device.restart() },
  sync: { weight: 3, runStep: syncDevice },
  dropRequest: { weight: 1, runStep: (context, step) => syncDevice(context, step, dropRequest) },
  dropResponse: {
    weight: 3,
    runStep: (context, step) => syncDevice(context, step, (send) => send().then(dropRequest)),
  },
  editDuringPush: {
    weight: 1,
    runStep: (context, step) =>
      syncDevice(context, step, (send, route) =>
        route === 'POST /sync' ? editField(context, step).then(send) : send(),
      ),
  },
};

const stepArbitrary = fastCheck.record({
  type: fastCheck.oneof(
    ...Object.entries(STEPS).map(([type, { weight }]) => ({
      arbitrary: fastCheck.constant(type),
      weight,
    })),
  ),
  deviceIndex: fastCheck.nat(DEVICE_COUNT - 1),
  fieldIndex: fastCheck.nat(SIMULATED_FIELDS.length - 1),
  valueIndex: fastCheck.nat(1),
  requestIndex: fastCheck.nat(1),
  // 0 produces edits with equal times.
  elapsedMs: fastCheck.constantFrom(0, 1, 60_000),
});

const scheduleArbitrary = fastCheck.record({
  clockOffsetsMs: fastCheck.array(fastCheck.constantFrom(0, -MS_PER_DAY, MS_PER_DAY), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  steps: fastCheck.array(stepArbitrary, { maxLength: 60, size: 'max' }),
});

function expectLatestWrites({ device, id, writeLog }) {
  for (const { key, collection, values, readValue } of SIMULATED_FIELDS) {
    const allowedPairs = writeLog.listAllowedValues(key, values[0]).map((value) => [key, value]);
    expect(allowedPairs).toContainEqual([key, readValue(readRecord(device, collection, id))]);
  }
  const isDeleted = !(id in device.getState().shoots);
  expect(writeLog.listAllowedDeletionStates()).toContain(isDeleted);
}

function expectCurrentPay(day) {
  const { rateCents, wrapTime, adjustments } = day.shoot;
  const items = [...adjustments, ...(day.paycheck?.customLines ?? [])];
  expect(getDayPay(day).grossCents).toBe(
    rateCents * DAY_RATE_MULTIPLES[wrapTime] + sumBy(items, (item) => item.amountCents),
  );
}

async function checkSchedule(devices, { clockOffsetsMs, steps }) {
  const id = createTestId();
  const writeLog = createWriteLog(devices);
  const server = { hasBackup: false };
  let now = Date.now();
  const [{ actions, setClock }] = devices;
  setClock(now);
  await actions.saveRecord('productions', PRODUCTION);
  await actions.saveRecord('shoots', buildWrappedShoot({ id, productionId: PRODUCTION.id }));
  await actions.saveRecord('contacts', buildContact({ id }));
  await syncInOrder(devices);

  for (const step of steps) {
    const device = devices[step.deviceIndex];
    now += step.elapsedMs;
    device.setClock(now + clockOffsetsMs[step.deviceIndex]);
    await STEPS[step.type].runStep({ device, id, writeLog, server }, step);
  }
  await syncInOrder([...devices, ...devices.slice(0, -1)]);

  const listEntries = ({ store }) => COLLECTIONS.map((name) => store.getEntry(name, id));
  for (const device of devices) {
    expect(listEntries(device)).toEqual(listEntries(devices[0]));
    expect(device.getState().pendingCount).toBe(0);
  }
  expectLatestWrites({ device: devices[0], id, writeLog });
  const day = selectDay(devices[0].getState(), id);
  if (day) {
    expectCurrentPay(day);
  }
}

test(
  `three devices converge on the latest write of each field in ${RUN_COUNT} schedules`,
  async () => {
    // Signing in costs more than a schedule, so all schedules share the devices.
    const devices = await backend.createManualDevices(DEVICE_COUNT);

    await fastCheck.assert(
      fastCheck.asyncProperty(scheduleArbitrary, (schedule) => checkSchedule(devices, schedule)),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true },
    );
  },
  TIMEOUT_MS,
);
