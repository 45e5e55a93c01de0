import { selectDeviceValues } from '../../store/selectors';

/**
 * The name of the device values that link a shoot's id to `{ calendarEventId, content }`, where
 * `content` is what was last written to that event.
 */
export const CALENDAR_LINKS = 'calendarLinks';

/** The link of a canceled or deleted shoot. Restoring the shoot creates its event again. */
export const REMOVED_EVENT_LINK = { calendarEventId: null, content: null };

export function selectCalendarLinks(state) {
  return selectDeviceValues(state, CALENDAR_LINKS);
}
