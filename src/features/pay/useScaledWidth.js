import { useWindowDimensions } from 'react-native';

/** Below this scaled width, rows that fit a typical phone need a compact form. */
export const COMPACT_WIDTH = 360;

/** Returns the window's width divided by the font scale: large text acts as a narrow window. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
