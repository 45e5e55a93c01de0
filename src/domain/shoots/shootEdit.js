import { isNearOffsetChange } from '../dates';
import { validateShootTimes } from '../times/timeValidation';

/**
 * Returns the `changes` for a new `callTime` or `wrapTime`: a wrap before the call is on the next
 * day. `needsConfirmation` is true if the times are invalid, or if a UTC offset change near the
 * date can make a clock time ambiguous.
 */
export function planTimeEdit(shoot, time) {
  const { callTime, wrapTime } = { ...shoot, ...time };
  const wrapsNextDay = callTime !== null && wrapTime !== null && wrapTime < callTime;
  const changes = { ...time, wrapsNextDay };
  const needsConfirmation =
    validateShootTimes({ ...shoot, ...changes }).length > 0 ||
    isNearOffsetChange(shoot.date, shoot.timeZone);
  return { changes, needsConfirmation };
}
