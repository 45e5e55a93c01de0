import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { WeekdayTile } from './WeekdayTile';
import { formatDateSpan } from '../../../common/payments/describeCheck';
import { MaxFontScaleContext } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { formatLongDate, formatShortMonth } from '../../../domain/dateFormat';
import { addDays, DAYS_PER_WEEK, getWeekStart, getYear } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';
import { maxFontScales, sizes, spacing } from '../../../theme';

/** Returns the dates from Sunday to Saturday, as in the month grid, that contain `date`. */
export function listWeekDates(date) {
  const sunday = addDays(getWeekStart(addDays(date, 1)), -1);
  return Array.from({ length: DAYS_PER_WEEK }, (_item, index) => addDays(sunday, index));
}

/** "Feb 2027", "Jan–Feb 2027" */
function formatWeekMonths(weekDates) {
  const months = new Set(weekDates.map(formatShortMonth));
  return `${[...months].join('–')} ${getYear(weekDates.at(-1))}`;
}

/**
 * Shows the week of `visibleDate`. Its caption opens the platform's date picker at `firstDate`.
 * @param {{ getCellProps: (date: string) => object }} props The same as for `MonthGrid`.
 */
export function WeekStrip({
  visibleDate,
  firstDate,
  dates,
  title,
  getCellProps,
  onBrowse,
  onPressDate,
  onPickDate,
  onOpenCalendar,
}) {
  const { t } = useTranslation();
  const { DateTimePicker } = useServices();
  const today = useToday();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekDates = listWeekDates(visibleDate);
  const label = t('editor.days.date');
  const showsDates = dates.length > 0 && dates.every((date) => weekDates.includes(date));
  const caption = showsDates
    ? formatDateSpan(dates[0], dates.at(-1), today)
    : formatWeekMonths(weekDates);
  const spokenCaption = showsDates && dates.length === 1 ? formatLongDate(firstDate) : caption;

  function openPicker() {
    Keyboard.dismiss();
    setIsPickerOpen(true);
  }

  function confirmDate(date) {
    setIsPickerOpen(false);
    onPickDate(date);
  }

  return (
    <MaxFontScaleContext value={maxFontScales.header}>
      <View>
        <View style={styles.header}>
          <TextButton
            label={caption}
            aria-label={t('common.labeledValue', { label, value: spokenCaption })}
            variant="bodyStrong"
            color="onSurface"
            onPress={openPicker}
            style={styles.caption}
          />
          <StepButton
            icon="chevron-back"
            label={t('editor.days.previousWeek')}
            onPress={() => onBrowse(addDays(visibleDate, -DAYS_PER_WEEK))}
          />
          <StepButton
            icon="chevron-forward"
            label={t('editor.days.nextWeek')}
            onPress={() => onBrowse(addDays(visibleDate, DAYS_PER_WEEK))}
          />
          <TextButton label={t('editor.days.moreDates')} onPress={onOpenCalendar} />
        </View>
        <View role="group" aria-label={title} style={styles.week}>
          {weekDates.map((date) => (
            <WeekdayTile
              key={date}
              date={date}
              isToday={date === today}
              onPress={() => onPressDate(date)}
              {...getCellProps(date)}
            />
          ))}
        </View>
        {isPickerOpen && (
          <DateTimePicker
            mode="date"
            label={label}
            value={firstDate}
            onConfirm={confirmDate}
            onDismiss={() => setIsPickerOpen(false)}
          />
        )}
      </View>
    </MaxFontScaleContext>
  );
}

function StepButton({ icon, label, onPress }) {
  return (
    <Touchable aria-label={label} isRepeatable onPress={onPress} style={styles.stepButton}>
      <Icon name={icon} color="onSurfaceVariant" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center' },
  caption: { flex: 1, justifyContent: 'flex-start' },
  stepButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  week: { flexDirection: 'row', marginHorizontal: -spacing.xxs / 2 },
});
