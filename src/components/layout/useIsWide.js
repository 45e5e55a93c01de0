import { useWindowDimensions } from 'react-native';

import { sizes } from '../../theme';

/** Whether the window is wide enough for the sidebar and two-column layouts. */
export function useIsWide() {
  return useWindowDimensions().width >= sizes.wideBreakpoint;
}
