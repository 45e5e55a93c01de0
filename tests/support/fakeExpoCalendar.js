// A fake of expo-calendar/legacy with the faults of its Android implementation.
import { Platform } from 'react-native';

const NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
const CALENDAR = { id: 'default', allowsModifications: true, isVisible: true };

export const EntityTypes = { EVENT: 'event' };

export const nativeState = {};

export function resetNativeState() {
  Object.assign(nativeState, { eventsById: new Map(), leakedCursorCount: 0, parserTimes: null });
}

/** CalendarUtils.sdf is shared between threads, so a call can get the times of a parallel one. */
async function parseTimes({ startDate, endDate }) {
  nativeState.parserTimes = { startDate: startDate.toISOString(), endDate: endDate.toISOString() };
  await Promise.resolve();
  return nativeState.parserTimes;
}

/** RecurrenceRuleEntity throws on a rule without FREQ, and the alarms' cursor is never closed. */
function readEvent(event) {
  if (event.rrule !== undefined && !event.rrule.includes('FREQ=')) {
    throw new Error('java.lang.IndexOutOfBoundsException: Index: 1, Size: 1');
  }
  nativeState.leakedCursorCount += 1;
  return event;
}

export const getCalendarPermissionsAsync = async () => ({ granted: true });
export const getCalendarsAsync = async () => [CALENDAR];
export const getDefaultCalendarAsync = async () => CALENDAR;

export async function updateEventAsync(id, details) {
  nativeState.eventsById.set(id, { ...details, ...(await parseTimes(details)), id });
}

export async function createEventAsync(_calendarId, details) {
  const id = String(nativeState.eventsById.size + 1);
  await updateEventAsync(id, details);
  return id;
}

export async function getEventAsync(id) {
  if (!nativeState.eventsById.has(id)) {
    throw Object.assign(new Error(`No event has id=${id}`), { code: NOT_FOUND_CODE });
  }
  return readEvent(nativeState.eventsById.get(id));
}

export async function getEventsAsync(_calendarIds, startDate, endDate) {
  return [...nativeState.eventsById.values()]
    .filter((event) => new Date(event.startDate) >= startDate && new Date(event.endDate) <= endDate)
    .map(readEvent);
}
