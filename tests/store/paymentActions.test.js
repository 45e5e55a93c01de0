import { RECORD_DEFAULTS } from '../../src/domain/recordDefaults';
import {
  selectDatedPayments,
  selectDayShortfallCents,
  selectOwedSummary,
} from '../../src/store/selectors';
import { createTestClient } from '../support/createTestClient';
import {
  buildDay,
  buildExpense,
  buildPaycheck,
  buildRecords,
  createTestId,
} from '../support/factories';

const DAY = buildDay({ payment: {} });
const [PAYMENT] = DAY.payments;
const COMMISSION = buildExpense({ category: 'commissions', paymentId: PAYMENT.id });
const OTHER_COMMISSION = buildExpense({ category: 'commissions' });

describe("a payment's commission", () => {
  test.each([
    { action: 'deletePayment', parameters: [PAYMENT.id] },
    { action: 'deleteShoot', parameters: [DAY.shoot.id, { deletesPayments: true }] },
  ])('is deleted with it by $action', async ({ action, parameters }) => {
    const { actions, listRecords } = await createTestClient({
      records: { ...buildRecords([DAY]), expenses: [COMMISSION, OTHER_COMMISSION] },
    });

    await actions[action](...parameters);

    expect(listRecords('expenses')).toEqual([OTHER_COMMISSION]);
  });
});

const SHOOT_IDS = [DAY.shoot.id];

/** Returns a client with the $1,750 `DAY`, whose payment and paycheck take the given fields. */
function createDayClient(paymentFields, paycheckFields) {
  const paycheck = paycheckFields && buildPaycheck({ id: DAY.shoot.id, ...paycheckFields });
  const day = { ...DAY, paycheck: paycheck ?? null, payments: [{ ...PAYMENT, ...paymentFields }] };
  return createTestClient({ records: buildRecords([day]) });
}

describe('a dismissed $750 shortfall', () => {
  const SHORT_FIELDS = { payStubGrossCents: 100000, receivedCents: null };
  const NEXT_PAYMENT = {
    shootIds: SHOOT_IDS,
    receivedDate: '2027-01-20',
    payStubGrossCents: 150000,
  };

  test('ends when its check is deleted', async () => {
    const { actions, store } = await createDayClient(SHORT_FIELDS);
    await actions.dismissShortfall(PAYMENT.id);

    await actions.deletePayment(PAYMENT.id);
    await actions.savePayment(NEXT_PAYMENT);

    expect(selectDayShortfallCents(store.getState(), DAY.shoot.id)).toBe(25000);
  });

  test('ends with its check if it names no payment', async () => {
    const { actions, store } = await createDayClient(SHORT_FIELDS, {
      dismissedShortfallCents: 75000,
    });

    await actions.deletePayment(PAYMENT.id);
    await actions.savePayment(NEXT_PAYMENT);

    expect(selectDayShortfallCents(store.getState(), DAY.shoot.id)).toBe(25000);
  });

  test('does not return when its check loses its date and gets another', async () => {
    const { actions, store } = await createDayClient(SHORT_FIELDS);
    await actions.dismissShortfall(PAYMENT.id);

    await actions.savePayment({ id: PAYMENT.id, receivedDate: null });
    await actions.savePayment({ id: PAYMENT.id, receivedDate: '2027-01-20' });

    expect(selectDayShortfallCents(store.getState(), DAY.shoot.id)).toBe(75000);
  });
});

test('selectOwedSummary includes the shortfall of cash without a stub', async () => {
  const { store } = await createDayClient({ taxForm: 'cash', receivedCents: 155000 });
  const clock = { today: '2027-02-10', now: Date.parse('2027-02-10T20:00:00Z') };

  expect(selectOwedSummary(store.getState(), clock).shortCents).toBe(20000);
});

test('savePaymentEdit dates the undated check of a new check’s days', async () => {
  const { actions, listRecords } = await createDayClient({
    receivedDate: null,
    checkNumber: '412',
  });
  const edit = {
    collection: 'payments',
    initialRecord: { ...RECORD_DEFAULTS.payments, id: createTestId() },
    fields: { shootIds: SHOOT_IDS, receivedDate: '2027-01-20', payStubGrossCents: 175000 },
  };

  await actions.savePaymentEdit(edit, { distinctPayments: [] });

  expect(listRecords('payments')).toMatchObject([
    { id: PAYMENT.id, receivedDate: '2027-01-20', payStubGrossCents: 175000, checkNumber: '412' },
  ]);
});

test.each([
  { receivedCents: null, checkCount: 0 },
  { receivedCents: 131250, checkCount: 1 },
])(
  'deleteShoot leaves $checkCount checks when the last day’s check has $receivedCents received',
  async ({ receivedCents, checkCount }) => {
    const { actions, store } = await createDayClient({ receivedCents });

    await actions.deleteShoot(DAY.shoot.id);

    expect(selectDatedPayments(store.getState())).toHaveLength(checkCount);
  },
);
