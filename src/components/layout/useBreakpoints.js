import { createContext, use } from 'react';
import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

/** The width of the enclosing pane or column, or null for the window's. See `WidthProvider`. */
export const AvailableWidthContext = createContext(null);

/**
 * Returns the layout breakpoints that the current window and text size reach.
 * - `isWide`: the window fits the sidebar and two columns.
 * - `scaledWidth`: the available width divided by the font scale, so large text counts as narrow.
 * - `isCompact`: a row that fits a typical phone no longer fits.
 * - `isStacked`: a label and its amount no longer fit side by side.
 */
export function useBreakpoints() {
  const { width, fontScale } = useWindowDimensions();
  const scaledWidth = (use(AvailableWidthContext) ?? width) / fontScale;
  return {
    isWide: width >= sizes.wideBreakpoint,
    scaledWidth,
    isCompact: scaledWidth < sizes.compactBreakpoint,
    isStacked: scaledWidth < sizes.stackedBreakpoint,
  };
}
