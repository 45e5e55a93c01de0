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

import { getTimeZone } from './getTimeZone';
import { createPermission } from './permissions';
import { getDateInZone, getTimestamp } from '../domain/dates';

const EVENT_NOT_FOUND_CODE = Platform.OS === 'ios' ? 'ERR_EVENT_NOT_FOUND' : 'E_EVENT_NOT_FOUND';

// Excludes read-only calendars, such as holidays, which cannot contain an exported shoot.
async function listWritableCalendars() {
  const calendars = await getCalendarsAsync(EntityTypes.EVENT);
  return calendars.filter(({ allowsModifications }) => allowsModifications);
}

async function findWritableCalendar() {
  if (Platform.OS === 'ios') {
    return getDefaultCalendarAsync();
  }
  // Android has no default calendar.
  const writableCalendars = await listWritableCalendars();
  if (writableCalendars.length === 0) {
    throw new Error('No calendar on this device is writable');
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

// Android stores an all-day event between UTC midnights. iOS reads its dates in the device's zone,
// and includes the end date.
function buildIosAllDayTimes({ startDate }) {
  // An update without `timeZone` would keep the zone of the timed event that it replaces.
  const timeZone = getTimeZone();
  const date = getDateInZone(startDate.getTime(), 'UTC');
  const localMidnight = new Date(getTimestamp(date, '00:00', timeZone));
  return { startDate: localMidnight, endDate: localMidnight, timeZone };
}

function buildDetails(event) {
  // The text fields of an event are not nullable on iOS.
  const details = { ...event, location: event.location ?? '', notes: event.notes ?? '' };
  if (Platform.OS === 'android') {
    // Without `endTimeZone`, Android uses the device's zone for the end time.
    return { ...details, endTimeZone: event.timeZone };
  }
  return event.allDay ? { ...details, ...buildIosAllDayTimes(event) } : details;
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
    // An update without `alarms` would remove the reminders that the user added.
    const { alarms } = await getEventAsync(id);
    await updateEventAsync(id, { ...buildDetails(event), alarms: alarms ?? [] });
  },
  /** Returns the `{ id, title, notes, startDate }` of the events that lie within the range. */
  async listEvents(startDate, endDate) {
    const calendarIds = (await listWritableCalendars()).map(({ id }) => id);
    // `getEventsAsync` rejects an empty list.
    const events =
      calendarIds.length > 0 ? await getEventsAsync(calendarIds, startDate, endDate) : [];
    return events.map((event) => ({
      id: event.id,
      title: event.title,
      notes: event.notes ?? '',
      startDate: new Date(event.startDate),
    }));
  },
  hasEvent: async (id) => (await findEvent(id)) !== null,
  async deleteEvent(id) {
    if (await findEvent(id)) {
      await deleteEventAsync(id);
    }
  },
};
