import { createSelector } from './createSelector';
import { selectDays } from './daySelectors';
import { groupBy } from '../../domain/collections';
import { buildSearchText, normalizeText } from '../../domain/text';

const NO_SHOOTS = [];

const selectProductionsByTitle = createSelector([(state) => state.productions], (productions) =>
  groupBy(Object.values(productions), ({ title }) => normalizeText(title)),
);

function listProductionsWithTitle(state, title) {
  return selectProductionsByTitle(state).get(normalizeText(title)) ?? [];
}

/** A production is never deleted: without shoots or payments it is left out of every list. */
function isListed(state, production) {
  return [state.shoots, state.payments].some((records) =>
    Object.values(records).some(({ productionId }) => productionId === production.id),
  );
}

/** Returns the production with `title`, ignoring case, accents and spacing, or null. */
export function selectProductionByTitle(state, title) {
  const matches = listProductionsWithTitle(state, title);
  // A rename can take the title of an unlisted production.
  const listedMatch = matches.length > 1 ? matches.find((match) => isListed(state, match)) : null;
  return listedMatch ?? matches[0] ?? null;
}

/** Returns the production that the one with `id` merges into when renamed to `title`, or null. */
export function selectMergeTarget(state, id, title) {
  const matches = listProductionsWithTitle(state, title);
  return matches.find((match) => match.id !== id && isListed(state, match)) ?? null;
}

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

/** Returns a production's shoots, latest first. */
export function selectProductionShoots(state, productionId) {
  const match = selectPastProductions(state).find(
    ({ production }) => production.id === productionId,
  );
  return match?.shoots ?? NO_SHOOTS;
}

/** Returns a new array of the payments whose only live day is `shootId`. */
export function selectSolePayments(state, shootId) {
  return Object.values(state.payments).filter(
    ({ shootIds }) =>
      shootIds.includes(shootId) && shootIds.every((id) => id === shootId || !state.shoots[id]),
  );
}
