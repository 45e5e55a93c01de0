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
