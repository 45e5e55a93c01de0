// Each selector takes `(state, clock)`, as `useClockSelector` passes them. A list keeps its
// identity from minute to minute while its Days keep theirs.
import { createSelector, hasSameItems, selectArgument } from './createSelector';
import { selectDays } from './daySelectors';
import { getDayPay } from '../../domain/pay/dayPay';
import {
  getActiveDateRange,
  hasOpenClock,
  isUpcomingShoot,
  isWorkedShoot,
  isWrappedToday,
  needsTimes,
} from '../../domain/shoots/shootStatus';

function createDayFilter(selectSourceDays, isMatch) {
  return createSelector(
    [selectSourceDays, selectArgument],
    (days, clock) => days.filter((day) => isMatch(day, clock)),
    { memoizeOptions: { resultEqualityCheck: hasSameItems } },
  );
}

/** Leaves out the years of Days that are too old to be running. */
const selectRecentAndFutureDays = createSelector(
  [selectDays, (_state, { today }) => getActiveDateRange(today).firstDate],
  (days, firstDate) => days.slice(days.findLastIndex(({ shoot }) => shoot.date < firstDate) + 1),
);

/** Returns the Days that are earned, paid or not, by ascending date. */
export const selectWorkedDays = createDayFilter(selectDays, ({ shoot }, clock) =>
  isWorkedShoot(shoot, clock),
);

/** Returns the booked Days that are scheduled or shooting today, by ascending date. */
export const selectUpcomingDays = createDayFilter(selectRecentAndFutureDays, ({ shoot }, clock) =>
  isUpcomingShoot(shoot, clock),
);

/** Returns the unpaid past Days whose times are missing, only planned or invalid. */
export const selectDaysNeedingTimes = createDayFilter(
  selectWorkedDays,
  (day, clock) =>
    day.payments.length === 0 &&
    (needsTimes(day.shoot, clock) || getDayPay(day).basis === 'invalid'),
);

/**
 * Returns the Days whose pay clock is running or counting down, by ascending call. While a shoot
 * runs past midnight its date counts as today, so the next day's opens only shortly before call.
 */
export const selectOpenClockDays = createSelector(
  [selectUpcomingDays, selectArgument],
  (days, clock) => {
    const overnightDay = days.findLast(({ shoot }) => shoot.date < clock.today);
    const today = overnightDay?.shoot.date ?? clock.today;
    return days.filter(({ shoot }) => hasOpenClock(shoot, { ...clock, today }));
  },
  { memoizeOptions: { resultEqualityCheck: hasSameItems } },
);

export const selectDaysWrappedToday = createDayFilter(
  selectRecentAndFutureDays,
  ({ shoot }, clock) => isWrappedToday(shoot, clock),
);

/** Returns the first booked Day whose pay clock has not opened, or null. A day off has no call. */
export const selectNextCallDay = createSelector(
  [selectUpcomingDays, selectOpenClockDays],
  (days, openDays) =>
    days.find((day) => day.shoot.workType !== 'idle' && !openDays.includes(day)) ?? null,
);
