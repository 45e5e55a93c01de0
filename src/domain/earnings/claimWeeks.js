// The weekly figures of an unemployment claim: gross wages by the week worked, paid or not, and
// other income by the week received.
import { listGroups, sortByGrossDescending } from './groups';
import { identifyPayer, listWorkedShares, summarizeWorkedShares } from './workedEarnings';
import { groupBy, sumBy } from '../collections';
import { addDays, DAYS_PER_WEEK, getWeekStart } from '../dates';
import { involvesWork } from '../pay/cancellation';
import { getDayPay } from '../pay/dayPay';
import { hasKnownGross } from '../payments/allocation';
import { isEstimatedDay } from '../payments/expectedChecks';
import { isReusePay } from '../payments/incomeKinds';
import { isOnHold } from '../shoots/holds';

/**
 * @typedef {object} WorkSummary The amounts of `summarizeWorkedShares` for some days, and:
 * @property {number} workDayCount The dates with work. A canceled day or a paid day off has none.
 * @property {number} workedMinutes
 * @property {boolean} hasUnknownHours True if `workedMinutes` lacks a day that has no times.
 * @property {?string} lastWorkDate
 *
 * @typedef {object} ClaimNotice A reason to check one day before reporting the week.
 * @property {'hold' | 'unwrapped' | 'estimate' | 'unknown_hours' | 'check_differs' |
 *   'ends_next_week' | 'started_previous_week'} type
 * @property {object} day
 * @property {number} [paidCents] What the day's stubs paid, for 'check_differs'.
 *
 * @typedef {object} ClaimWeek The WorkSummary of a week's days, and:
 * @property {string} startDate
 * @property {string} endDate
 * @property {object[]} employers A WorkSummary with `{ key, name }` for each payer.
 * @property {object[]} receivedShares The WorkedShares of the week's income without a day.
 * @property {object} residuals `summarizeWorkedShares` of its residuals, holding fees and use fees.
 * @property {ClaimNotice[]} notices
 */

const MONDAY_WEEK_STATE = 'NY';
const MIDNIGHT = '00:00';
const DIFFERING_VERDICTS = ['short', 'overpaid'];

/**
 * Returns 'sunday' or 'monday': the actor's choice, else the week of the profile's state, else that
 * of the latest of `days` with a state.
 */
export function resolveClaimWeekStart(profile, days) {
  const workState =
    profile.workState ?? days.findLast(({ shoot }) => shoot.workState !== null)?.shoot.workState;
  return profile.claimWeekStart ?? (workState === MONDAY_WEEK_STATE ? 'monday' : 'sunday');
}

/** Returns the first date of the week that contains `date` and begins on `weekStart`. */
export function getClaimWeekStartDate(date, weekStart) {
  return weekStart === 'monday' ? getWeekStart(date) : addDays(getWeekStart(addDays(date, 1)), -1);
}

/** Returns the first date of the latest week that ended before `today`. */
export function getLastFullWeekStartDate(today, weekStart) {
  return addDays(getClaimWeekStartDate(today, weekStart), -DAYS_PER_WEEK);
}

/** Returns the minutes of work on a Day, which is 0 while its times are unknown. */
export function getWorkedMinutes(day) {
  const { workType, fittingMinutes } = day.shoot;
  const enteredMinutes = workType === 'fitting' ? (fittingMinutes ?? 0) : 0;
  return involvesWork(day.shoot) ? getDayPay(day).workedMinutes || enteredMinutes : 0;
}

function hasUnknownHours(day) {
  return involvesWork(day.shoot) && getWorkedMinutes(day) === 0;
}

function summarizeWork(shares) {
  const workDays = shares.map(({ day }) => day).filter(({ shoot }) => involvesWork(shoot));
  return {
    ...summarizeWorkedShares(shares),
    workDayCount: new Set(workDays.map(({ shoot }) => shoot.date)).size,
    workedMinutes: sumBy(workDays, getWorkedMinutes),
    hasUnknownHours: workDays.some(hasUnknownHours),
    lastWorkDate: workDays.at(-1)?.shoot.date ?? null,
  };
}

