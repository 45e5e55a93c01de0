import { lruMemoize } from 'reselect';

import { isUpcomingShoot } from '../../../domain/shoots/shootStatus';
import { getCurrentMinute, useClockValue } from '../../../hooks/useClockValue';
import { hasSameItems } from '../../../store/selectors/createSelector';

const listUpcomingIds = lruMemoize(
  (rows, today, now) =>
    rows.filter(({ shoot }) => isUpcomingShoot(shoot, { today, now })).map(({ shoot }) => shoot.id),
  { resultEqualityCheck: hasSameItems },
);

/** Returns the Set of ids of the upcoming shoots in `rows`. The caller renders when it changes. */
export function useUpcomingIds(rows, today) {
  return new Set(useClockValue(() => listUpcomingIds(rows, today, getCurrentMinute())));
}
