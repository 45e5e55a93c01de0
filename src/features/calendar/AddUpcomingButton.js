import { useTranslation } from 'react-i18next';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { TextButton } from '../../components/TextButton';
import { useClockSelector } from '../../hooks/useClockSelector';
import { selectUpcomingDays } from '../../store/selectors';

export function AddUpcomingButton() {
  const { t } = useTranslation();
  const upcomingDays = useClockSelector(selectUpcomingDays);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  return (
    <>
      <TextButton
        icon="calendar-outline"
        label={t('calendar.addUpcoming')}
        isDisabled={isAdding}
        onPress={() => addShoots(upcomingDays.map(({ shoot }) => shoot.id))}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
