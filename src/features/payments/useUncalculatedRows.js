import { selectRowsWithoutPaycheck } from './paymentSelectors';
import { getShootStatus } from '../../domain/shoots/shootStatus';
import { useClockFilter } from '../../hooks/useClockFilter';
import { useStore } from '../../hooks/useStore';

function isWrappedShoot(shoot, clock) {
  return getShootStatus(shoot, clock) === 'wrapped';
}

/** Returns the rows of wrapped shoots that have no paycheck, the oldest first. */
export function useUncalculatedRows() {
  return useClockFilter(useStore(selectRowsWithoutPaycheck), isWrappedShoot);
}
