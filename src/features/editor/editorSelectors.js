import { countDaysBetween } from '../../domain/dates';
import { countDaysBefore } from '../../domain/times/shootOrder';
import {
  selectProductionShoots,
  selectProfile,
  selectRates,
  selectDays,
} from '../../store/selectors';
import { createSelector, selectArgument } from '../../store/selectors/createSelector';

const NEAREST_PRODUCTION_COUNT = 4;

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

/** `(state, today)`: the few productions whose shoots are nearest to `today`, nearest first. */
export const selectNearestProductions = createSelector(
  [selectDays, selectArgument],
  (days, today) => {
    const lastPastIndex = countDaysBefore(days, today) - 1;
    const getDistance = (day) =>
      day ? Math.abs(countDaysBetween(today, day.shoot.date)) : Infinity;
    const productions = new Set();
    let pastIndex = lastPastIndex;
    let futureIndex = lastPastIndex + 1;
    // `days` is sorted by date, so this visits only the days around `today`.
    while (productions.size < NEAREST_PRODUCTION_COUNT && (days[pastIndex] || days[futureIndex])) {
      const isPastNearer = getDistance(days[pastIndex]) < getDistance(days[futureIndex]);
      productions.add(days[isPastNearer ? pastIndex-- : futureIndex++].production);
    }
    return [...productions];
  },
);
