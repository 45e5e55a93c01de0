import { getCallTimestamp, getShootTimestamp, getWrapClockMinute } from './shootTimes';
import { BASE_DAY_MINUTES } from '../pay/dayRate';

/** Returns the event's `{ startDate, endDate, timeZone }`: call to wrap, or 8 hours without one. */
export function getCalendarEventTimes(shoot) {
  const endMinute = shoot.wrapTime === null ? BASE_DAY_MINUTES : getWrapClockMinute(shoot);
  return {
    startDate: new Date(getCallTimestamp(shoot)),
    endDate: new Date(getShootTimestamp(shoot, endMinute)),
    timeZone: shoot.timeZone,
  };
}
