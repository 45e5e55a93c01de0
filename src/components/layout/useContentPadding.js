import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

/** Returns the padding of scrolling content, clear of the home indicator. */
export function useContentPadding() {
  const insets = useSafeAreaInsets();
  return {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xxxl + insets.bottom,
  };
}
