import { assertPermissionGranted, createFakePermission } from './permissions';

function serializeEvent(id, event) {
  return {
    ...event,
    id,
    startDate: event.startDate.toISOString(),
    endDate: event.endDate.toISOString(),
  };
}

export function removeCalendarEvent(deviceStore, id) {
  deviceStore.setState(({ calendarEvents }) => ({
    calendarEvents: calendarEvents.filter((event) => event.id !== id),
  }));
}

/** As on a phone, every event operation rejects without the calendar permission. */
export function createFakeCalendar({ deviceStore, createId }) {
  function readEvents() {
    assertPermissionGranted(deviceStore, 'calendar');
    return deviceStore.getState().calendarEvents;
  }

  return {
    ...createFakePermission(deviceStore, 'calendar'),
    async createEvent(event) {
      const id = createId();
      deviceStore.setState({ calendarEvents: [...readEvents(), serializeEvent(id, event)] });
      return id;
    },
    async updateEvent(id, event) {
      const storedEvents = readEvents();
      if (!storedEvents.some((storedEvent) => storedEvent.id === id)) {
        throw new Error(`No calendar event has id ${id}`);
      }
      deviceStore.setState({
        calendarEvents: storedEvents.map((storedEvent) =>
          storedEvent.id === id ? serializeEvent(id, event) : storedEvent,
        ),
      });
    },
    async listEvents(startDate, endDate) {
      return readEvents()
        .filter(
          (event) => new Date(event.startDate) >= startDate && new Date(event.endDate) <= endDate,
        )
        .map(({ id, title, notes, startDate: start }) => ({
          id,
          title,
          notes,
          startDate: new Date(start),
        }));
    },
    hasEvent: async (id) => readEvents().some((event) => event.id === id),
    async deleteEvent(id) {
      assertPermissionGranted(deviceStore, 'calendar');
      removeCalendarEvent(deviceStore, id);
    },
  };
}
