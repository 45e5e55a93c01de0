// The package's root API cannot tell whether a stored event still exists: on iOS it returns a
// calendarItemIdentifier but looks up an eventIdentifier, and on Android it throws a TypeError.
import {
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarPermissionsAsync,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  getEventsAsync,
  requestCalendarPermissionsAsync,
  updateEventAsync,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import { createPermission } from './permissions';
import { MS_PER_DAY } from '../domain/dates';

const EVENT_NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';
// Android lists only the events that also end within the searched range.
const SEARCH_RANGE_MS = 2 * MS_PER_DAY;

async function findWritableCalendar() {
  if (Platform.OS === 'ios') {
    return getDefaultCalendarAsync();
  }
  // Android has no default calendar, and lists read-only ones such as holidays.
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  const writableCalendars = calendars.filter(({ allowsModifications }) => allowsModifications);
  if (writableCalendars.length === 0) {
    throw new Error(`None of the device's ${calendars.length} calendars is writable`);
  }
  return (
    writableCalendars.find(({ isVisible, isPrimary }) => isVisible && isPrimary) ??
    writableCalendars.find(({ isVisible }) => isVisible) ??
    writableCalendars[0]
  );
}

async function findEvent(id) {
  try {
    return await getEventAsync(id);
  } catch (error) {
    if (error.code === EVENT_NOT_FOUND_CODE) {
      return null;
    }
    throw error;
  }
}

// The text fields of an event are not nullable on iOS.
function buildDetails(event) {
  return { ...event, location: event.location ?? '', notes: event.notes ?? '' };
}

export const calendar = {
  ...createPermission({
    getResponse: getCalendarPermissionsAsync,
    requestResponse: requestCalendarPermissionsAsync,
  }),
  async createEvent(event) {
    const { id: calendarId } = await findWritableCalendar();
    return createEventAsync(calendarId, buildDetails(event));
  },
  async updateEvent(id, event) {
    const details = buildDetails(event);
    if (Platform.OS === 'ios') {
      // An update without `alarms` would remove the reminders that the user added.
      const storedEvent = await getEventAsync(id);
      details.alarms = storedEvent.alarms ?? [];
    }
    await updateEventAsync(id, details);
  },
  /** Returns the ids of the events, in any calendar, with this title, start and notes. */
  async findEventIds({ title, startDate, notes }) {
    const calendars = await getCalendarsAsync(EntityTypes.EVENT);
    const startTime = startDate.getTime();
    const events = await getEventsAsync(
      calendars.map(({ id }) => id),
      startDate,
      new Date(startTime + SEARCH_RANGE_MS),
    );
    return events
      .filter((event) => event.title === title && event.notes?.trim() === notes)
      .filter((event) => Date.parse(event.startDate) === startTime)
      .map(({ id }) => id);
  },
  hasEvent: async (id) => (await findEvent(id)) !== null,
  async deleteEvent(id) {
    if (await findEvent(id)) {
      await deleteEventAsync(id);
    }
  },
};
