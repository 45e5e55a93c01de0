import { lruMemoize, weakMapMemoize } from 'reselect';

import { useClockValue } from './useClockValue';
import { useToday } from './useToday';
import { hasSameItems } from '../store/selectors/createSelector';

// One cache for each predicate keeps its result's identity from minute to minute.
const getRowFilter = weakMapMemoize((isMatch) =>
  lruMemoize((rows, today, now) => rows.filter(({ shoot }) => isMatch(shoot, { today, now })), {
    resultEqualityCheck: hasSameItems,
  }),
);

/**
 * Returns the shoot `rows` that match at the current time. The caller renders when they change, not
 * each minute.
 * @param {(shoot: object, clock: { today: string, now: number }) => boolean} isMatch A module-level
 * function, used with one list of rows.
 */
export function useClockFilter(rows, isMatch) {
  const today = useToday();
  return useClockValue((now) => getRowFilter(isMatch)(rows, today, now));
}
