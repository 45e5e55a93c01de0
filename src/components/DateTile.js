import { StyleSheet, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { formatShortMonth } from '../domain/dateFormat';
import { getDayOfMonth } from '../domain/dates';
import { radius, spacing, tones } from '../theme';
import { AppText } from './AppText';

export function DateTile({ date, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[background] }]}>
      <AppText variant="overline" color={foreground} style={styles.month}>
        {formatShortMonth(date)}
      </AppText>
      <AppText variant="sectionTitle" color={tone === 'neutral' ? 'onSurface' : foreground}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 46,
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  month: { textTransform: 'uppercase' },
});
