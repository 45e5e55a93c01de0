import { groupBy } from '../../domain/collections';
import { countDaysBetween } from '../../domain/dates';
import {
  selectPastProductions,
  selectProductionShoots,
  selectProfile,
  selectRates,
  selectDays,
} from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

const selectShoots = createSelector([selectDays], (days) => days.map((day) => day.shoot));

/** Returns a new `History` (see shootDefaults.js) for a production, which may be null. */
export function selectHistory(state, production) {
  return {
    shoots: selectShoots(state),
    productionShoots: selectProductionShoots(state, production?.id),
    profile: selectProfile(state),
    rates: selectRates(state),
  };
}

/** `(state, today)`: `selectPastProductions`, sorted by the distance of the nearest shoot from `today`. */
export const selectNearestProductions = createSelector(
  [selectPastProductions, selectArgument],
  (pastProductions, today) =>
    pastProductions
      .map((pastProduction) => ({
        ...pastProduction,
        distanceDays: Math.min(
          ...pastProduction.shoots.map(({ date }) => Math.abs(countDaysBetween(today, date))),
        ),
      }))
      .sort((first, second) => first.distanceDays - second.distanceDays),
);

/** Returns a Map from each date to its Days that are not canceled. */
export const selectActiveDaysByDate = createSelector([selectDays], (days) =>
  groupBy(
    days.filter(({ shoot }) => !shoot.isCanceled),
    ({ shoot }) => shoot.date,
  ),
);
