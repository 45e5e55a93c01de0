import { ScrollView, StyleSheet, View } from 'react-native';

import { ChartBar } from './ChartBar';
import { useTheme } from '../../context/ThemeContext';
import { formatCompactMoney } from '../../domain/money';
import { radius, sizes, spacing } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

/**
 * A chart of amounts in which one bar is selected. It spans its card's full width, and scrolls if
 * the card is too narrow to give each bar a full touch target.
 * @param {object} props
 * @param {{ key: string, axisLabel: string, description: string, totalCents: number,
 *   solidCents: number }[]} props.bars `description` is the bar's text alternative.
 * @param {number} props.height The height of the tallest bar.
 */
export function BarChart({ label, bars, height, selectedKey, onSelect }) {
  const { colors } = useTheme();
  const pointsPerCent = height / Math.max(1, ...bars.map((bar) => bar.totalCents));
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      style={styles.scroller}
      contentContainerStyle={styles.chart}
    >
      <View role="radiogroup" aria-label={label} style={styles.chart}>
        {bars.map((bar) => {
          const isSelected = bar.key === selectedKey;
          return (
            <Touchable
              key={bar.key}
              role="radio"
              aria-label={bar.description}
              aria-checked={isSelected}
              onPress={() => onSelect(bar.key)}
              style={[styles.column, isSelected && { backgroundColor: colors.surfaceVariant }]}
            >
              {bar.totalCents > 0 && <ChartLabel>{formatCompactMoney(bar.totalCents)}</ChartLabel>}
              <ChartBar
                totalHeight={bar.totalCents * pointsPerCent}
                solidHeight={bar.solidCents * pointsPerCent}
              />
              <ChartLabel color={isSelected ? 'onSurface' : 'onSurfaceVariant'}>
                {bar.axisLabel}
              </ChartLabel>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

// A column has no room for larger text; the selected bar's amounts are listed below the chart.
function ChartLabel(textProps) {
  return (
    <AppText
      variant="overline"
      align="center"
      maxFontSizeMultiplier={1}
      style={styles.label}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: spacing.xxs - spacing.lg },
  chart: { flexGrow: 1, flexDirection: 'row' },
  column: {
    width: sizes.touchTarget,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  label: { width: sizes.touchTarget, letterSpacing: -0.2 },
});
