import { addDays, getDateInZone, getTimestamp } from '../../src/domain/dates';

export const TIME_ZONE = 'America/Los_Angeles';

/** Returns the browser's real date plus `dayOffset` days, as `YYYY-MM-DD`. */
export function getRelativeDate(dayOffset) {
  return addDays(getDateInZone(Date.now(), TIME_ZONE), dayOffset);
}

/** Sets the page's clock to a local date and `HH:mm`. The clock keeps running from there. */
export function setClock(page, date, clockTime) {
  return page.clock.setSystemTime(getTimestamp(date, clockTime, TIME_ZONE));
}
