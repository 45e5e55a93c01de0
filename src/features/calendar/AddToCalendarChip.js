import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CalendarDeniedSheet } from './CalendarDeniedSheet';
import { selectCalendarLinks } from './calendarLinks';
import { useAddToCalendar } from './useAddToCalendar';
import { useCalendarExporter } from './useCalendarExporter';
import { AddChip } from '../../components/AddChip';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';

/** Returns true if the shoot's event exists. Rechecks on foreground: another app can delete it. */
function useIsInCalendar(shootId) {
  const { appState } = useServices();
  const exporter = useCalendarExporter();
  const eventId = useStore((state) => selectCalendarLinks(state)[shootId]?.calendarEventId);
  const [missingEventId, setMissingEventId] = useState(null);

  useEffect(() => {
    if (!eventId) {
      return undefined;
    }
    async function checkEvent() {
      // `hasEvent` rejects without the permission. The next press then shows CalendarDeniedSheet.
      const hasEvent = await exporter.hasEvent(eventId).catch(() => false);
      setMissingEventId(hasEvent ? null : eventId);
    }
    checkEvent();
    return appState.onForeground(checkEvent);
  }, [appState, exporter, eventId]);

  return Boolean(eventId) && eventId !== missingEventId;
}

export function AddToCalendarChip({ shootId }) {
  const { t } = useTranslation();
  const isInCalendar = useIsInCalendar(shootId);
  const { addShoots, isAdding, isDenied, dismissDenial } = useAddToCalendar();
  const icon = isInCalendar ? 'checkmark-circle-outline' : 'calendar-outline';
  return (
    <>
      <AddChip
        icon={icon}
        label={isInCalendar ? t('calendar.inCalendar') : t('calendar.add')}
        isDisabled={isAdding}
        onPress={() => addShoots([shootId])}
      />
      {isDenied && <CalendarDeniedSheet onClose={dismissDenial} />}
    </>
  );
}
