import isEqual from 'lodash.isequal';

import { CALENDAR_LINKS, selectCalendarLinks } from './calendarLinks';
import { buildCalendarEvent, getEventContent } from './eventContent';
import { createSerialQueue } from '../../store/createSerialQueue';
import { selectDay } from '../../store/selectors';

/** Writes shoots to the device's calendar one operation at a time, so none gets two events. */
export function createCalendarExporter({ store, actions }, calendar) {
  const enqueue = createSerialQueue();

  function saveLink(shootId, link) {
    return actions.setDeviceValue(CALENDAR_LINKS, shootId, link);
  }

  /** Finds an event exported before a sign-out, or by another device that shares the calendar. */
  async function findUnlinkedEventId(event) {
    const eventIds = await calendar.findEventIds(event);
    const links = Object.values(selectCalendarLinks(store.getState()));
    return eventIds.find((id) => !links.some((link) => link.calendarEventId === id));
  }

  /** Resolves with whether it created an event. */
  async function addShoot(shootId) {
    const row = selectDay(store.getState(), shootId);
    const link = selectCalendarLinks(store.getState())[shootId];
    if (!row || row.shoot.isCanceled || (link && (await calendar.hasEvent(link.calendarEventId)))) {
      return false;
    }
    const content = getEventContent(row);
    const event = buildCalendarEvent(content);
    const unlinkedEventId = await findUnlinkedEventId(event);
    if (unlinkedEventId) {
      await reconcileEvent({ shootId, calendarEventId: unlinkedEventId, content });
      return false;
    }
    const calendarEventId = await calendar.createEvent(event);
    try {
      await saveLink(shootId, { calendarEventId, content });
    } catch (error) {
      // An event without a link would never be updated, and a retry would duplicate it.
      await calendar.deleteEvent(calendarEventId);
      throw error;
    }
    return true;
  }

  /** Lists the events that differ from their shoots. A null `content` means "remove". */
  function listOutdatedEvents() {
    const state = store.getState();
    return Object.entries(selectCalendarLinks(state)).flatMap(([shootId, link]) => {
      const row = selectDay(state, shootId);
      const isAwaitingProduction = !row && shootId in state.shoots;
      const content = row && !row.shoot.isCanceled ? getEventContent(row) : null;
      return isAwaitingProduction || isEqual(content, link.content)
        ? []
        : [{ shootId, calendarEventId: link.calendarEventId, content }];
    });
  }

  async function reconcileEvent({ shootId, calendarEventId, content }) {
    if (!content) {
      await calendar.deleteEvent(calendarEventId);
      await saveLink(shootId, null);
    } else if (await calendar.hasEvent(calendarEventId)) {
      await calendar.updateEvent(calendarEventId, buildCalendarEvent(content));
      await saveLink(shootId, { calendarEventId, content });
    } else {
      // The actor deleted the event, and an edit must not recreate it.
      await saveLink(shootId, null);
    }
  }

  async function reconcileEvents() {
    const outdatedEvents = listOutdatedEvents();
    if (outdatedEvents.length === 0 || (await calendar.getPermission()) !== 'granted') {
      return;
    }
    const results = await Promise.allSettled(outdatedEvents.map(reconcileEvent));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) {
      throw failure.reason;
    }
  }

  return {
    /** Creates the missing events of `shootIds` and resolves with their count. */
    async addShoots(shootIds) {
      let addedCount = 0;
      for (const shootId of shootIds) {
        if (await enqueue(() => addShoot(shootId))) {
          addedCount += 1;
        }
      }
      return addedCount;
    },

    /** Updates and removes outdated events. One that fails stays outdated for the next call. */
    reconcileEvents: () => enqueue(reconcileEvents),
  };
}
