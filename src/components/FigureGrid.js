import { StyleSheet, View } from 'react-native';

import { AppText, Caption } from './AppText';
import { clampNumber, PERCENT } from '../domain/arithmetic';
import { spacing } from '../theme';
import { useBreakpoints } from './layout/useBreakpoints';

const MAX_COLUMN_COUNT = 4;
const MIN_WINDOW_WIDTH_PER_COLUMN = 80;

/**
 * Centered figures in equally filled rows, each an optional icon above a value and its label.
 * @param {object} props
 * @param {{ label: string, value: string, icon?: React.ReactNode,
 *   isMuted?: boolean }[]} props.figures
 * @param {boolean} [props.isAccessible] False inside a button, which has its own label.
 */
export function FigureGrid({ figures, isAccessible = true }) {
  const { isCompact, scaledWidth } = useBreakpoints();
  const availableColumnCount = Math.floor(scaledWidth / MIN_WINDOW_WIDTH_PER_COLUMN);
  const rowCount = Math.ceil(
    figures.length / clampNumber(availableColumnCount, 1, MAX_COLUMN_COUNT),
  );
  const width = `${Math.floor(PERCENT / Math.ceil(figures.length / rowCount))}%`;
  const valueVariant = isCompact ? 'captionStrong' : 'amount';
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, icon, isMuted }, index) => (
        <View key={index} accessible={isAccessible} style={[styles.figure, { width }]}>
          <Caption align="center">{label}</Caption>
          <AppText
            variant={valueVariant}
            color={isMuted ? 'onSurfaceVariant' : 'onSurface'}
            align="center"
          >
            {value}
          </AppText>
          {icon && <View style={styles.icon}>{icon}</View>}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  // Reversed, so that a screen reader reads the label before the value.
  figure: { flexDirection: 'column-reverse', alignItems: 'center', justifyContent: 'flex-end' },
  icon: { marginBottom: spacing.xs },
});
