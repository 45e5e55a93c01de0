import { countDaysBetween } from '../../domain/dates';
import {
  selectPastProductions,
  selectProfile,
  selectRates,
  selectDays,
} from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

/** Returns the second argument of `getDefaultRate`. */
export const selectRateSources = createSelector(
  [selectDays, selectProfile, selectRates],
  (rows, { defaultRates }, rates) => ({
    shoots: rows.map((row) => row.shoot),
    defaultRates,
    rates,
  }),
);

/** `(state, today)`: `selectPastProductions` by the days from `today` to each one's nearest shoot. */
export const selectCurrentProductions = createSelector(
  [selectPastProductions, selectArgument],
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

export function selectShootCount(state, productionId) {
  const match = selectPastProductions(state).find(
    ({ production }) => production.id === productionId,
  );
  return match?.shoots.length ?? 0;
}
