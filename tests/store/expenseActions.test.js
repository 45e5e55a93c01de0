import { createTestClient } from '../support/createTestClient';
import { buildAttachment, buildExpense, createTestId } from '../support/factories';

const EXPENSE = buildExpense();

async function saveWithReceipt(receipt, receiptChanges) {
  const client = await createTestClient({
    records: { expenses: [EXPENSE], attachments: [receipt] },
  });
  const edit = { collection: 'expenses', initialRecord: EXPENSE, fields: {} };
  await client.actions.saveExpense(edit, receiptChanges);
  return client.listRecords('attachments');
}

describe('saveExpense', () => {
  test('keeps a removed receipt as an unlinked file', async () => {
    const receipt = buildAttachment({ expenseId: EXPENSE.id });

    expect(await saveWithReceipt(receipt, { removedIds: [receipt.id] })).toMatchObject([
      { expenseId: null },
    ]);
  });

  test('leaves a removed receipt with the expense that another device moved it to', async () => {
    const receipt = buildAttachment({ expenseId: createTestId() });

    expect(await saveWithReceipt(receipt, { removedIds: [receipt.id] })).toEqual([receipt]);
  });

  test('does not restore an added receipt that another device deleted', async () => {
    const receipt = buildAttachment({ deletedAt: '2027-01-02T00:00:00.000Z' });

    expect(await saveWithReceipt(receipt, { addedIds: [receipt.id] })).toEqual([]);
  });
});
