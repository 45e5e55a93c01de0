import { addDays, isKnownTimeZone } from '../dates';
import { BASE_DAY_MINUTES } from '../pay/dayRate';
import { getCallTimestamp, getShootTimestamp, getWrapTimestamp } from '../times/shootTimes';

/**
 * Returns the event's `{ allDay, startDate, endDate, timeZone }`: call to wrap, or 8 hours without
 * a wrap after call. Without a call time it is the whole date, from and to midnight in UTC.
 */
export function getCalendarEventTimes(shoot) {
  const { date, callTime, wrapTime, timeZone } = shoot;
  if (callTime === null) {
    const [startDate, endDate] = [new Date(date), new Date(addDays(date, 1))];
    return { allDay: true, startDate, endDate, timeZone: 'UTC' };
  }
  const callTimestamp = getCallTimestamp(shoot);
  const hasWrap = wrapTime !== null && getWrapTimestamp(shoot) > callTimestamp;
  return {
    allDay: false,
    startDate: new Date(callTimestamp),
    endDate: new Date(
      hasWrap ? getWrapTimestamp(shoot) : getShootTimestamp(shoot, BASE_DAY_MINUTES),
    ),
    // iOS rejects an event in a zone that it does not know.
    ...(isKnownTimeZone(timeZone) && { timeZone }),
  };
}
