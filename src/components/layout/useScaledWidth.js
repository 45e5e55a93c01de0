import { useWindowDimensions } from 'react-native';

/** Returns the window's width divided by the font scale: large text acts as a narrow window. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale;
}
