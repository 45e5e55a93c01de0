import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { formatShortWeekday } from '../domain/dateFormat';
import { getDayOfMonth } from '../domain/dates';
import { maxFontScales, radius, spacing, tones } from '../theme';
import { AppText } from './AppText';

// Every tile is as wide as the widest weekday, so the titles beside them align.
const MAX_WEEKDAY_WIDTH = 30;

export function DateTile({ date, tone = 'neutral' }) {
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const { fontScale } = useWindowDimensions();
  const minWidth = MAX_WEEKDAY_WIDTH * Math.min(fontScale, maxFontScales.content) + 2 * spacing.sm;
  return (
    <View style={[styles.tile, { minWidth, backgroundColor: colors[background] }]}>
      <AppText variant="overline" color={foreground} style={styles.weekday}>
        {formatShortWeekday(date)}
      </AppText>
      <AppText variant="sectionTitle" color={tone === 'neutral' ? 'onSurface' : foreground}>
        {getDayOfMonth(date)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    minHeight: 50,
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radius.control,
  },
  weekday: { textTransform: 'uppercase' },
});
