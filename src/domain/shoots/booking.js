// A booking is the days that one form saves: they share every field except the date.
import { getDayPay } from '../pay/dayPay';
import { groupWeeklyPeriods } from '../pay/weeklyPeriods';
import { markPlannedTimes } from '../times/plannedTimes';
import { compareShoots } from '../times/shootOrder';

export const MAX_BOOKING_DAY_COUNT = 60;

/** Whether every one of the ascending `dates` was worked before `today`. */
export function isPastBooking({ dates, isTentative }, today) {
  return !isTentative && dates.length > 0 && dates.at(-1) < today;
}

/**
 * Returns the `getDayPay` result that `shoot` would have on each of `dates` once it is saved.
 * @param {?object} context.savedDay The Day that is being edited; null for new days.
 */
export function priceBooking(shoot, dates, { savedDay, productionShoots, now }) {
  const savedShoot = savedDay?.shoot ?? null;
  const drafts = dates.map((date) =>
    markPlannedTimes({ ...shoot, id: savedShoot?.id ?? date, date }, savedShoot, now),
  );
  const otherShoots = productionShoots.filter(({ id }) => id !== savedShoot?.id);
  const periods = groupWeeklyPeriods([...otherShoots, ...drafts].sort(compareShoots));
  return drafts.map((draft) =>
    getDayPay({ ...savedDay, shoot: draft, periodShoots: periods.get(draft.id) ?? [] }),
  );
}
