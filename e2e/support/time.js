import { addDays, getDateInZone, getTimestamp } from '../../src/domain/dates';

export const TIME_ZONE = 'America/Los_Angeles';

// Read once, so that a run that crosses midnight keeps one date.
const TODAY = getDateInZone(Date.now(), TIME_ZONE);

/** The initial time of each device's clock. No test runs long enough to reach the next day. */
export const START_TIMESTAMP = getTimestamp(TODAY, '12:00', TIME_ZONE);

/** Returns today's date plus `dayOffset` days, as `YYYY-MM-DD`. */
export function getRelativeDate(dayOffset) {
  return addDays(TODAY, dayOffset);
}

/** Sets the page's clock to a local date and `HH:mm`. The clock keeps running from there. */
export function setClock(page, date, clockTime, isSecondOccurrence = false) {
  return page.clock.setSystemTime(getTimestamp(date, clockTime, TIME_ZONE, isSecondOccurrence));
}
