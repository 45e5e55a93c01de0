import { useTranslation } from 'react-i18next';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { useIsInCalendar } from './useIsInCalendar';
import { Button } from '../../components/Button';

export function AddToCalendarButton({ shootId }) {
  const { t } = useTranslation();
  const isInCalendar = useIsInCalendar(shootId);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  const icon = isInCalendar ? 'checkmark-circle-outline' : 'calendar-outline';
  return (
    <>
      <Button
        variant="secondary"
        icon={icon}
        label={isInCalendar ? t('calendar.inCalendar') : t('calendar.add')}
        isDisabled={isAdding}
        onPress={() => addShoots([shootId])}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
