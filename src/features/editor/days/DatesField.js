import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { listWeekDates, WeekStrip } from './WeekStrip';
import { TIME_FIELD_NAMES } from '../../../common/times/ShootTimeFields';
import { Caption } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { FieldError } from '../../../components/form/FieldError';
import { useServices } from '../../../context/ServicesContext';
import { formatWeekdayDate } from '../../../domain/dateFormat';
import { listWeekdaysBetween, MAX_BOOKING_DAY_COUNT } from '../../../domain/shoots/booking';
import { listDaysOnDate } from '../../../domain/times/shootOrder';
import { useStore } from '../../../hooks/useStore';
import { useToday } from '../../../hooks/useToday';
import { selectDays } from '../../../store/selectors';
import { spacing } from '../../../theme';

/** Selects the form's `dates`, and warns of other shoots on those dates. */
export function DatesField({ form, autofill, shoot, allowsMultiple }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const dates = useWatch({ control: form.control, name: 'dates' });
  const { errors } = useFormState({ control: form.control });
  const days = useStore(selectDays);
  const [browsedDate, setBrowsedDate] = useState(null);
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);
  const visibleDate = browsedDate ?? shoot.date;
  const visibleDates = listWeekDates(visibleDate);
  const hiddenDateCount = dates.filter((date) => !visibleDates.includes(date)).length;
  const errorMessage = (errors.dates ?? errors.date)?.message;

  function listOtherDays(date) {
    return listDaysOnDate(days, date).filter(
      (day) => day.shoot.id !== shoot.id && !day.shoot.isCanceled,
    );
  }

  function enterDates(newDates) {
    haptics.signalSelection();
    form.setValue('date', newDates[0] ?? shoot.date, { shouldDirty: true });
    autofill.enterValue('dates', newDates);
    form.trigger(TIME_FIELD_NAMES);
  }

  function enterLimitedDates(unsortedDates) {
    const newDates = [...new Set(unsortedDates)].sort();
    if (newDates.length > MAX_BOOKING_DAY_COUNT) {
      const message = t('editor.errors.tooManyDays', { count: MAX_BOOKING_DAY_COUNT });
      form.setError('dates', { message });
    } else {
      enterDates(newDates);
    }
  }

  // The first press replaces the date that the form suggested.
  function toggleDate(date) {
    setBrowsedDate(date);
    if (!allowsMultiple || autofill.hasSuggestedDate()) {
      enterDates([date]);
    } else if (dates.includes(date)) {
      enterDates(dates.filter((chosenDate) => chosenDate !== date));
    } else {
      enterLimitedDates([...dates, date]);
    }
  }

  function addWeekdaysUntil(endDate) {
    const chosenDates = autofill.hasSuggestedDate() ? [] : dates;
    enterLimitedDates([
      ...chosenDates,
      ...listWeekdaysBetween(dates.at(-1) ?? shoot.date, endDate),
    ]);
  }

  function pickDate(date) {
    setBrowsedDate(date);
    if (dates.length > 1) {
      enterLimitedDates([...dates, date]);
    } else {
      enterDates([date]);
    }
  }

  function getCellProps(date) {
    const isChosen = dates.includes(date);
    const isBusy = listOtherDays(date).length > 0;
    const busyTone = isBusy ? 'info' : undefined;
    return {
      role: 'checkbox',
      'aria-checked': isChosen,
      tone: isChosen ? 'solid' : busyTone,
      hasDot: isBusy,
      description: isBusy ? t('editor.days.busy') : undefined,
    };
  }

  return (
    <View style={styles.field}>
      <WeekStrip
        visibleDate={visibleDate}
        firstDate={shoot.date}
        dates={dates}
        title={t(allowsMultiple ? 'editor.days.title' : 'editor.days.singleTitle')}
        getCellProps={getCellProps}
        onBrowse={setBrowsedDate}
        onPressDate={toggleDate}
        onPickDate={pickDate}
        onOpenCalendar={() => setIsCalendarOpen(true)}
      />
      {dates.length > 1 && hiddenDateCount > 0 && (
        <Caption>{t('editor.days.hiddenCount', { count: hiddenDateCount })}</Caption>
      )}
      <FieldError message={isCalendarOpen ? null : errorMessage} />
      <OverlapNotice days={dates.flatMap(listOtherDays)} />
      {isCalendarOpen && (
        <LazyCalendarSheet
          initialDate={visibleDate}
          dateCount={dates.length}
          errorMessage={errorMessage}
          getCellProps={getCellProps}
          onPressDate={toggleDate}
          onAddWeekdaysUntil={allowsMultiple ? addWeekdaysUntil : null}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </View>
  );
}

/** Loads the calendar library when the sheet opens, because loading it would delay the editor. */
function LazyCalendarSheet(sheetProps) {
  const { CalendarSheet } = require('./CalendarSheet');
  return <CalendarSheet {...sheetProps} />;
}

function OverlapNotice({ days }) {
  const { t } = useTranslation();
  const today = useToday();
  if (days.length === 0) {
    return null;
  }
  const [{ shoot, production }, ...otherDays] = days;
  const sentences = [
    t(shoot.isTentative ? 'editor.days.held' : 'editor.days.booked', {
      title: production.title,
      date: formatWeekdayDate(shoot.date, today),
    }),
    otherDays.length > 0 && t('editor.days.moreOverlaps', { count: otherDays.length }),
  ];
  return <Banner message={sentences.filter(Boolean).join(' ')} />;
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm, marginBottom: spacing.xs },
});
