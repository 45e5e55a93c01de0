import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { SpreadRow } from './layout/SpreadRow';
import { useBreakpoints } from './layout/useBreakpoints';
import { Touchable } from './Touchable';
import { useTheme } from '../context/ThemeContext';
import { sumBy } from '../domain/collections';
import { radius, sizes, spacing } from '../theme';

const MAX_TITLE_LINES = 2;
const MAX_COMPACT_FIGURE_COUNT = 2;
const MAX_VALUE_CHARACTERS_PER_LINE = 30;
const LABEL_TO_VALUE_WIDTH_RATIO = 0.7;

/** The navy card that holds a screen's key amount. Its content uses the `inverse` color tokens. */
export function KeyCard({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.card, { backgroundColor: colors.surfaceInverse }, style]} {...viewProps} />
  );
}

export function InverseCaption(textProps) {
  return <AppText variant="caption" color="onSurfaceInverseVariant" {...textProps} />;
}

/** The largest figure on a screen, under an optional `label`. It shrinks to stay on one line. */
export function KeyAmount({ label, color = 'onSurfaceInverse', children }) {
  const amount = (
    <AppText variant="keyAmount" color={color} numberOfLines={1} adjustsFontSizeToFit>
      {children}
    </AppText>
  );
  return label ? (
    <View accessible>
      <InverseCaption>{label}</InverseCaption>
      {amount}
    </View>
  ) : (
    amount
  );
}

/** The title and caption of a card that leads with words instead of an amount. */
export function KeyHeading({ title, caption }) {
  return (
    <View>
      <AppText
        role="heading"
        variant="screenTitle"
        color="onSurfaceInverse"
        numberOfLines={MAX_TITLE_LINES}
      >
        {title}
      </AppText>
      <InverseCaption>{caption}</InverseCaption>
    </View>
  );
}

/**
 * Spreads secondary figures across the card. The last one is right-aligned if all fit on one line.
 * @param {{ label: string, value: string, color?: string }[]} props.figures Any other field, such as
 *   `onPress`, goes to the figure's container.
 */
export function KeyFigures({ figures }) {
  const { isCompact, isStacked } = useBreakpoints();
  const characterCount = sumBy(figures, ({ label, value }) =>
    Math.max(label.length * LABEL_TO_VALUE_WIDTH_RATIO, value.length),
  );
  const canWrap =
    figures.length > MAX_COMPACT_FIGURE_COUNT &&
    (isCompact || characterCount > MAX_VALUE_CHARACTERS_PER_LINE);
  const isSingleLine = !isStacked && !canWrap;

  return (
    <SpreadRow style={styles.figures}>
      {figures.map(({ label, value, color = 'onSurfaceInverse', ...containerProps }, index) => {
        const Container = containerProps.onPress ? Touchable : View;
        const align = isSingleLine && index > 0 && index === figures.length - 1 ? 'right' : 'left';
        return (
          <Container
            key={label}
            accessible
            style={[
              styles.figure,
              containerProps.onPress && styles.target,
              isStacked && styles.stackedFigure,
            ]}
            {...containerProps}
          >
            <InverseCaption align={align}>{label}</InverseCaption>
            <AppText variant="amount" color={color} align={align}>
              {value}
            </AppText>
          </Container>
        );
      })}
    </SpreadRow>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.xl, borderRadius: radius.sheet },
  figures: { alignItems: 'flex-end' },
  figure: { flexShrink: 1, justifyContent: 'flex-end' },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget },
  stackedFigure: { width: '100%' },
});
