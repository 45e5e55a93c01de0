import { formatCoordinatesInput } from '../../common/zone/coordinatesSchema';
import { formatClockTime } from '../../domain/dateFormat';
import { getCalendarEventTimes } from '../../domain/shoots/calendarEvent';
import { i18n } from '../../i18n';
import { joinDetails } from '../../i18n/joinDetails';

// The marker that identifies an event's shoot is the shoot's deep link. It is stored in `notes`,
// the only field that both platforms and every calendar service preserve.
const MARKER_PREFIX = 'callwrap://shoot/';
const MARKER_PATTERN = new RegExp(`${MARKER_PREFIX}([0-9a-f-]{36})`);

/** Returns the id of the shoot that a stored event is marked with, or null. */
export function findMarkedShootId({ notes }) {
  return MARKER_PATTERN.exec(notes)?.[1] ?? null;
}

/** Returns everything that a Day's event depends on. Comparing it needs no time zone lookup. */
export function getEventContent({ shoot, production }) {
  const { date, timeZone, callTime, isCallSecondOccurrence } = shoot;
  const { wrapTime, isWrapSecondOccurrence, wrapsNextDay } = shoot;
  return {
    shootId: shoot.id,
    title: production.title,
    location: shoot.locationLabel || formatCoordinatesInput(shoot),
    roleType: shoot.roleType,
    workType: shoot.workType,
    isTentative: shoot.isTentative,
    times: {
      date,
      timeZone,
      callTime,
      isCallSecondOccurrence,
      wrapTime,
      isWrapSecondOccurrence,
      wrapsNextDay,
    },
  };
}

function describeEvent({ roleType, workType, times: { callTime } }) {
  return joinDetails([
    i18n.t(`common.roles.${roleType}`),
    workType !== 'shoot' && i18n.t(`common.workTypes.${workType}`),
    callTime === null
      ? i18n.t('calendar.event.missingCall')
      : i18n.t('calendar.event.call', { time: formatClockTime(callTime) }),
    i18n.t('calendar.event.signature'),
  ]);
}

export function buildCalendarEvent(content) {
  const { shootId, title, location, isTentative, times } = content;
  return {
    title: isTentative ? i18n.t('calendar.event.holdTitle', { title }) : title,
    location,
    notes: `${describeEvent(content)}\n${MARKER_PREFIX}${shootId}`,
    ...getCalendarEventTimes(times),
  };
}

/** True when `storedEvent` is the event of `content` without the marker. */
export function isUnmarkedCopy(storedEvent, content) {
  const { title, startDate } = buildCalendarEvent(content);
  return (
    storedEvent.title === title &&
    storedEvent.startDate.getTime() === startDate.getTime() &&
    storedEvent.notes.trim() === describeEvent(content)
  );
}
