import { selectRates } from './accountSelectors';
import { createListSelector, createSelector, selectArgument } from './createSelector';
import { selectDatedPayments } from './daySelectors';
import { selectAttachments } from './fileSelectors';
import { compareStrings, groupBy } from '../../domain/collections';
import { getYear } from '../../domain/dates';
import { resolveExpense } from '../../domain/earnings/commissions';
import { isTrip, listCategoryTotals, sumExpenseCents } from '../../domain/earnings/expenses';
import { buildMileageLog } from '../../domain/earnings/mileage';
import { listYears } from '../../domain/earnings/years';
import { getLinkedProductionId } from '../../domain/payments/paymentProduction';

const NO_ITEMS = [];

const selectPaymentDates = createSelector(
  [selectDatedPayments],
  (payments) => new Map(payments.map(({ id, receivedDate }) => [id, receivedDate])),
);

/** Every expense and trip that counts, by date: see `resolveExpense`. */
export const selectExpenses = createListSelector(
  [(state) => state.expenses, selectPaymentDates],
  (expenses, paymentDates) =>
    Object.values(expenses)
      .flatMap((expense) => resolveExpense(expense, paymentDates.get(expense.paymentId)) ?? [])
      .sort(
        (first, second) =>
          compareStrings(first.date, second.date) || compareStrings(first.id, second.id),
      ),
);

const selectExpensesById = createSelector(
  [selectExpenses],
  (expenses) => new Map(expenses.map((expense) => [expense.id, expense])),
);

/** Returns the item of `selectExpenses` with `expenseId`, or undefined. */
export function selectExpense(state, expenseId) {
  return selectExpensesById(state).get(expenseId);
}

/** The years that have an expense or a trip, latest first. */
export const selectExpenseYears = createSelector([selectExpenses], (expenses) =>
  listYears(expenses.map(({ date }) => date)),
);

/** `(state, year)`: the expenses of `year` by date, their totals, and its mileage log. */
export const selectYearSpending = createSelector(
  [selectExpenses, selectRates, selectArgument],
  (allExpenses, rates, year) => {
    const records = allExpenses.filter(({ date }) => getYear(date) === year);
    const expenses = records.filter((expense) => !isTrip(expense));
    return {
      expenses,
      totalCents: sumExpenseCents(expenses),
      categoryTotals: listCategoryTotals(expenses),
      mileageLog: buildMileageLog(records.filter(isTrip), rates.mileageRates),
    };
  },
);

const selectExpensesByShootId = createSelector([selectExpenses], (expenses) =>
  groupBy(
    expenses.filter((expense) => !isTrip(expense)),
    (expense) => expense.shootId,
  ),
);

export function selectShootExpenses(state, shootId) {
  return selectExpensesByShootId(state).get(shootId) ?? NO_ITEMS;
}

export const selectReceiptsByExpenseId = createSelector([selectAttachments], (attachments) =>
  groupBy([...attachments].reverse(), (attachment) => attachment.expenseId),
);

/** Returns an expense's attachments, oldest first. */
export function selectReceipts(state, expenseId) {
  return selectReceiptsByExpenseId(state).get(expenseId) ?? NO_ITEMS;
}

/** Returns the title of the production that an expense's shoot or check belongs to, or null. */
export function selectExpenseProductionTitle(state, expense) {
  return (
    state.productions[getLinkedProductionId(expense, state.shoots, state.payments)]?.title ?? null
  );
}
