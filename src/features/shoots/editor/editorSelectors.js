import { groupBy } from '../../../domain/collections';
import { countDaysBetween } from '../../../domain/dates';
import { buildSearchText } from '../../../domain/text';
import { selectProfile, selectRates, selectShootRows } from '../../../store/selectors';
import { createSelector } from '../../../store/selectors/createSelector';

/** Returns the second argument of `getDefaultRate`. */
export const selectRateSources = createSelector(
  [selectShootRows, selectProfile, selectRates],
  (rows, { defaultRates }, rates) => ({
    shoots: rows.map((row) => row.shoot),
    defaultRates,
    rates,
  }),
);

/** Returns `{ production, shoots, searchText }` per production that has a shoot, latest first. */
export const selectPastProductions = createSelector([selectShootRows], (rows) => {
  const rowsByProduction = groupBy([...rows].reverse(), (row) => row.production);
  return [...rowsByProduction].map(([production, productionRows]) => ({
    production,
    shoots: productionRows.map((row) => row.shoot),
    searchText: buildSearchText([production.title]),
  }));
});

/** Sorts `selectPastProductions` by the days between `today` and each one's nearest shoot. */
export const selectCurrentProductions = createSelector(
  [selectPastProductions, (state, today) => today],
  (pastProductions, today) =>
    pastProductions
      .map((pastProduction) => ({
        ...pastProduction,
        dayCount: Math.min(
          ...pastProduction.shoots.map(({ date }) => Math.abs(countDaysBetween(today, date))),
        ),
      }))
      .sort((first, second) => first.dayCount - second.dayCount),
);
