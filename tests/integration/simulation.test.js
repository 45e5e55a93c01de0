import * as fastCheck from 'fast-check';

import { createWriteLog } from './support/createWriteLog';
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

const RUN_COUNT = Number(process.env.SIMULATION_RUN_COUNT ?? 50);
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

async function editField({ device, id, writeLog }, { fieldIndex, valueIndex }) {
  const { key, collection, values, readValue, buildChanges } = SIMULATED_FIELDS[fieldIndex];
  const record = readRecord(device, collection, id);
  const otherValues = values.filter((value) => value !== readValue(record));
  const value = otherValues[valueIndex % otherValues.length];
  if (!record.deletedAt) {
    await device.actions.saveRecord(collection, { id, ...buildChanges(record, value) });
    writeLog.addWrite(device, key, value);
    writeLog.addWrite(device, `${collection}.isLive`, true);
  }
}

async function toggleShootDeletion({ device, id, writeLog }) {
  const shoot = readRecord(device, 'shoots', id);
  const isDeleted = shoot.deletedAt !== null;
  await (isDeleted ? device.actions.saveRecord('shoots', shoot) : device.actions.deleteShoot(id));
  writeLog.addWrite(device, 'shoots.isLive', isDeleted);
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
  if (hasSucceeded) {
    writeLog.addCompletedSync(device);
  }
}

const dropRequest = () => Promise.reject(buildNetworkError());

const STEPS = {
  editField: { weight: 12, runStep: editField },
  toggleShootDeletion: { weight: 1, runStep: toggleShootDeletion },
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

function expectNoLostEdit({ device, id, writeLog }) {
  for (const { key, collection, values, readValue } of SIMULATED_FIELDS) {
    const allowedPairs = writeLog.listAllowedValues(key, values[0]).map((value) => [key, value]);
    expect(allowedPairs).toContainEqual([key, readValue(readRecord(device, collection, id))]);
  }
  const isLive = id in device.getState().shoots;
  expect(writeLog.listAllowedValues('shoots.isLive', true)).toContain(isLive);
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
    await STEPS[step.type].runStep({ device, id, writeLog }, step);
  }
  await syncInOrder([...devices, ...devices.slice(0, -1)]);

  const listEntries = ({ store }) => COLLECTIONS.map((name) => store.getEntry(name, id));
  for (const device of devices) {
    expect(listEntries(device)).toEqual(listEntries(devices[0]));
    expect(device.getState().pendingCount).toBe(0);
  }
  expectNoLostEdit({ device: devices[0], id, writeLog });
  const day = selectDay(devices[0].getState(), id);
  if (day) {
    expectCurrentPay(day);
  }
}

test(
  `three devices converge without losing an edit in ${RUN_COUNT} schedules`,
  async () => {
    // Signing in costs more than a schedule, so all schedules share the devices.
    const devices = await backend.createManualDevices(DEVICE_COUNT);

    await fastCheck.assert(
      fastCheck.asyncProperty(scheduleArbitrary, (schedule) => checkSchedule(devices, schedule)),
      { seed: SEED, numRuns: RUN_COUNT },
    );
  },
  TIMEOUT_MS,
);
