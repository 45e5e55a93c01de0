import { groupHolds } from '../../../domain/shoots/holds';
import { selectDays } from '../../../store/selectors';
import { createSelector, selectToday } from '../../../store/selectors/createSelector';

/** `(state, clock)`: see `groupHolds`. */
export const selectHolds = createSelector([selectDays, selectToday], groupHolds);

/** Returns the Hold that contains a shoot, or undefined. */
export function selectShootHold(state, clock, shootId) {
  return selectHolds(state, clock).find(({ days }) =>
    days.some(({ shoot }) => shoot.id === shootId),
  );
}
