import { useScaledWidth } from './useScaledWidth';
import { sizes } from '../../theme';

/** Whether the space is too narrow, or the text too large, for a row that fits a typical phone. */
export function useIsCompact() {
  return useScaledWidth() < sizes.compactBreakpoint;
}
