import { createSelector, selectToday } from './createSelector';
import { selectDays } from './daySelectors';
import { findDueHold, groupHolds } from '../../domain/shoots/holds';

/** `(state, clock)`: see `groupHolds`. */
export const selectHolds = createSelector([selectDays, selectToday], groupHolds);

/** `(state, clock)`: see `findDueHold`. */
export const selectDueHold = createSelector([selectHolds, selectToday], findDueHold);

/** Returns the Hold that contains a shoot, or undefined. */
export function selectShootHold(state, clock, shootId) {
  return selectHolds(state, clock).find(({ days }) =>
    days.some(({ shoot }) => shoot.id === shootId),
  );
}
