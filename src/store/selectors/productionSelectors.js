import { createSelector } from './createSelector';
import { selectDays, selectDaysByProductionId } from './daySelectors';
import { groupBy } from '../../domain/collections';
import { createProductionLookup } from '../../domain/shoots/productionLookup';
import { buildSearchText } from '../../domain/text';

const NO_SHOOTS = [];

export const selectProductionLookup = createSelector(
  [(state) => state.productions, (state) => state.shoots, (state) => state.payments],
  (productions, shoots, payments) => createProductionLookup({ productions, shoots, payments }),
);

/**
 * Returns `{ production, days, shoots, searchText }` per production that has a shoot. The list and
 * each one's days and shoots are in descending date order.
 */
export const selectPastProductions = createSelector([selectDays], (allDays) => {
  const daysByProduction = groupBy([...allDays].reverse(), (day) => day.production);
  return [...daysByProduction].map(([production, days]) => ({
    production,
    days,
    shoots: days.map((day) => day.shoot),
    searchText: buildSearchText([production.title]),
  }));
});

const selectReversedShoots = createSelector(
  [(state, productionId) => selectDaysByProductionId(state).get(productionId)],
  (days) => days?.map(({ shoot }) => shoot).reverse() ?? NO_SHOOTS,
);

/** Returns a production's shoots, latest first. */
export function selectProductionShoots(state, productionId) {
  return productionId === undefined ? NO_SHOOTS : selectReversedShoots(state, productionId);
}

/** Returns a new array of the payments whose only live day is `shootId`. */
export function selectSolePayments(state, shootId) {
  return Object.values(state.payments).filter(
    ({ shootIds }) =>
      shootIds.includes(shootId) && shootIds.every((id) => id === shootId || !state.shoots[id]),
  );
}
