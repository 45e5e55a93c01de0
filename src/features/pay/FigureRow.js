import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

// The rest of the row's width goes to the figures whose text needs it.
const EQUALLY_SHARED_PERCENT = 88;

/**
 * Centered figures in a row that wraps, each an optional icon above a value and its label.
 * @param {{ figures: { label: string, value: string, icon?: React.ReactNode }[] }} props
 * @param {boolean} [props.isAccessible] False inside a button, which has its own label.
 */
export function FigureRow({ figures, isAccessible = true }) {
  const minWidth = `${EQUALLY_SHARED_PERCENT / figures.length}%`;
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, icon }, index) => (
        <View key={index} accessible={isAccessible} style={[styles.figure, { minWidth }]}>
          {icon && <View style={styles.icon}>{icon}</View>}
          <AppText variant="amount">{value}</AppText>
          <AppText variant="caption" color="onSurfaceVariant">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xxs,
    rowGap: spacing.md,
    marginHorizontal: -spacing.md,
  },
  figure: { flexGrow: 1, alignItems: 'center' },
  icon: { marginBottom: spacing.xs },
});
