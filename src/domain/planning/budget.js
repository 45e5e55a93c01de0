import { sumBy } from '../collections';
import { addMonths, getMonth } from '../dates';
import { isPaid } from '../payments/paycheckStatus';
import { normalizeText } from '../text';

const HISTORY_MONTH_COUNT = 6;

/** A check marked paid with no amount counts at its estimated take-home. */
function getIncomeCents({ paycheck, payment }) {
  return payment.receivedCents ?? paycheck.takeHomeCents;
}

function sumIncomeCents(rows, month) {
  const monthRows = rows.filter(
    ({ payment }) => isPaid(payment) && getMonth(payment.receivedDate) === month,
  );
  return sumBy(monthRows, getIncomeCents);
}

function listMonthCategories(budgetCategories, month) {
  return budgetCategories.filter((category) => category.month === month);
}

/**
 * Compares the money received in `month` with its categories. `remainingCents` is negative when the
 * plan exceeds the income.
 */
export function summarizeBudget(rows, budgetCategories, month) {
  const categories = listMonthCategories(budgetCategories, month);
  const incomeCents = sumIncomeCents(rows, month);
  const plannedCents = sumBy(categories, (category) => category.plannedCents);
  return { categories, incomeCents, plannedCents, remainingCents: incomeCents - plannedCents };
}

/** Returns the income of the six months that end with `lastMonth`, oldest first, and its mean. */
export function summarizeIncome(rows, lastMonth) {
  const history = Array.from({ length: HISTORY_MONTH_COUNT }, (_month, index) => {
    const month = addMonths(lastMonth, index + 1 - HISTORY_MONTH_COUNT);
    return { month, incomeCents: sumIncomeCents(rows, month) };
  });
  const historyCents = sumBy(history, (entry) => entry.incomeCents);
  return { history, averageIncomeCents: Math.round(historyCents / HISTORY_MONTH_COUNT) };
}

/** Returns the fields of the previous month's categories whose names `month` does not have. */
export function copyPreviousCategories(budgetCategories, month) {
  const existingNames = listMonthCategories(budgetCategories, month).map(({ name }) =>
    normalizeText(name),
  );
  return listMonthCategories(budgetCategories, addMonths(month, -1))
    .filter(({ name }) => !existingNames.includes(normalizeText(name)))
    .map(({ name, plannedCents }) => ({ month, name, plannedCents }));
}
