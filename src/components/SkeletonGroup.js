import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Stacks `Skeleton`s, which screen readers announce once as `label`. */
export function SkeletonGroup({ label, style, children }) {
  return (
    <View accessible role="progressbar" aria-label={label} style={[styles.group, style]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.sm },
});
