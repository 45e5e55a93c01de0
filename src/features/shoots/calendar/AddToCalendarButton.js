import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { useAddToCalendar } from './useAddToCalendar';
import { useIsInCalendar } from './useIsInCalendar';
import { Button } from '../../../components/Button';
import { spacing } from '../../../theme';

// In half of a narrower window, the icon would wrap the label.
const MIN_ICON_WINDOW_WIDTH = 360;

export function AddToCalendarButton({ shootId }) {
  const { t } = useTranslation();
  const hasIcon = useWindowDimensions().width >= MIN_ICON_WINDOW_WIDTH;
  const isInCalendar = useIsInCalendar(shootId);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  const icon = isInCalendar ? 'checkmark-circle-outline' : 'calendar-outline';
  return (
    <>
      <Button
        variant="secondary"
        icon={hasIcon ? icon : null}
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
