import { createTestClient } from '../support/createTestClient';
import { buildDay, buildExpense, buildRecords } from '../support/factories';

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
