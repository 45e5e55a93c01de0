import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { WeekdayTile } from './WeekdayTile';
import { AppText, MaxFontScaleContext } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { SpreadRow } from '../../../components/layout/SpreadRow';
import { useBreakpoints } from '../../../components/layout/useBreakpoints';
import { TextButton } from '../../../components/TextButton';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { formatLongDate, formatMediumDate, formatShortMonth } from '../../../domain/dateFormat';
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
  isSingleDate,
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
  const { isCompact } = useBreakpoints();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const weekDates = listWeekDates(visibleDate);
  const label = t('editor.days.date');
  const showsDate = isSingleDate && weekDates.includes(firstDate);
  const caption = showsDate ? formatMediumDate(firstDate) : formatWeekMonths(weekDates);
  const spokenCaption = showsDate ? formatLongDate(firstDate) : caption;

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
        <SpreadRow style={styles.header}>
          {!isCompact && <AppText variant="captionStrong">{title}</AppText>}
          <View style={styles.stepper}>
            <StepButton
              icon="chevron-back"
              label={t('editor.days.previousWeek')}
              onPress={() => onBrowse(addDays(visibleDate, -DAYS_PER_WEEK))}
            />
            <TextButton
              label={caption}
              aria-label={t('common.labeledValue', { label, value: spokenCaption })}
              color="onSurface"
              onPress={openPicker}
              style={styles.caption}
            />
            <StepButton
              icon="chevron-forward"
              label={t('editor.days.nextWeek')}
              onPress={() => onBrowse(addDays(visibleDate, DAYS_PER_WEEK))}
            />
          </View>
          <TextButton label={t('editor.days.calendar')} onPress={onOpenCalendar} />
        </SpreadRow>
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
  header: { gap: 0 },
  stepper: { flexDirection: 'row', alignItems: 'center' },
  // Fits a two-month caption, so that the step buttons do not move when the week changes.
  caption: { minWidth: 96 },
  stepButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  week: { flexDirection: 'row', marginHorizontal: -spacing.xxs / 2 },
});
