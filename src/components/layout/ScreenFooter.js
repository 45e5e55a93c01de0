import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../context/ThemeContext';
import { sizes, spacing } from '../../theme';

/** The fixed bar with a screen's primary action. It rises with the keyboard. */
export function ScreenFooter({ onLayout, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const themeStyle = { backgroundColor: colors.surface, borderColor: colors.outline };
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View style={[styles.footer, themeStyle, { paddingBottom: insets.bottom }]}>
        <View onLayout={onLayout} style={styles.content}>
          {children}
        </View>
      </View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: 1 },
  content: {
    width: '100%',
    maxWidth: sizes.formMaxWidth,
    alignSelf: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
