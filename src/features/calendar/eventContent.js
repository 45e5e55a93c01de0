import { formatClockTime } from '../../domain/dateFormat';
import { getCalendarEventTimes } from '../../domain/shoots/calendarEvent';
import { i18n } from '../../i18n';
import { formatCoordinatesInput } from '../../shared/zone/coordinatesSchema';

/** Returns everything that a shoot's event depends on. Comparing it needs no time zone lookup. */
export function getEventContent({ shoot, production }) {
  const { roleType, date, timeZone, callTime, wrapTime, wrapsNextDay } = shoot;
  return {
    title: production.title,
    location: shoot.locationLabel || formatCoordinatesInput(shoot),
    roleType,
    times: { date, timeZone, callTime, wrapTime, wrapsNextDay },
  };
}

export function buildCalendarEvent({ title, location, roleType, times }) {
  const notes = i18n.t('toolkit.calendar.eventNotes', {
    role: i18n.t(`common.roles.${roleType}`),
    callTime: formatClockTime(times.callTime),
  });
  return { title, location, notes, ...getCalendarEventTimes(times) };
}
