// A step is what an actor does in one go: `{ name, ...parameters }`. An `index` selects one of the
// records that the step can apply to, and the step does nothing if there is none.
import * as fastCheck from 'fast-check';

import { listUnsavedCommissions } from '../../../src/domain/earnings/commissions';
import { splitPlan } from '../../../src/domain/import/planImport';
import { getImportAccount } from '../../../src/features/import/getImportAccount';
import {
  selectNewPayment,
  selectOpenChecks,
} from '../../../src/features/payments/form/paymentDefaults';
import {
  selectDatedPayments,
  selectDays,
  selectExpenses,
  selectImports,
  selectLedger,
  selectProfile,
  selectReviewItems,
  selectShortChecks,
} from '../../../src/store/selectors';
import { planFile } from '../../domain/import/support';
import { DEFAULT_CLOCK } from '../../support/buildState';

export const TITLES = ['Night Desk', 'Pine Ridge'];

// Few values, so that records often coincide. The dates span two tax years and today, January 19.
const WORK_DATES = [
  '2026-12-21',
  '2026-12-22',
  '2027-01-11',
  '2027-01-12',
  '2027-01-18',
  '2027-01-21',
  '2027-01-27',
];
const RECEIVED_DATES = ['2026-12-30', '2027-01-05', '2027-01-18', '2027-01-19'];
const NET_PAY_FRACTION = 0.75;
const IMPORT_HEADER = 'Date,Show,Role,Gross,Paid on';
const IMPORT_ROWS = [
  '12/21/26,Night Desk,Principal,1750,12/30/26',
  '12/22/26,Night Desk,Principal,1750,12/30/26',
  '1/11/27,Pine Ridge,Principal,400,1/18/27',
  '1/12/27,Pine Ridge,Background,400,',
];

const { constantFrom, boolean } = fastCheck;
const index = fastCheck.nat(20);
const title = constantFrom(...TITLES);
const date = constantFrom(...WORK_DATES);
const receivedDate = constantFrom(...RECEIVED_DATES);
const wrapTime = constantFrom('15:00', '19:30', null);
const rate = constantFrom(
  { rateCents: 128300, rateUnit: 'daily', contractType: 'sag_aftra' },
  { rateCents: 445600, rateUnit: 'weekly', contractType: 'sag_aftra' },
  { rateCents: 100000, rateUnit: 'daily', contractType: 'standard' },
  { rateCents: 40000, rateUnit: 'flat', contractType: 'standard' },
);
const paymentParameters = {
  index,
  receivedDate,
  paidFraction: constantFrom(1, 1, 0.9, 0.2, 1.1),
  hasStub: boolean(),
  hasAmountReceived: boolean(),
  taxForm: constantFrom(null, 'w2', 'cash'),
  reimbursedCents: constantFrom(null, null, 0, 2500),
};

const listShoots = (state) => selectDays(state).map(({ shoot }) => shoot);
const listChecks = (state) => selectDatedPayments(state).map(selectLedger(state).getCheck);

/** Creates a step function that calls `runStep(device, target, step)` for one of `listTargets(state)`. */
function createTargetedStep(listTargets, runStep) {
  return function runOnTarget(device, step) {
    const targets = listTargets(device.store.getState());
    return targets.length > 0 ? runStep(device, targets[step.index % targets.length], step) : null;
  };
}

function editShoot({ actions }, shoot, fields, options = { productionChanges: {} }) {
  return actions.editShoot({ collection: 'shoots', initialRecord: shoot, fields }, options);
}

function savePayment({ actions }, payment, fields) {
  const edit = { collection: 'payments', initialRecord: payment, fields };
  return actions.savePaymentEdit(edit, { productionTitle: null, distinctPayments: [] });
}

