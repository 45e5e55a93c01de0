import { useCalendar } from '@marceloterreiro/flash-calendar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DateCell } from './DateCell';
import { formatMonthAndYear } from '../../domain/dateFormat';
import { addMonths } from '../../domain/dates';
import { maxFontScales, spacing } from '../../theme';
import { AppText, Caption, MaxFontScaleContext } from '../AppText';
import { IconButton } from '../IconButton';

// The library's default creates an Intl formatter for each cell, which is slow on Hermes.
function formatDayNumber(date) {
  return String(date.getDate());
}

/**
 * One month of dates, Sunday first, under its title and the buttons that change the month.
 * @param {object} props
 * @param {string} props.month 'YYYY-MM'
 * @param {string} [props.caption] A line under the title.
 * @param {(date: string) => object} props.getCellProps Returns props for that date's `DateCell`.
 */
export function MonthGrid({ month, today, caption, getCellProps, onChangeMonth, onPressDate }) {
  const { t } = useTranslation();
  const { weeksList, weekDaysList } = useCalendar({
    calendarMonthId: `${month}-01`,
    getCalendarDayFormat: formatDayNumber,
  });

  return (
    <View>
      <View style={styles.header}>
        <AppText role="heading" aria-live="polite" variant="sectionTitle" style={styles.title}>
          {formatMonthAndYear(month)}
        </AppText>
        <IconButton
          icon="chevron-back"
          isRepeatable
          label={t('common.previousMonth')}
          onPress={() => onChangeMonth(addMonths(month, -1))}
        />
        <IconButton
          icon="chevron-forward"
          isRepeatable
          label={t('common.nextMonth')}
          onPress={() => onChangeMonth(addMonths(month, 1))}
        />
      </View>
      <Caption style={styles.caption}>{caption}</Caption>
      <MaxFontScaleContext value={maxFontScales.header}>
        <View aria-hidden style={styles.week}>
          {weekDaysList.map((initial, index) => (
            <Caption key={index} align="center" style={styles.column}>
              {initial}
            </Caption>
          ))}
        </View>
        {weeksList.map((week) => (
          <View key={week[0].id} style={styles.week}>
            {week.map(({ id: date, isDifferentMonth }) => (
              <View key={date} style={styles.column}>
                {!isDifferentMonth && (
                  <DateCell
                    date={date}
                    isToday={date === today}
                    onPress={() => onPressDate(date)}
                    {...getCellProps(date)}
                  />
                )}
              </View>
            ))}
          </View>
        ))}
      </MaxFontScaleContext>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
  },
  title: { flex: 1 },
  caption: { paddingHorizontal: spacing.xs, marginBottom: spacing.md },
  week: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0 },
});
