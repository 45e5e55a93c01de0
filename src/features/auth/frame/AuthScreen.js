import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandCurve } from './BrandCurve';
import { CompactBrandHeader, FullBrandHeader } from './BrandHeader';
import { AppText } from '../../../components/AppText';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { useTheme } from '../../../context/ThemeContext';
import { radius, spacing } from '../../../theme';

// In a shorter window the full header would push the primary action off the screen.
const FULL_HEADER_MIN_WINDOW_HEIGHT = 660;
// Room under the caret for the rest of the field, a link and the primary action.
const KEYBOARD_CLEARANCE = 140;
const CURVE_WIDTHS = { compact: 140, full: 190, wide: 720 };

/**
 * The frame of the signed-out screens: a navy header above a sheet, which is a centered card in a
 * wide window.
 * @param {{ badge?: React.ReactNode, email?: string }} props `badge` is shown above the title, and
 *   `email` on its own line after the message, where a typo stands out.
 */
export function AuthScreen({
  title,
  message,
  email,
  badge,
  hasFullHeader = false,
  onBack,
  children,
}) {
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const { isWide } = useBreakpoints();
  const isTall = useWindowDimensions().height >= FULL_HEADER_MIN_WINDOW_HEIGHT;
  const headerSize = hasFullHeader && isTall ? 'full' : 'compact';
  // The inset is outside the scroll view, so the sheet never passes under the light status bar.
  const screenStyle = {
    backgroundColor: isDark ? colors.background : colors.surfaceInverse,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const sheetStyle = { backgroundColor: colors.surface, paddingBottom: insets.bottom + spacing.lg };

  return (
    <View style={[styles.screen, screenStyle]}>
      {isWide && <BrandCurve width={CURVE_WIDTHS.wide} bottom={0} />}
      <KeyboardAwareScrollView
        bounces={false}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <View>
          {!isWide && <BrandCurve width={CURVE_WIDTHS[headerSize]} bottom={-radius.sheet} />}
          {headerSize === 'full' ? <FullBrandHeader /> : <CompactBrandHeader onBack={onBack} />}
        </View>
        <View style={[styles.sheet, sheetStyle, isWide && styles.card]}>
          <View style={styles.titles}>
            {badge}
            <AppText role="heading" variant="screenTitle" align="center">
              {title}
            </AppText>
            {message ? (
              <AppText color="onSurfaceVariant" align="center" style={styles.message}>
                {message}
                {email ? <AppText variant="bodyStrong">{`\n${email}`}</AppText> : null}
              </AppText>
            ) : null}
          </View>
          {children}
        </View>
      </KeyboardAwareScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  content: { flexGrow: 1 },
  wideContent: {
    width: 480,
    alignSelf: 'center',
    justifyContent: 'center',
    paddingBottom: spacing.xxxl,
  },
  sheet: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.xl,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  card: {
    flexGrow: 0,
    paddingTop: spacing.xxxl,
    paddingBottom: spacing.xxxl,
    paddingHorizontal: spacing.xxxl,
    borderRadius: radius.sheet,
  },
  titles: { alignItems: 'center', gap: spacing.sm },
  message: { maxWidth: '100%', marginBottom: spacing.xs },
});
