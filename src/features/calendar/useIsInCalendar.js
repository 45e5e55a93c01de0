import { useEffect, useState } from 'react';

import { selectCalendarLinks } from './calendarLinks';
import { useServices } from '../../context/ServicesContext';
import { useStore } from '../../hooks/useStore';

/** Whether the shoot has an event. The actor can delete it in another app, so foreground rechecks. */
export function useIsInCalendar(shootId) {
  const { appState, calendar } = useServices();
  const eventId = useStore((state) => selectCalendarLinks(state)[shootId]?.calendarEventId);
  const [missingEventId, setMissingEventId] = useState(null);

  useEffect(() => {
    if (!eventId) {
      return undefined;
    }
    async function checkEvent() {
      // Without the permission the lookup rejects, and adding again explains that to the actor.
      const hasEvent = await calendar.hasEvent(eventId).catch(() => false);
      setMissingEventId(hasEvent ? null : eventId);
    }
    checkEvent();
    return appState.onForeground(checkEvent);
  }, [appState, calendar, eventId]);

  return Boolean(eventId) && eventId !== missingEventId;
}
