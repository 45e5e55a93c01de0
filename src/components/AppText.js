import { createContext, use } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { protectShortDetails } from '../i18n/joinDetails';
import { maxFontScales, typography } from '../theme';

export const MaxFontScaleContext = createContext(maxFontScales.content);

/**
 * @param {object} props
 * @param {keyof typeof typography} [props.variant]
 * @param {string} [props.color] A color token name.
 */
export function AppText({
  variant = 'body',
  color = 'onSurface',
  align,
  style,
  children,
  ...textProps
}) {
  const { colors } = useTheme();
  const maxFontScale = Math.min(
    use(MaxFontScaleContext),
    maxFontScales.variants[variant] ?? Infinity,
  );
  const isCaptionText = variant === 'caption' && typeof children === 'string';
  return (
    <Text
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        textProps.adjustsFontSizeToFit && styles.fitted,
        style,
      ]}
      {...textProps}
    >
      {isCaptionText ? protectShortDetails(children) : children}
    </Text>
  );
}

/** Secondary text. Renders nothing if `children` is null, undefined, false or ''. */
export function Caption(textProps) {
  const isEmpty = !textProps.children && textProps.children !== 0;
  return isEmpty ? null : <AppText variant="caption" color="onSurfaceVariant" {...textProps} />;
}

const styles = StyleSheet.create({
  // With a fixed lineHeight, iOS can fail to fit the text and shrink the font to its 4 pt minimum.
  fitted: { lineHeight: undefined },
});
