import { setUpBackend } from './support/setUpBackend';
import { RUN_COUNT, simulateDevices, SIMULATION_TIMEOUT_MS } from './support/simulateDevices';
import { isOwed } from '../../src/domain/payments/owedPay';
import { calculatePaycheck } from '../../src/domain/payments/paycheck';
import { selectProfile, selectDays } from '../../src/store/selectors';
import { buildWrappedShoot } from '../support/factories';

const SHOOTS = [buildWrappedShoot(), buildWrappedShoot()];
const [KEPT_SHOOT, DELETABLE_SHOOT] = SHOOTS;

const EDITED_VALUES = [
  { shootId: KEPT_SHOOT.id, wrapTime: '17:00', expectedDate: '2027-02-01', taxRatePct: 10 },
  { shootId: KEPT_SHOOT.id, wrapTime: '22:00', expectedDate: '2027-02-02', taxRatePct: 20 },
  { shootId: DELETABLE_SHOOT.id, wrapTime: '18:00', expectedDate: '2027-02-03', taxRatePct: 30 },
  { shootId: DELETABLE_SHOOT.id, wrapTime: '23:00', expectedDate: '2027-02-04', taxRatePct: 40 },
];

const hasShoot = (device, shootId) => shootId in device.getState().shoots;

const EDIT_STEPS = {
  changeWrapTime: ({ device }, { shootId, wrapTime }) =>
    hasShoot(device, shootId) && device.actions.updateShoot(shootId, { wrapTime }),
  savePaycheck: ({ device }, { shootId, expectedDate }) =>
    hasShoot(device, shootId) && device.actions.savePaycheck(shootId, { expectedDate }),
  changeTaxRate: ({ device }, { taxRatePct }) => device.actions.updateProfile({ taxRatePct }),
  deleteShoot: ({ device }) => device.actions.deleteShoot(DELETABLE_SHOOT.id),
};

const backend = setUpBackend();

async function saveShoots({ device }) {
  for (const shoot of SHOOTS) {
    await device.actions.saveShoot({ ...shoot, production: { title: 'Harbor Lights' } });
    await device.actions.savePaycheck(shoot.id);
  }
}

function expectCurrentPaychecks({ device }) {
  const { taxRatePct } = selectProfile(device.getState());
  const owedRows = selectDays(device.getState()).filter(isOwed);
  expect(owedRows.map(({ shoot }) => shoot.id)).toContain(KEPT_SHOOT.id);
  for (const { shoot, paycheck } of owedRows) {
    expect(paycheck).toEqual(calculatePaycheck(shoot, { taxRatePct, savedPaycheck: paycheck }));
  }
}

test(
  `each unpaid paycheck ends up matching its shoot and the tax rate in ${RUN_COUNT} schedules`,
  () =>
    simulateDevices(backend, {
      seedRecords: saveShoots,
      editSteps: EDIT_STEPS,
      stepArguments: EDITED_VALUES,
      expectOutcome: expectCurrentPaychecks,
    }),
  SIMULATION_TIMEOUT_MS,
);
