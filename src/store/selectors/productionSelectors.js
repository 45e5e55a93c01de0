import { createSelector, hasSameItems } from './createSelector';
import { selectDays } from './daySelectors';
import { groupBy } from '../../domain/collections';
import { isPaid } from '../../domain/payments/paycheckStatus';
import { calculatePayrollDelays, getPayrollDelay } from '../../domain/payments/payrollDelay';
import { buildSearchText, normalizeText } from '../../domain/text';

const selectProductionsByTitle = createSelector(
  [(state) => state.productions],
  (productions) =>
    new Map(
      Object.values(productions).map((production) => [normalizeText(production.title), production]),
    ),
);

/** Returns the production with `title`, ignoring case, accents and spacing, or null. */
export function selectProductionByTitle(state, title) {
  return selectProductionsByTitle(state).get(normalizeText(title)) ?? null;
}

// An edit of unpaid work keeps this list's identity, so the medians are not calculated again.
export const selectPaidRows = createSelector(
  [selectDays],
  (rows) => rows.filter((row) => isPaid(row.payment)),
  { memoizeOptions: { resultEqualityCheck: hasSameItems } },
);

export const selectPayrollDelays = createSelector([selectPaidRows], calculatePayrollDelays);

/** Returns the days from a shoot of this production to its default expected date. */
export function selectDelayDays(state, production) {
  return getPayrollDelay(selectPayrollDelays(state), production.payrollCompany).delayDays;
}

/** Returns `{ production, shoots, searchText }` per production that has a shoot, latest first. */
export const selectPastProductions = createSelector([selectDays], (rows) => {
  const rowsByProduction = groupBy([...rows].reverse(), (row) => row.production);
  return [...rowsByProduction].map(([production, productionRows]) => ({
    production,
    shoots: productionRows.map((row) => row.shoot),
    searchText: buildSearchText([production.title]),
  }));
});