/** Records `step.paidFraction` of `dueCents` for the days of `check`. */
async function recordPayment(device, check, dueCents, step) {
  const grossCents = Math.round(dueCents * step.paidFraction);
  const netCents = step.taxForm === 'cash' ? grossCents : Math.round(grossCents * NET_PAY_FRACTION);
  const newPayment = selectNewPayment(device.store.getState(), { check });
  const { id } = await savePayment(device, newPayment, {
    shootIds: check.days.map(({ shoot }) => shoot.id),
    receivedDate: step.receivedDate,
    taxForm: step.taxForm,
    reimbursedCents: step.reimbursedCents,
    payStubGrossCents: step.hasStub ? grossCents : null,
    receivedCents: step.hasAmountReceived ? netCents : null,
  });
  return () => device.actions.deletePayment(id);
}

async function undoImport({ actions }, { batchIds }) {
  for (const batchId of batchIds) {
    await actions.undoImportBatch(batchId);
  }
}

/** Each `run` resolves with a function that deletes what it created, or null if it created nothing. */
const CREATION_STEPS = {
  bookDays: {
    parameters: {
      title,
      rate,
      wrapTime,
      dates: fastCheck.subarray(WORK_DATES, { minLength: 1, maxLength: 3 }),
    },
    async run({ actions, createId }, step) {
      const shoots = await actions.bookDays(createId(), {
        ...step.rate,
        production: { title: step.title },
        dates: step.dates,
        roleType: 'principal',
        timeZone: 'America/Los_Angeles',
        callTime: '07:00',
        wrapTime: step.wrapTime,
      });
      return () => Promise.all(shoots.map(({ id }) => actions.deleteShoot(id)));
    },
  },
  payOpenCheck: {
    parameters: paymentParameters,
    run: createTargetedStep(
      (state) => selectOpenChecks(state, DEFAULT_CLOCK),
      (device, check, step) =>
        recordPayment(device, check, check.shortfallCents ?? check.grossCents, step),
    ),
  },
  payAgain: {
    parameters: paymentParameters,
    run: createTargetedStep(
      (state) => listChecks(state).filter(({ days }) => days.length > 0),
      (device, check, step) => recordPayment(device, check, check.grossCents, step),
    ),
  },
  recordIncome: {
    parameters: {
      title,
      receivedDate,
      kind: constantFrom('residual', 'holding_fee', 'use_fee', 'reimbursement', 'other'),
    },
    async run({ actions }, step) {
      const { id } = await actions.savePayment({
        kind: step.kind,
        productionTitle: step.title,
        receivedDate: step.receivedDate,
        [step.kind === 'reimbursement' ? 'receivedCents' : 'payStubGrossCents']: 4317,
      });
      return () => actions.deletePayment(id);
    },
  },
  addCommission: {
    parameters: { index },
    run: createTargetedStep(
      (state) =>
        listChecks(state).flatMap((check) =>
          listUnsavedCommissions(check, selectProfile(state), selectExpenses(state)).map(
            ({ expenseId, amountCents }) => ({
              id: expenseId,
              amountCents,
              category: 'commissions',
              date: check.payment.receivedDate,
              paymentId: check.payment.id,
            }),
          ),
        ),
      async ({ actions }, expense) => {
        await actions.saveFormEdit({ collection: 'expenses', initialRecord: expense, fields: {} });
        return () => actions.deleteRecord('expenses', expense.id);
      },
    ),
  },
  importRows: {
    parameters: { rows: fastCheck.subarray(IMPORT_ROWS, { minLength: 1 }) },
    async run(device, { rows }) {
      const { store, actions, createId } = device;
      const source = { importId: createId(), fileName: 'jobs.csv' };
      const content = [IMPORT_HEADER, ...rows].join('\n');
      const batches = splitPlan(await planFile(content, { state: getImportAccount(store) }));
      for (const batch of batches) {
        await actions.importBatch(source, batch);
      }
      return batches.length > 0
        ? () => undoImport(device, selectImports(store.getState())[0])
        : null;
    },
  },
};

