import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { useIsInCalendar } from './useIsInCalendar';
import { Button } from '../../../components/Button';
import { useIsCompact } from '../../../components/layout/useIsCompact';
import { spacing } from '../../../theme';

export function AddToCalendarButton({ shootId }) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const isInCalendar = useIsInCalendar(shootId);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  const icon = isInCalendar ? 'checkmark-circle-outline' : 'calendar-outline';
  return (
    <>
      <Button
        variant="secondary"
        icon={isCompact ? undefined : icon}
        label={isInCalendar ? t('toolkit.calendar.inCalendar') : t('toolkit.calendar.add')}
        isDisabled={isAdding}
        onPress={() => addShoots([shootId])}
        style={styles.button}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: { paddingHorizontal: spacing.xs },
});
