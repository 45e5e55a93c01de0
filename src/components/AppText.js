import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { typography } from '../theme';

// Display sizes are already large, so they grow less than body text under large-text settings.
const MAX_FONT_SCALES = { keyAmount: 1.2, screenTitle: 1.5 };
const DEFAULT_MAX_FONT_SCALE = 2;

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A color token name.
 */
export function AppText({ variant = 'body', color = 'onSurface', align, style, ...textProps }) {
  const { colors } = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? DEFAULT_MAX_FONT_SCALE}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // iOS scales the font but not lineHeight, so a rounding error in the height would give 4 pt text.
  fitted: { lineHeight: undefined },
});
