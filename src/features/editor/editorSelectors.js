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

/** Returns a Map from each date to its bookings and holds. */
export const selectActiveDaysByDate = createSelector([selectDays], (days) =>
  groupBy(
    days.filter(({ shoot }) => !shoot.isCanceled),
    ({ shoot }) => shoot.date,
  ),
);
