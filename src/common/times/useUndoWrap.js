import { useClockTransition } from './useClockTransition';
import { isPaidDay } from '../../domain/payments/checkStatus';
import { isRecentlyWrapped } from '../../domain/shoots/shootStatus';
import { useClockSelector } from '../../hooks/useClockSelector';

/** Returns the handler of Undo wrap until an hour after an unpaid Day's wrap, and otherwise null. */
export function useUndoWrap(day) {
  const { shoot } = day;
  const runTransition = useClockTransition(shoot);
  const isRecent = useClockSelector((_state, clock) => isRecentlyWrapped(shoot, clock));
  return isRecent && !isPaidDay(day) ? () => runTransition('undoWrap') : null;
}
