import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useTheme } from '../../../context/ThemeContext';
import { formatFullDate, formatShortWeekday } from '../../../domain/dateFormat';
import { getDayOfMonth } from '../../../domain/dates';
import { radius, sizes, spacing, tones } from '../../../theme';

/** One date of a `WeekStrip`. It takes the props of `DateCell`. */
export function WeekdayTile({
  date,
  isToday,
  tone = 'neutral',
  hasDot,
  description,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = tones[tone];
  const labelParts = [formatFullDate(date), isToday && t('common.today'), description];
  const borderColor = isToday ? colors.onSurface : colors.transparent;

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.target}
      {...touchableProps}
    >
      <View style={[styles.tile, { backgroundColor: colors[background], borderColor }]}>
        <AppText variant="overline" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
          {formatShortWeekday(date).toUpperCase()}
        </AppText>
        <AppText variant="sectionTitle" color={tone === 'neutral' ? 'onSurface' : foreground}>
          {getDayOfMonth(date)}
        </AppText>
        {hasDot ? <View style={[styles.dot, { backgroundColor: colors[foreground] }]} /> : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flex: 1, minWidth: 0, paddingHorizontal: spacing.xxs / 2 },
  tile: {
    minHeight: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.xs + spacing.xxs,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  dot: {
    position: 'absolute',
    bottom: spacing.xxs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.full,
  },
});