/** Productions without a payer stay apart, because their employers may differ. */
function identifyEmployer(share) {
  return share.payerName ? identifyPayer(share) : { key: share.day.production.id, name: null };
}

/** Returns what the day's stubs paid if that is short of or over its calculated pay, else null. */
function getDifferingPaidCents(day, ledger) {
  if (day.payments.length === 0 || !day.payments.every(hasKnownGross)) {
    return null;
  }
  const checks = day.payments.map(ledger.getCheck);
  const allocations = checks.flatMap((check) => check.allocations);
  const paidCents = sumBy(allocations, (item) => (item.day === day ? item.grossCents : 0));
  const isDifferent =
    DIFFERING_VERDICTS.includes(checks.at(-1).verdict) && paidCents !== getDayPay(day).grossCents;
  return isDifferent ? paidCents : null;
}

function listPayNotices(day, ledger) {
  const paidCents = getDifferingPaidCents(day, ledger);
  const isEstimate = isEstimatedDay(day);
  return [
    isEstimate && { type: 'estimate', day },
    !isEstimate && hasUnknownHours(day) && { type: 'unknown_hours', day },
    paidCents !== null && { type: 'check_differs', day, paidCents },
  ].filter(Boolean);
}

function listOvernightNotices(earnedDays, date, type) {
  return earnedDays
    .filter(({ shoot }) => shoot.date === date && shoot.wrapsNextDay && shoot.wrapTime !== MIDNIGHT)
    .filter(({ shoot }) => involvesWork(shoot))
    .map((day) => ({ type, day }));
}

function buildClaimWeek(startDate, shares, { earnedDays, uncountedDays, ledger }) {
  const endDate = addDays(startDate, DAYS_PER_WEEK - 1);
  const dayShares = shares.filter(({ day }) => day !== null);
  const receivedShares = shares.filter(({ day }) => day === null);
  return {
    startDate,
    endDate,
    ...summarizeWork(dayShares),
    employers: sortByGrossDescending(listGroups(dayShares, identifyEmployer, summarizeWork)),
    receivedShares,
    residuals: summarizeWorkedShares(
      receivedShares.filter(({ check }) => isReusePay(check.payment)),
    ),
    notices: [
      ...uncountedDays
        .filter(({ shoot }) => shoot.date >= startDate && shoot.date <= endDate)
        .map((day) => ({ type: isOnHold(day.shoot) ? 'hold' : 'unwrapped', day })),
      ...dayShares.flatMap(({ day }) => listPayNotices(day, ledger)),
      ...listOvernightNotices(earnedDays, addDays(startDate, -1), 'started_previous_week'),
      ...listOvernightNotices(earnedDays, endDate, 'ends_next_week'),
    ],
  };
}

/**
 * Returns `weekCount` ClaimWeeks, from the one that begins on `latestStartDate` backward. An
 * overnight day counts whole on the date of its call. Only days of these weeks are priced.
 * @param {{ days: object[], earnedDays: object[], payments: object[], ledger: object }} source
 */
export function listClaimWeeks(source, latestStartDate, weekCount) {
  const startDates = Array.from({ length: weekCount }, (_week, index) =>
    addDays(latestStartDate, -index * DAYS_PER_WEEK),
  );
  const previousDate = addDays(startDates.at(-1), -1);
  const lastDate = addDays(latestStartDate, DAYS_PER_WEEK - 1);
  const isInPeriod = (date) => date > previousDate && date <= lastDate;
  const { payments, ledger } = source;
  const earnedDays = source.earnedDays.filter(
    ({ shoot }) => shoot.date === previousDate || isInPeriod(shoot.date),
  );
  const earnedDaySet = new Set(earnedDays);
  const uncountedDays = source.days.filter(
    (day) => isInPeriod(day.shoot.date) && !day.shoot.isCanceled && !earnedDaySet.has(day),
  );
  const sharesByStartDate = groupBy(
    listWorkedShares(earnedDays, payments, ledger, isInPeriod),
    ({ date }) => startDates.find((startDate) => startDate <= date),
  );
  return startDates.map((startDate) =>
    buildClaimWeek(startDate, sharesByStartDate.get(startDate) ?? [], {
      earnedDays,
      uncountedDays,
      ledger,
    }),
  );
}
