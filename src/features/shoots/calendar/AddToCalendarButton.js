import { useTranslation } from 'react-i18next';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { useIsInCalendar } from './useIsInCalendar';
import { Button } from '../../../components/Button';
import { useStore } from '../../../hooks/useStore';

/** Renders nothing for a canceled shoot. */
export function AddToCalendarButton({ shootId }) {
  const { t } = useTranslation();
  const isCanceled = useStore((state) => state.shoots[shootId]?.isCanceled);
  const isInCalendar = useIsInCalendar(shootId);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  if (isCanceled) {
    return null;
  }
  return (
    <>
      <Button
        variant="secondary"
        icon={isInCalendar ? 'checkmark-circle-outline' : 'calendar-outline'}
        label={isInCalendar ? t('toolkit.calendar.inCalendar') : t('toolkit.calendar.add')}
        isDisabled={isAdding}
        onPress={() => addShoots([shootId])}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
