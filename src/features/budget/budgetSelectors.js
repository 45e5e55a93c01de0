import { compareStrings } from '../../domain/collections';
import {
  copyPreviousCategories,
  summarizeBudget,
  summarizeIncome,
} from '../../domain/planning/budget';
import { selectPaidRows } from '../../store/selectors';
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

/** `(state, month)`: see `summarizeBudget`. */
export const selectBudget = createSelector(
  [selectPaidRows, selectBudgetCategories, selectArgument],
  summarizeBudget,
);

/** `(state, month)`: see `copyPreviousCategories`. */
export const selectCopyableCategories = createSelector(
  [selectBudgetCategories, selectArgument],
  copyPreviousCategories,
);

/** `(state, lastMonth)`: see `summarizeIncome`. */
export const selectIncome = createSelector([selectPaidRows, selectArgument], summarizeIncome);
