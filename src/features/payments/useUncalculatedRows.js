import { lruMemoize } from 'reselect';

import { selectRowsWithoutPaycheck } from './paymentSelectors';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { getCurrentMinute, useClockValue } from '../../hooks/useClockValue';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { hasSameItems } from '../../store/selectors/createSelector';

const filterWrappedRows = lruMemoize(
  (rows, today, now) =>
    rows.filter(({ shoot }) => getShootStatus(shoot, { today, now }) === 'wrapped'),
  { resultEqualityCheck: hasSameItems },
);

/**
 * Returns the rows of wrapped shoots that have no paycheck, the oldest first. The caller renders
 * when they change, not each minute.
 */
export function useUncalculatedRows() {
  const today = useToday();
  const rows = useStore(selectRowsWithoutPaycheck);
  return useClockValue(() => filterWrappedRows(rows, today, getCurrentMinute()));
}
