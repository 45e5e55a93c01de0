import { selectRowsWithoutPaycheck } from './paymentSelectors';
import { isWrappedShoot } from '../../domain/shoots/shootStatus';
import { useClockFilter } from '../../hooks/useClockFilter';
import { useStore } from '../../hooks/useStore';

/** Returns the rows of wrapped shoots that have no paycheck, the oldest first. */
export function useUncalculatedRows() {
  return useClockFilter(useStore(selectRowsWithoutPaycheck), isWrappedShoot);
}
