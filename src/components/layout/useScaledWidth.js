import { use } from 'react';
import { useWindowDimensions } from 'react-native';

import { AvailableWidthContext } from './WidthProvider';

/** Returns the available width divided by the font scale: large text acts as a narrow window. */
export function useScaledWidth() {
  const { width, fontScale } = useWindowDimensions();
  return (use(AvailableWidthContext) ?? width) / fontScale;
}