const CHANGE_STEPS = {
  editPay: {
    parameters: { index, rate, wrapTime },
    run: createTargetedStep(listShoots, (device, shoot, step) =>
      editShoot(device, shoot, { ...step.rate, callTime: '07:00', wrapTime: step.wrapTime }),
    ),
  },
  addPerDiem: {
    parameters: { index, field: constantFrom('reimbursements', 'customLines') },
    run: createTargetedStep(listShoots, ({ actions }, { id }, { field }) =>
      actions.savePaycheck(id, {
        paycheckChanges: { [field]: [{ id: 'per-diem', label: 'Per diem', amountCents: 7500 }] },
      }),
    ),
  },
  setInvoiceTerms: {
    parameters: { index, invoiceNetDays: constantFrom(null, 0, 30) },
    run: createTargetedStep(listShoots, ({ actions }, { productionId }, { invoiceNetDays }) =>
      actions.updateRecord('productions', productionId, { invoiceNetDays }),
    ),
  },
  moveToDate: {
    parameters: { index, date },
    run: createTargetedStep(listShoots, (device, shoot, step) =>
      editShoot(device, shoot, { date: step.date }),
    ),
  },
  moveToProduction: {
    parameters: { index, title },
    run: createTargetedStep(listShoots, (device, shoot, step) =>
      editShoot(device, shoot, {}, { productionChanges: { title: step.title }, movesShoot: true }),
    ),
  },
  cancelDay: {
    parameters: { index, payPct: constantFrom(0, 50, 100) },
    run: createTargetedStep(listShoots, ({ actions }, { id }, step) =>
      actions.cancelShoot(id, step.payPct),
    ),
  },
  deleteDay: {
    parameters: { index, deletesPayments: boolean() },
    run: createTargetedStep(listShoots, ({ actions }, { id }, { deletesPayments }) =>
      actions.deleteShoot(id, { deletesPayments }),
    ),
  },
  changeCheckDate: {
    parameters: { index, receivedDate: constantFrom(...RECEIVED_DATES, null) },
    run: createTargetedStep(
      (state) => listChecks(state).filter(({ days }) => days.length > 0),
      (device, { payment }, step) =>
        savePayment(device, payment, { receivedDate: step.receivedDate }),
    ),
  },
  deleteCheck: {
    parameters: { index },
    run: createTargetedStep(selectDatedPayments, ({ actions }, { id }) =>
      actions.deletePayment(id),
    ),
  },
  dismissShortfall: {
    parameters: { index },
    run: createTargetedStep(
      (state) => selectShortChecks(state, DEFAULT_CLOCK),
      ({ actions }, { payment }) => actions.dismissShortfall(payment.id),
    ),
  },
  applyReviewFix: {
    parameters: { index },
    run: createTargetedStep(
      (state) => selectReviewItems(state, DEFAULT_CLOCK).filter(({ fixes }) => fixes.length > 0),
      ({ actions }, item) =>
        actions.answerReviewItem(item, { today: DEFAULT_CLOCK.today, fixIndex: 0 }),
    ),
  },
  undoImport: { parameters: { index }, run: createTargetedStep(selectImports, undoImport) },
};

const STEPS = { ...CREATION_STEPS, ...CHANGE_STEPS };

function createStepArbitrary(names) {
  return fastCheck.oneof(
    ...names.map((name) =>
      fastCheck.record({ name: fastCheck.constant(name), ...STEPS[name].parameters }),
    ),
  );
}

export const creationStepArbitrary = createStepArbitrary(Object.keys(CREATION_STEPS));

// Booking and paying are listed again, because most other steps need their records.
export const stepArbitrary = createStepArbitrary([
  ...Object.keys(STEPS),
  'bookDays',
  'addPerDiem',
  'payOpenCheck',
  'payOpenCheck',
]);

export function runStep(device, step) {
  return STEPS[step.name].run(device, step);
}
