import { zExpenseCategory } from '../../api/schemas';
import { compareStrings, groupBy, sumBy } from '../collections';

export const MILEAGE_CATEGORY = 'mileage';
export const COMMISSION_CATEGORY = 'commissions';

/** The categories of money spent, in display order. */
export const EXPENSE_CATEGORIES = zExpenseCategory.options.filter(
  (category) => category !== MILEAGE_CATEGORY,
);

/** Whether `expense` is an entry of the mileage log, which has miles and no amount. */
export function isTrip(expense) {
  return expense.category === MILEAGE_CATEGORY;
}

/** Returns false for a commission, because its check documents it. */
export function requiresReceipt(expense) {
  return expense.category !== COMMISSION_CATEGORY;
}

/** Returns the first of a new expense's `shootDate` and `receiptDate` that is not in the future. */
export function getDefaultExpenseDate({ shootDate, receiptDate }, today) {
  return [shootDate, receiptDate].find((date) => date && date <= today) ?? today;
}

export function sumExpenseCents(expenses) {
  return sumBy(expenses, (expense) => expense.amountCents);
}

/** Returns `{ category, expenseCount, amountCents }` for each category in use, largest first. */
export function listCategoryTotals(expenses) {
  return [...groupBy(expenses, (expense) => expense.category)]
    .map(([category, group]) => ({
      category,
      expenseCount: group.length,
      amountCents: sumExpenseCents(group),
    }))
    .sort(
      (first, second) =>
        second.amountCents - first.amountCents || compareStrings(first.category, second.category),
    );
}
