import { getClockTimeInZone } from '../../../domain/dates';

/** Returns the shoot's check-in as `HH:mm` in its own zone, or null. */
export function getCheckInTime({ checkInAt, timeZone }) {
  return checkInAt && getClockTimeInZone(Date.parse(checkInAt), timeZone);
}
