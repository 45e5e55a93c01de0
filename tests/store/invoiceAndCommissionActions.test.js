import { createTestClient } from '../support/createTestClient';
import { buildDay, buildExpense, buildRecords } from '../support/factories';

test('assignInvoiceNumber keeps a sent number after the day moves to another week', async () => {
  const day = buildDay({ shoot: { date: '2027-01-04' }, paycheck: {} });
  const { actions } = await createTestClient({ records: buildRecords([day]) });
  const sentNumber = await actions.assignInvoiceNumber([day.shoot.id]);

  await actions.updateShoot(day.shoot.id, { date: '2027-01-03' });

  expect(await actions.assignInvoiceNumber([day.shoot.id])).toBe(sentNumber);
});

test('addCommissions leaves a commission that is already saved as it is', async () => {
  const day = buildDay({ payment: {} });
  const expense = buildExpense({
    category: 'commissions',
    paymentId: day.payments[0].id,
    amountCents: 17000,
  });
  const records = { ...buildRecords([day]), expenses: [expense] };
  const { actions, store } = await createTestClient({ records });

  await actions.addCommissions([{ ...expense, amountCents: 17500 }]);

  expect(Object.values(store.getState().expenses)).toMatchObject([{ amountCents: 17000 }]);
});
