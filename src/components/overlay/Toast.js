import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { radius, shadows, sizes, spacing, tones } from '../../theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { CurrentToastContext } from './ToastProvider';

const TONE_ICONS = { success: 'checkmark-circle', error: 'alert-circle' };

/** Draws the current toast at the top, where neither a sheet nor the keyboard covers it. */
export function Toast() {
  const toast = use(CurrentToastContext);
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  if (!toast) {
    return null;
  }

  const { background, foreground } = tones[toast.tone];
  return (
    <View style={[styles.frame, { top: insets.top + spacing.md }]}>
      <Animated.View
        role="status"
        entering={FadeIn}
        style={[styles.toast, { backgroundColor: colors[background] }]}
      >
        <Icon name={TONE_ICONS[toast.tone]} color={foreground} />
        <AppText variant="captionStrong" color={foreground} style={styles.message}>
          {toast.message}
        </AppText>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    ...shadows.floating,
    maxWidth: sizes.formMaxWidth,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.card,
  },
  message: { flexShrink: 1 },
});
