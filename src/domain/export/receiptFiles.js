import { groupBy } from '../collections';
import { formatPlainMoney } from '../money';

/**
 * Returns `{ expense, attachment, name }` for each receipt of `expenses`. A name has the date,
 * category and amount, a counter if those repeat, and none of the actor's text.
 * @param {(expense: object) => object[]} getReceipts
 * @param {{ categories: object, extensions: object }} names By category and by MIME type.
 */
export function listReceiptFiles(expenses, getReceipts, { categories, extensions }) {
  const receipts = expenses.flatMap((expense) =>
    getReceipts(expense).map((attachment) => ({ expense, attachment })),
  );
  const receiptsByStem = groupBy(
    receipts,
    ({ expense }) =>
      `${expense.date} ${categories[expense.category]} ${formatPlainMoney(expense.amountCents)}`,
  );
  return [...receiptsByStem].flatMap(([stem, group]) =>
    group.map((receipt, index) => {
      const counter = index === 0 ? '' : ` (${index + 1})`;
      return {
        ...receipt,
        name: `${stem}${counter}${extensions[receipt.attachment.mimeType] ?? ''}`,
      };
    }),
  );
}
