import { useScaledWidth } from './useScaledWidth';
import { sizes } from '../../theme';

/** Whether the text is so large that a label and its amount no longer fit side by side. */
export function useIsStacked() {
  return useScaledWidth() < sizes.stackedBreakpoint;
}
