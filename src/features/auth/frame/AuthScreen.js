import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Path } from 'react-native-svg';

import { CompactBrandHeader, FullBrandHeader } from './BrandHeader';
import { AppText } from '../../../components/AppText';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { useTheme } from '../../../context/ThemeContext';
import { radius, spacing } from '../../../theme';

// In a shorter window the full header would push the primary action off the screen.
const FULL_HEADER_MIN_WINDOW_HEIGHT = 660;
// Space below the caret for the rest of the field, a link and the primary action.
const KEYBOARD_BOTTOM_OFFSET = 140;
const CURVE_WIDTHS = { compact: 140, full: 190, wide: 720 };
const CURVE_VIEW_BOX = { width: 190, height: 80 };
const CURVE_PATH = 'M0 80 C22 46 54 21 102 14 L190 0 V80 Z';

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
        bottomOffset={KEYBOARD_BOTTOM_OFFSET}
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

/** The amber shape in the lower right corner of its parent. */
function BrandCurve({ width, bottom }) {
  const { colors } = useTheme();
  const height = (width * CURVE_VIEW_BOX.height) / CURVE_VIEW_BOX.width;
  return (
    <View aria-hidden style={[styles.curve, { bottom }]}>
      <Svg
        width={width}
        height={height}
        viewBox={`0 0 ${CURVE_VIEW_BOX.width} ${CURVE_VIEW_BOX.height}`}
      >
        <Path d={CURVE_PATH} fill={colors.primary} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  curve: { position: 'absolute', right: 0 },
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
