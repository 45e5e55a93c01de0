import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { spacing } from '../../theme';

const MIN_FIGURE_WIDTH = 60;

/**
 * Centered figures in a row that wraps, each an optional icon above a value and its label.
 * @param {{ figures: { label: string, value: string, icon?: React.ReactNode }[] }} props
 */
export function FigureRow({ figures }) {
  return (
    <View style={styles.row}>
      {figures.map(({ label, value, icon }, index) => (
        <View key={index} style={styles.figure}>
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
  figure: { flexGrow: 1, minWidth: MIN_FIGURE_WIDTH, alignItems: 'center' },
  icon: { marginBottom: spacing.xs },
});
