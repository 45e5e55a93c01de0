import { useTranslation } from 'react-i18next';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { TextButton } from '../../components/TextButton';
import { isUpcomingShoot } from '../../domain/shoots/shootStatus';
import { useStore } from '../../hooks/useStore';
import { useToday } from '../../hooks/useToday';
import { selectDays } from '../../store/selectors';

export function AddUpcomingButton() {
  const { t } = useTranslation();
  const rows = useStore(selectDays);
  const today = useToday();
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();

  function addUpcomingShoots() {
    const clock = { today, now: Date.now() };
    const upcomingRows = rows.filter(({ shoot }) => isUpcomingShoot(shoot, clock));
    return addShoots(upcomingRows.map(({ shoot }) => shoot.id));
  }

  return (
    <>
      <TextButton
        icon="calendar-outline"
        label={t('toolkit.calendar.addUpcoming')}
        isDisabled={isAdding}
        onPress={addUpcomingShoots}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
