import isEqual from 'lodash.isequal';
import { weakMapMemoize } from 'reselect';

import { CALENDAR_LINKS, REMOVED_EVENT_LINK, selectCalendarLinks } from './calendarLinks';
import {
  buildCalendarEvent,
  findMarkedShootId,
  getEventContent,
  isUnmarkedCopy,
} from './eventContent';
import { groupBy } from '../../domain/collections';
import { MS_PER_DAY } from '../../domain/dates';
import { createSerialQueue } from '../../store/createSerialQueue';
import { selectDay } from '../../store/selectors';

const SEARCH_RADIUS_MS = 366 * MS_PER_DAY;
// On Android a search leaks a database cursor for each event that it returns.
const SEARCH_INTERVAL_MS = MS_PER_DAY;
// A shoot's event lies within this radius of UTC midnight on its date, in every time zone.
const SHOOT_SEARCH_RADIUS_MS = 3 * MS_PER_DAY;

// Memoized, because each store change compares every link with its day.
const isLinkCurrent = weakMapMemoize((link, day) => isEqual(link.content, getEventContent(day)));

/**
 * Writes shoots to the device's calendar. It makes one native call at a time, so that no shoot gets
 * two events, and because parallel calls on Android share a date parser and can swap their times.
 */
export function createCalendarExporter({ store, actions }, calendar) {
  const enqueue = createSerialQueue();
  // The last search's events by shoot id. They include those added before a sign-out, or by another
  // device that shares the calendar.
  let markedEvents = new Map();
  let searchedAt = -Infinity;

  const getLinks = () => selectCalendarLinks(store.getState());
  const saveLink = (shootId, link) => actions.setDeviceValue(CALENDAR_LINKS, shootId, link);

  /**
   * On Android one unrelated event with a malformed recurrence rule fails the whole search. The
   * result is then empty, and the exporter relies on the stored event ids.
   */
  function listEventsAround(timestamp, radiusMs) {
    return calendar
      .listEvents(new Date(timestamp - radiusMs), new Date(timestamp + radiusMs))
      .catch(() => []);
  }

  async function searchMarkedEvents() {
    searchedAt = Date.now();
    const events = await listEventsAround(searchedAt, SEARCH_RADIUS_MS);
    markedEvents = groupBy(events.filter(findMarkedShootId), findMarkedShootId);
  }

  /** Two devices can each add an event before their calendars sync, so a shoot can have several. */
  async function findEventIds(shootId) {
    const markedIds = (markedEvents.get(shootId) ?? []).map(({ id }) => id);
    const ids = [...new Set([getLinks()[shootId]?.calendarEventId, ...markedIds])].filter(Boolean);
    const existingIds = [];
    for (const id of ids) {
      if (await calendar.hasEvent(id)) {
        existingIds.push(id);
      }
    }
    return existingIds;
  }

  /** Finds the shoot's event if it is outside SEARCH_RADIUS_MS or has no marker. */
  async function findEventOnDate(content) {
    const events = await listEventsAround(Date.parse(content.times.date), SHOOT_SEARCH_RADIUS_MS);
    const linkedIds = Object.values(getLinks()).map((link) => link.calendarEventId);
    return events.find(
      (event) =>
        findMarkedShootId(event) === content.shootId ||
        (!linkedIds.includes(event.id) && isUnmarkedCopy(event, content)),
    );
  }

  async function updateEvents(eventIds, content) {
    for (const id of eventIds) {
      await calendar.updateEvent(id, buildCalendarEvent(content));
    }
    await saveLink(content.shootId, { calendarEventId: eventIds[0], content });
  }

  /** Creates the event if none exists. Resolves with true if it created one. */
  async function ensureEvent(content) {
    const { shootId } = content;
    const eventId = (await findEventIds(shootId))[0] ?? (await findEventOnDate(content))?.id;
    if (eventId) {
      if (eventId !== getLinks()[shootId]?.calendarEventId) {
        await updateEvents([eventId], content);
      }
      return false;
    }
    const calendarEventId = await calendar.createEvent(buildCalendarEvent(content));
    try {
      await saveLink(shootId, { calendarEventId, content });
    } catch (error) {
      // Rolls back the event, because the caller reports that the export failed.
      await calendar.deleteEvent(calendarEventId);
      throw error;
    }
    return true;
  }

  /** Lists the events that differ from their shoots. A null `content` means "remove". */
  function listOutdatedEvents() {
    const links = getLinks();
    return [...new Set([...Object.keys(links), ...markedEvents.keys()])].flatMap((shootId) => {
      const day = selectDay(store.getState(), shootId);
      const link = links[shootId];
      if (day && !day.shoot.isCanceled) {
        return link && isLinkCurrent(link, day) ? [] : [{ shootId, content: getEventContent(day) }];
      }
      // Keeps the event of an unknown shoot, which may be another account's or not fully pulled.
      const isRemoved = Boolean(day ?? store.getEntry('shoots', shootId)?.record.deletedAt);
      return isRemoved && link?.content !== null ? [{ shootId, content: null }] : [];
    });
  }

  async function reconcileEvent({ shootId, content }) {
    const isRestored = content !== null && getLinks()[shootId]?.content === null;
    if (isRestored) {
      await ensureEvent(content);
      return;
    }
    const eventIds = await findEventIds(shootId);
    if (content !== null && eventIds.length > 0) {
      await updateEvents(eventIds, content);
      return;
    }
    for (const id of eventIds) {
      await calendar.deleteEvent(id);
    }
    // An event that the actor deleted is not created again by an edit or a restore.
    await saveLink(shootId, eventIds.length > 0 ? REMOVED_EVENT_LINK : null);
    markedEvents.delete(shootId);
  }

  async function reconcileEvents(allowsSearch) {
    const isSearchDue = allowsSearch && Date.now() - searchedAt >= SEARCH_INTERVAL_MS;
    if (!isSearchDue && listOutdatedEvents().length === 0) {
      return [];
    }
    if ((await calendar.getPermission()) !== 'granted') {
      return listOutdatedEvents();
    }
    if (isSearchDue) {
      await searchMarkedEvents();
    }
    const errors = [];
    for (const outdatedEvent of listOutdatedEvents()) {
      await reconcileEvent(outdatedEvent).catch((error) => errors.push(error));
    }
    if (errors.length > 0) {
      throw errors[0];
    }
    return [];
  }

  async function addShoots(shootIds) {
    await searchMarkedEvents();
    let addedCount = 0;
    for (const shootId of shootIds) {
      const day = selectDay(store.getState(), shootId);
      if (day && !day.shoot.isCanceled && (await ensureEvent(getEventContent(day)))) {
        addedCount += 1;
      }
    }
    return addedCount;
  }

  return {
    /** Creates the missing events of `shootIds` and resolves with their count. */
    addShoots: (shootIds) => enqueue(() => addShoots(shootIds)),

    /**
     * Updates, removes and restores events. One that fails stays outdated for the next call. It
     * resolves with the events that stay outdated for lack of the permission. With `allowsSearch`,
     * it first searches for marked events, at most once in SEARCH_INTERVAL_MS.
     */
    reconcileEvents: ({ allowsSearch = false } = {}) =>
      enqueue(() => reconcileEvents(allowsSearch)),

    hasEvent: (eventId) => enqueue(() => calendar.hasEvent(eventId)),
  };
}
