import { createClientWithShoot, PAYMENT, SHOOT } from './support';
import { selectPaymentCaption } from '../../src/common/files/fileSelectors';
import { listCommissions, listUnsavedCommissions } from '../../src/domain/earnings/commissions';
import { splitPlan } from '../../src/domain/import/planImport';
import { fillRecordDefaults } from '../../src/domain/recordDefaults';
import {
  selectProductionFiles,
  selectProductionIncome,
} from '../../src/features/production/productionSelectors';
import { buildDataExport } from '../../src/features/profile/buildDataExport';
import {
  selectExpense,
  selectExpenseProductionTitle,
  selectExpenses,
  selectImports,
  selectLedger,
  selectYearSpending,
} from '../../src/store/selectors';
import { planFile } from '../domain/import/support';
import { DEFAULT_CLOCK } from '../support/buildState';
import { buildAttachment, buildExpense, createTestId } from '../support/factories';

const PROFILE = { agentCommissionPct: 10, managerCommissionPct: 0 };
const COMMISSION = buildExpense({
  category: 'commissions',
  amountCents: 17500,
  date: PAYMENT.receivedDate,
  paymentId: PAYMENT.id,
});
const STUB_PHOTO = buildAttachment({ shootId: null, paymentId: PAYMENT.id });

function createClient(records) {
  return createClientWithShoot({ payments: [PAYMENT], expenses: [COMMISSION], ...records });
}

function getTotalsByYear({ store }) {
  const getTotalCents = (year) => selectYearSpending(store.getState(), year).totalCents;
  return { 2026: getTotalCents(2026), 2027: getTotalCents(2027) };
}

async function importFile({ store, actions }, content) {
  for (const batch of splitPlan(await planFile(content, { state: store.getState() }))) {
    await actions.importBatch({ importId: 'import-1', fileName: 'export' }, batch);
  }
}

describe('a commission', () => {
  test('moves to last year with the date of its check', async () => {
    const client = await createClient();

    await client.actions.savePayment({ id: PAYMENT.id, receivedDate: '2026-12-30' });

    expect(getTotalsByYear(client)).toEqual({ 2026: 17500, 2027: 0 });
  });

  test('from format 2 keeps a date that differs from that of its check', async () => {
    const expense = { ...COMMISSION, date: '2026-12-30', hasOwnDate: undefined };
    const client = await createClient({ expenses: [fillRecordDefaults('expenses', expense)] });

    await client.actions.savePayment({ id: PAYMENT.id, receivedDate: '2027-01-05' });

    expect(getTotalsByYear(client)).toEqual({ 2026: 17500, 2027: 0 });
  });

  test('follows its check through a cleared date', async () => {
    const client = await createClient();

    await client.actions.savePayment({ id: PAYMENT.id, receivedDate: null });
    await client.actions.savePayment({ id: PAYMENT.id, receivedDate: '2026-12-30' });

    expect(getTotalsByYear(client)).toEqual({ 2026: 17500, 2027: 0 });
  });

  test('keeps a date that the actor entered, even its original one', async () => {
    const client = await createClient();
    await client.actions.savePayment({ id: PAYMENT.id, receivedDate: '2026-12-30' });
    const initialRecord = selectExpense(client.store.getState(), COMMISSION.id);
    const fields = { date: COMMISSION.date };

    await client.actions.saveExpense({ collection: 'expenses', initialRecord, fields }, {});

    expect(getTotalsByYear(client)).toEqual({ 2026: 0, 2027: 17500 });
  });

  test.each([
    { name: 'has no date', payments: [{ ...PAYMENT, receivedDate: null }] },
    { name: 'was deleted on another device', payments: [] },
  ])('does not count while its check $name', async ({ payments }) => {
    expect(getTotalsByYear(await createClient({ payments }))).toEqual({ 2026: 0, 2027: 0 });
  });

  test('is deleted when the import of its check is undone', async () => {
    const client = await createClient({ payments: [], expenses: [] });
    await importFile(client, 'Date,Show,Gross,Paid on\n5/4/26,Pine Ridge,1750,5/18/26');
    const [{ id: paymentId }] = client.listRecords('payments');
    await client.actions.saveRecord('expenses', { ...COMMISSION, paymentId });

    await client.actions.undoImportBatch(selectImports(client.store.getState())[0].batchIds[0]);

    expect(client.listRecords('expenses')).toEqual([]);
  });

  test('is not offered again after a JSON import links it to a check with another id', async () => {
    const { store, actions } = await createClient({ expenses: [] });
    const [{ expenseId }] = listCommissions(
      selectLedger(store.getState()).getCheck(PAYMENT),
      PROFILE,
    );
    await actions.saveRecord('expenses', { ...COMMISSION, id: expenseId });
    const payment = { ...PAYMENT, id: createTestId() };
    const client = await createClient({ payments: [payment], expenses: [] });

    await importFile(client, buildDataExport(store.getState(), DEFAULT_CLOCK).content);

    const state = client.store.getState();
    const check = selectLedger(state).getCheck(payment);
    expect(listUnsavedCommissions(check, PROFILE, selectExpenses(state))).toEqual([]);
  });
});

describe('moving a paid day to another production', () => {
  async function moveDay() {
    const { store, actions } = await createClient({ attachments: [STUB_PHOTO] });
    const { productionId } = await actions.editShoot(
      { collection: 'shoots', initialRecord: SHOOT, fields: {} },
      { productionChanges: { title: 'Night Ferry' }, movesShoot: true },
    );
    return { state: store.getState(), store, actions, productionId };
  }

  test('moves its commission', async () => {
    const { state } = await moveDay();

    expect(selectExpenseProductionTitle(state, COMMISSION)).toBe('Night Ferry');
  });

  test('keeps its check there after the day is deleted', async () => {
    const { store, actions, productionId } = await moveDay();

    await actions.deleteShoot(SHOOT.id);

    expect(selectProductionIncome(store.getState(), productionId)).toMatchObject([
      { id: PAYMENT.id },
    ]);
  });

  test('moves its stub photo', async () => {
    const { state, productionId } = await moveDay();

    expect(selectProductionFiles(state, productionId)).toEqual([STUB_PHOTO]);
    expect(selectProductionFiles(state, SHOOT.productionId)).toEqual([]);
    expect(selectPaymentCaption(state, PAYMENT.id)).toBe('Check · Night Ferry');
  });
});
