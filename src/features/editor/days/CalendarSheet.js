import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { MonthGrid } from '../../../components/calendar/MonthGrid';
import { FieldError } from '../../../components/form/FieldError';
import { Sheet } from '../../../components/overlay/Sheet';
import { getMonth } from '../../../domain/dates';
import { useToday } from '../../../hooks/useToday';

export function CalendarSheet({
  initialDate,
  dateCount,
  errorMessage,
  getCellProps,
  onPressDate,
  onClose,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const [month, setMonth] = useState(getMonth(initialDate));
  return (
    <Sheet
      title={t('editor.days.calendar')}
      subtitle={t('editor.days.busyLegend')}
      onClose={onClose}
    >
      <MonthGrid
        month={month}
        today={today}
        caption={t('editor.days.selectedCount', { count: dateCount })}
        getCellProps={getCellProps}
        onChangeMonth={setMonth}
        onPressDate={onPressDate}
      />
      <FieldError message={errorMessage} />
      <Button label={t('common.done')} onPress={onClose} />
    </Sheet>
  );
}
