import { getWrapPhase } from '../../domain/shoots/shootStatus';
import { useClockValue } from '../../hooks/useClockValue';

/** Saving a paycheck confirms the wrap, so it is no longer offered for undo. */
export function useWrapPhase({ shoot, paycheck }) {
  const phase = useClockValue((now) => getWrapPhase(shoot, now));
  return { isEstimated: phase === 'estimated', canUndo: phase === 'recent' && !paycheck };
}
