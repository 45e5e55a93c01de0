// A booking is the days that one form saves: they share every field except the date.
import { countDaysBetween, isWeekend, listDates } from '../dates';
import { MAX_NOTE_LENGTH } from '../limits';
import { divideJobFee } from './jobFee';
import { isBookedShoot } from '../pay/cancellation';
import { requiresTimes } from '../pay/contracts';
import { getDayPay } from '../pay/dayPay';
import { groupWeeklyPeriods } from '../pay/weeklyPeriods';
import { truncateText } from '../text';
import { markPlannedTimes } from '../times/plannedTimes';
import { compareShoots } from '../times/shootOrder';

export const MAX_BOOKING_DAY_COUNT = 60;

/** Returns the dates from Monday to Friday between two dates in either order, both included. */
export function listWeekdaysBetween(firstDate, secondDate) {
  const [startDate, endDate] = [firstDate, secondDate].sort();
  const dates = listDates(startDate, countDaysBetween(startDate, endDate) + 1);
  return dates.filter((date) => !isWeekend(date));
}

/**
 * Appends as much of `messageText` as the limit of notes allows, unless they already contain it.
 * @returns {{ notes: string, addedText: string }}
 */
export function appendMessageToNotes(notes, messageText) {
  const prefix = notes.trim() === '' ? '' : `${notes.trim()}\n\n`;
  const maxLength = Math.max(0, MAX_NOTE_LENGTH - prefix.length);
  const addedText = truncateText(messageText, maxLength).trimEnd();
  return notes.includes(addedText)
    ? { notes, addedText: '' }
    : { notes: prefix + addedText, addedText };
}

/**
 * Returns true if the booking's call applies only to its first day: a pasted `message` states only
 * that day's call. A wrap or a meal makes the times the actor's own, which all days share.
 */
export function hasFirstCallOnly({ dates, callTime, wrapTime, mealBreaks }, message) {
  const hasOnlyCall = callTime !== null && wrapTime === null && mealBreaks.length === 0;
  return Boolean(message?.callTime) && dates.length > 1 && hasOnlyCall;
}

/** Returns true if the booking is not a hold and all its ascending `dates` are before `today`. */
export function isPastBooking({ dates, isTentative }, today) {
  return !isTentative && dates.length > 0 && dates.at(-1) < today;
}

/** Returns true if the actor should correct the times that the new, ascending `shoots` share. */
export function needsTimesPerDay([firstShoot, ...otherShoots], today) {
  return (
    otherShoots.length > 0 &&
    firstShoot.date < today &&
    !firstShoot.isTentative &&
    requiresTimes(firstShoot)
  );
}

/**
 * Returns the `getDayPay` result that `shoot` would have on each of `dates` once it is saved.
 * With the `feeScope` 'job', its `rateCents` is divided among them.
 * @param {?object} context.savedDay The Day that is being edited; null for new days.
 */
export function priceBooking(shoot, dates, { savedDay, productionShoots, now }) {
  const savedShoot = savedDay?.shoot ?? null;
  const isDivided = shoot.feeScope === 'job' && shoot.rateCents >= dates.length;
  const shares = isDivided ? divideJobFee(shoot.rateCents, dates.length) : [];
  const drafts = dates.map((date, index) =>
    markPlannedTimes(
      { ...shoot, ...shares[index], id: savedShoot?.id ?? date, date },
      savedShoot,
      now,
    ),
  );
  const otherShoots = productionShoots.filter(({ id }) => id !== savedShoot?.id);
  const periods = groupWeeklyPeriods([...otherShoots, ...drafts].sort(compareShoots));
  return drafts.map((draft) =>
    getDayPay({ ...savedDay, shoot: draft, periodShoots: periods.get(draft.id) ?? [] }),
  );
}

/** Returns the production's `days` from `startDate` to `endDate`, without holds and cancellations. */
export function filterBookedDays(days, { productionId, startDate, endDate }) {
  return days.filter(
    ({ shoot }) =>
      shoot.productionId === productionId &&
      shoot.date >= startDate &&
      shoot.date <= endDate &&
      isBookedShoot(shoot),
  );
}
