import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { FieldError } from '../../../components/form/FieldError';
import { EqualRow } from '../../../components/layout/EqualRow';
import { Sheet } from '../../../components/overlay/Sheet';
import { getMonth } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';

/**
 * Selects dates in a month grid.
 * @param {object} props
 * @param {?(endDate: string) => void} props.onAddWeekdaysUntil Receives the date that is pressed
 *   after "Weekdays until…". Null hides that button.
 */
export function CalendarSheet({
  initialDate,
  dateCount,
  errorMessage,
  getCellProps,
  onPressDate,
  onAddWeekdaysUntil,
  onClose,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(initialDate));
  const [isChoosingEnd, setIsChoosingEnd] = useState(false);

  function chooseEndDate(date) {
    setIsChoosingEnd(false);
    onAddWeekdaysUntil(date);
  }

  return (
    <Sheet
      title={t('editor.days.calendar')}
      subtitle={t('editor.days.busyLegend')}
      onClose={onClose}
    >
      <MonthGrid
        month={month}
        today={today}
        caption={
          isChoosingEnd
            ? t('editor.days.chooseEnd')
            : t('editor.days.selectedCount', { count: dateCount })
        }
        getCellProps={(date) => ({ ...getCellProps(date), isCentered: true })}
        onChangeMonth={setMonth}
        onPressDate={isChoosingEnd ? chooseEndDate : onPressDate}
      />
      <FieldError message={errorMessage} />
      <EqualRow>
        {onAddWeekdaysUntil && (
          <Button
            variant={isChoosingEnd ? 'tonal' : 'secondary'}
            label={t(isChoosingEnd ? 'editor.days.cancelEnd' : 'editor.days.weekdaysUntil')}
            onPress={() => setIsChoosingEnd(!isChoosingEnd)}
          />
        )}
        <Button label={t('common.done')} onPress={onClose} />
      </EqualRow>
    </Sheet>
  );
}
