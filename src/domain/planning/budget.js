import { compareStrings, groupBy, sumBy } from '../collections';
import { addMonths, getMonth, listMonths } from '../dates';
import { deriveId } from '../derivedId';
import { listReceivedChecks } from '../earnings/receivedChecks';
import { getExpectedDepositCents } from '../payments/expectedChecks';
import { normalizeText } from '../text';

const HISTORY_MONTH_COUNT = 6;

/** Sums the money received in `month`. `isEstimate` marks a check without an amount received. */
export function summarizeMonthIncome(payments, ledger, month) {
  const checks = listReceivedChecks(payments, ledger, month);
  return {
    month,
    incomeCents: sumBy(checks, (check) => check.depositCents),
    isEstimate: checks.some((check) => check.isReceivedEstimated),
  };
}

function listMonthCategories(budgetCategories, month) {
  return budgetCategories.filter((category) => category.month === month);
}

/**
 * Compares a result of `summarizeMonthIncome` with its month's categories. `remainingCents` is
 * negative when the plan exceeds the income.
 */
export function summarizeBudget(income, budgetCategories) {
  const categories = listMonthCategories(budgetCategories, income.month);
  const plannedCents = sumBy(categories, (category) => category.plannedCents);
  return { ...income, categories, plannedCents, remainingCents: income.incomeCents - plannedCents };
}

/**
 * Returns the income of the six months that end with `lastMonth`, oldest first, and its mean. The
 * mean excludes the months before the first of `payments`, which must be in date order.
 */
export function summarizeIncome(payments, ledger, lastMonth) {
  const months = listMonths(addMonths(lastMonth, 1 - HISTORY_MONTH_COUNT), HISTORY_MONTH_COUNT);
  const history = months.map((month) => summarizeMonthIncome(payments, ledger, month));
  const historyCents = sumBy(history, (entry) => entry.incomeCents);
  if (historyCents === 0) {
    return { history, averageIncomeCents: 0 };
  }
  const firstMonth = getMonth(payments[0].receivedDate);
  const monthCount = history.filter(({ month }) => month >= firstMonth).length;
  return { history, averageIncomeCents: Math.round(historyCents / monthCount) };
}

/**
 * Returns the ExpectedChecks that should arrive in `month`, earliest first. One that is past its
 * date but not yet overdue counts in the month of `today`.
 */
export function listMonthExpectedChecks(checks, month, today) {
  return checks
    .filter(({ expectedDate, isDelayed }) => getMonth(isDelayed ? today : expectedDate) === month)
    .sort((first, second) => compareStrings(first.expectedDate, second.expectedDate));
}

/** Estimates what the ExpectedChecks of `month` will deposit. A budget compares with no gross. */
export function sumMonthDepositCents(checks, month, today, taxRatePct) {
  return sumBy(listMonthExpectedChecks(checks, month, today), (check) =>
    getExpectedDepositCents(check, taxRatePct),
  );
}

/** Returns a category's id, equal on every device. `index` distinguishes duplicate names. */
export function deriveCategoryId({ month, name }, index) {
  return deriveId('budget_category', month, normalizeText(name), index);
}

/**
 * Returns the latest month before `month` that has a plan, or null, and copies of the categories of
 * that plan which `month` lacks.
 */
export function planBudgetCopy(budgetCategories, month) {
  const earlierMonths = budgetCategories
    .map((category) => category.month)
    .filter((other) => other < month);
  const sourceMonth = earlierMonths.sort(compareStrings).at(-1) ?? null;
  const existingCategories = listMonthCategories(budgetCategories, month);
  const sourcesByName = groupBy(listMonthCategories(budgetCategories, sourceMonth), ({ name }) =>
    normalizeText(name),
  );
  const copies = [...sourcesByName.values()].flatMap((sources) =>
    sources.map(({ name, plannedCents }, index) => ({
      id: deriveCategoryId({ month, name }, index),
      month,
      name,
      plannedCents,
    })),
  );
  // The id comparison finds a copy that was renamed afterward.
  const isMissing = (copy) =>
    !existingCategories.some(
      ({ id, name }) => id === copy.id || normalizeText(name) === normalizeText(copy.name),
    );
  return { sourceMonth, copies: copies.filter(isMissing) };
}
