import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { formatFullDate } from '../../domain/dateFormat';
import { getDayOfMonth } from '../../domain/dates';
import { radius, sizes, spacing, tones } from '../../theme';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

const UNTINTED = { background: 'transparent', foreground: 'onSurface' };

/**
 * One date of a `MonthGrid`. Its accessible name is "Tuesday, January 19", then `description`.
 * @param {object} props The others, such as `role` and `aria-checked`, go to `Touchable`.
 * @param {keyof typeof tones} [props.tone]
 * @param {string} [props.caption] A few characters under the number.
 * @param {boolean} [props.isCentered] For a grid without captions, which need the space below.
 * @param {string} [props.description] What the tone, dot and caption mean, for screen readers.
 */
export function DateCell({
  date,
  isToday,
  tone,
  isDashed = false,
  isCentered = false,
  hasDot = false,
  caption,
  description,
  ...touchableProps
}) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { background, foreground } = tone ? tones[tone] : UNTINTED;
  const labelParts = [formatFullDate(date), isToday && t('common.today'), description];

  return (
    <Touchable
      aria-label={labelParts.filter(Boolean).join(', ')}
      style={styles.target}
      {...touchableProps}
    >
      <View
        style={[
          styles.cell,
          { backgroundColor: colors[background], borderColor: colors.transparent },
          isCentered && styles.centeredCell,
          isDashed && { borderStyle: 'dashed', borderColor: colors.onSurfaceVariant },
          isToday && { borderColor: colors.onSurface },
        ]}
      >
        <AppText variant={tone || caption ? 'bodyStrong' : 'body'} color={foreground}>
          {getDayOfMonth(date)}
        </AppText>
        {caption ? (
          <AppText variant="overline" color={foreground} numberOfLines={1} adjustsFontSizeToFit>
            {caption}
          </AppText>
        ) : null}
        {hasDot && <View style={[styles.dot, { backgroundColor: colors[foreground] }]} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { flexGrow: 1, padding: 1 },
  cell: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    paddingVertical: spacing.xxs + 1,
    borderRadius: radius.control,
    borderWidth: 1,
  },
  centeredCell: { justifyContent: 'center' },
  dot: {
    position: 'absolute',
    bottom: spacing.xs,
    width: spacing.xs,
    height: spacing.xs,
    borderRadius: radius.full,
  },
});
