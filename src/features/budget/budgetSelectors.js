import { compareStrings } from '../../domain/collections';
import {
  planBudgetCopy,
  summarizeBudget,
  summarizeIncome,
  summarizeMonthIncome,
} from '../../domain/planning/budget';
import { selectDatedPayments, selectLedger } from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

/** The categories of every month, the largest amount first. */
export const selectBudgetCategories = createSelector(
  [(state) => state.budgetCategories],
  (categories) =>
    Object.values(categories).sort(
      (first, second) =>
        second.plannedCents - first.plannedCents || compareStrings(first.name, second.name),
    ),
);

const selectMonthIncome = createSelector(
  [selectDatedPayments, selectLedger, selectArgument],
  summarizeMonthIncome,
);

/** `(state, month)`: see `summarizeBudget`. */
export const selectBudget = createSelector(
  [selectMonthIncome, selectBudgetCategories],
  summarizeBudget,
);

/** `(state, month)`: see `planBudgetCopy`. */
export const selectBudgetCopy = createSelector(
  [selectBudgetCategories, selectArgument],
  planBudgetCopy,
);

/** `(state, lastMonth)`: see `summarizeIncome`. */
export const selectIncome = createSelector(
  [selectDatedPayments, selectLedger, selectArgument],
  summarizeIncome,
);
