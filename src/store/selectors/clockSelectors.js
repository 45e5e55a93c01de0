// Each selector takes `(state, clock)`, as `useClockSelector` passes them. A list keeps its
// identity from minute to minute while its Days keep theirs.
import { createListSelector, createSelector, selectArgument, selectToday } from './createSelector';
import { selectDays, selectUnpaidDays } from './daySelectors';
import { findLaterCallTimestamp, getStillOnSetTimestamp } from '../../domain/clock/stillOnSet';
import { getMonth } from '../../domain/dates';
import { isPayableShoot } from '../../domain/pay/cancellation';
import { isDayNeedingTimes, isPaidDay } from '../../domain/payments/checkStatus';
import { findDueHold, groupHolds } from '../../domain/shoots/holds';
import {
  getActiveDateRange,
  hasOpenClock,
  isUpcomingShoot,
  isWorkedShoot,
  isWrappedToday,
} from '../../domain/shoots/shootStatus';
import { countDaysBefore, listDaysBetween } from '../../domain/times/shootOrder';
import { validateShootTimes } from '../../domain/times/timeValidation';

function createDayFilter(selectSourceDays, isMatch) {
  return createListSelector([selectSourceDays, selectArgument], (days, clock) =>
    days.filter((day) => isMatch(day, clock)),
  );
}

/** Returns the Days from the first date on which a shoot can still be running. */
const selectRecentAndFutureDays = createListSelector(
  [selectDays, (_state, { today }) => getActiveDateRange(today).firstDate],
  (days, firstDate) => days.slice(countDaysBefore(days, firstDate)),
);

const selectRecentWorkedDays = createDayFilter(selectRecentAndFutureDays, ({ shoot }, clock) =>
  isWorkedShoot(shoot, clock),
);

/**
 * Returns the function that tests whether a Day is earned, paid or not. It keeps its identity from
 * minute to minute, because an older Day's status ignores `now`.
 */
export const selectWorkedPredicate = createSelector(
  [selectRecentWorkedDays, selectToday],
  (recentDays, today) => {
    const { firstDate } = getActiveDateRange(today);
    return (day) =>
      day.shoot.date < firstDate ? isPayableShoot(day.shoot) : recentDays.includes(day);
  },
);

/** Returns the Days that are earned, paid or not, by ascending date. */
export const selectWorkedDays = createListSelector(
  [selectDays, selectWorkedPredicate],
  (days, isWorked) => days.filter(isWorked),
);

/** Returns the worked Days that have no payment. */
export const selectOwedDays = createListSelector(
  [selectUnpaidDays, selectWorkedPredicate],
  (days, isWorked) => days.filter(isWorked),
);

function isPaidAndNotFuture(day, today) {
  return isPaidDay(day) && day.shoot.date <= today;
}

function createEarnedDaySelector(selectSourceDays) {
  return createListSelector(
    [selectSourceDays, selectWorkedPredicate, selectToday],
    (days, isWorked, today) =>
      days.filter((day) => isWorked(day) || isPaidAndNotFuture(day, today)),
  );
}

/** Returns the worked Days, and the paid Days up to today. */
export const selectEarnedDays = createEarnedDaySelector(selectDays);

const selectDaysFromMonthStart = createSelector([selectDays, selectToday], (days, today) =>
  // 'YYYY-MM' sorts before every date of its month.
  days.slice(countDaysBefore(days, getMonth(today))),
);

/** Returns the Days of `selectEarnedDays` from the first of the current month. */
export const selectMonthEarnedDays = createEarnedDaySelector(selectDaysFromMonthStart);

/** Returns the Days whose pay is still to be earned, including future days canceled with pay. */
export const selectBookedDays = createDayFilter(
  selectRecentAndFutureDays,
  (day, clock) =>
    isPayableShoot(day.shoot) &&
    !isWorkedShoot(day.shoot, clock) &&
    !isPaidAndNotFuture(day, clock.today),
);

/** Returns the booked Days that are scheduled or shooting today, by ascending date. */
export const selectUpcomingDays = createDayFilter(selectRecentAndFutureDays, ({ shoot }, clock) =>
  isUpcomingShoot(shoot, clock),
);

/** Returns the unpaid past Days whose times are missing, only planned or invalid. */
export const selectDaysNeedingTimes = createDayFilter(selectOwedDays, isDayNeedingTimes);

/** Returns the shoots dated near `date`, which include every call within 24 hours of one on it. */
function listNearbyShoots(state, date) {
  const { firstDate, lastDate } = getActiveDateRange(date);
  return listDaysBetween(selectDays(state), firstDate, lastDate).map(({ shoot }) => shoot);
}

/** `(state, shootId)`: see `getStillOnSetTimestamp`. Infinity if the shoot is deleted. */
export function selectStillOnSetTimestamp(state, shootId) {
  const shoot = state.shoots[shootId];
  return shoot ? getStillOnSetTimestamp(shoot, listNearbyShoots(state, shoot.date)) : Infinity;
}

/** Returns true while the shoot's clock asks "Still on set?". Invalid times are asked about first. */
export function selectIsWrapInDoubt(state, { now }, shootId) {
  return (
    now >= selectStillOnSetTimestamp(state, shootId) &&
    validateShootTimes(state.shoots[shootId]).length === 0
  );
}

/** Returns true if the shoot's clock asks "Still on set?", or a later shoot's call has passed. */
function isClockSuperseded(shoot, shoots, now) {
  return (
    shoot.callTime !== null &&
    now >= Math.min(getStillOnSetTimestamp(shoot, shoots), findLaterCallTimestamp(shoot, shoots))
  );
}

/**
 * Returns the Days whose pay clock is running or counting down, by ascending call, with superseded
 * clocks last. While another shoot runs past midnight, its date is used as `today`, so the next
 * clock opens only 3 hours before call.
 */
export const selectOpenClockDays = createListSelector(
  [selectUpcomingDays, selectRecentAndFutureDays, selectArgument],
  (days, recentDays, clock) => {
    const { lastDate } = getActiveDateRange(clock.today);
    const shoots = recentDays.map(({ shoot }) => shoot).filter(({ date }) => date <= lastDate);
    const supersededDays = days.filter(
      ({ shoot }) => hasOpenClock(shoot, clock) && isClockSuperseded(shoot, shoots, clock.now),
    );
    const otherDays = days.filter((day) => !supersededDays.includes(day));
    const overnightDay = otherDays.findLast(({ shoot }) => shoot.date < clock.today);
    const today = overnightDay?.shoot.date ?? clock.today;
    const currentDays = otherDays.filter(({ shoot }) => hasOpenClock(shoot, { ...clock, today }));
    return [...currentDays, ...supersededDays];
  },
);

export const selectDaysWrappedToday = createDayFilter(
  selectRecentAndFutureDays,
  ({ shoot }, clock) => isWrappedToday(shoot, clock),
);

/** Returns the first booked Day, other than a paid day off, whose clock is not open, or null. */
export const selectNextCallDay = createSelector(
  [selectUpcomingDays, selectOpenClockDays],
  (days, openDays) =>
    days.find((day) => day.shoot.workType !== 'idle' && !openDays.includes(day)) ?? null,
);

/** See `groupHolds`. */
export const selectHolds = createSelector([selectDays, selectToday], groupHolds);

/** See `findDueHold`. */
export const selectDueHold = createSelector([selectHolds, selectToday], findDueHold);

/** Returns the Hold that contains a shoot, or undefined. */
export function selectShootHold(state, clock, shootId) {
  return selectHolds(state, clock).find(({ days }) =>
    days.some(({ shoot }) => shoot.id === shootId),
  );
}
