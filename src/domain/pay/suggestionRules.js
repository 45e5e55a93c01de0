// Each rule takes a Day and its production's paying `shoots`, and returns null or a proposal:
// `{ id, values, changes?, isForPeriod?, idleDates? }`. `values` are the facts of its reason.
// `changes` apply to the shoot, or with `isForPeriod` to each shoot of its weekly period.
import { BASE_DAY_HOURS, WORK_WEEK_DAYS } from './dayRate';
import { findHoliday, isWeekend } from './holidays';
import { findMissedScaleCents } from './scale';
import { addDays, DAYS_PER_WEEK, MINUTES_PER_HOUR, MS_PER_MINUTE } from '../dates';
import { hasActualWrap } from '../times/plannedTimes';
import { compareShoots } from '../times/shootOrder';
import { getCallTimestamp, getWrapTimestamp, hasCallAndWrap } from '../times/shootTimes';
import { validateShootTimes } from '../times/timeValidation';

export const MIN_REST_HOURS = 12;

const CONSECUTIVE_WORK_TYPES = ['shoot', 'travel'];
// By the count of consecutive days modulo 7, because the eighth day starts a new week.
const CONSECUTIVE_DAY_TYPES = { 6: 'sixth_day', 0: 'seventh_day' };

function findPreviousShoot(shoot, shoots) {
  return shoots
    .filter(
      ({ date, workType, isCanceled }) => date < shoot.date && workType === 'shoot' && !isCanceled,
    )
    .sort(compareShoots)
    .at(-1);
}

function hasKnownWrap(shoot) {
  return hasCallAndWrap(shoot) && hasActualWrap(shoot) && validateShootTimes(shoot).length === 0;
}

export function proposeForcedCall({ shoot }, { shoots }) {
  const previousShoot = findPreviousShoot(shoot, shoots);
  const hasShootCall = shoot.workType === 'shoot' && shoot.callTime !== null;
  if (!hasShootCall || !previousShoot || !hasKnownWrap(previousShoot)) {
    return null;
  }
  const restMinutes = (getCallTimestamp(shoot) - getWrapTimestamp(previousShoot)) / MS_PER_MINUTE;
  if (restMinutes < 0 || restMinutes >= MIN_REST_HOURS * MINUTES_PER_HOUR) {
    return null;
  }
  const values = { restMinutes, previousDate: previousShoot.date };
  return { id: 'forced_call', values, changes: { isForcedCall: true } };
}

export function proposeHoliday({ shoot }) {
  const holidayId = findHoliday(shoot.date);
  return holidayId && { id: 'holiday', values: { holidayId }, changes: { dayType: 'holiday' } };
}

export function proposeConsecutiveDay({ shoot }, { shoots }) {
  const workedShoots = shoots.filter(
    ({ workType, isCanceled }) => CONSECUTIVE_WORK_TYPES.includes(workType) && !isCanceled,
  );
  const workedDates = new Set(workedShoots.map(({ date }) => date));
  let dayCount = 0;
  while (workedDates.has(addDays(shoot.date, -dayCount))) {
    dayCount += 1;
  }
  const dayType = dayCount > 0 && CONSECUTIVE_DAY_TYPES[dayCount % DAYS_PER_WEEK];
  return dayType ? { id: dayType, values: { dayCount }, changes: { dayType } } : null;
}

/** A flat day is left alone: an imported one holds a gross, not a rate. */
export function proposeScaleRate({ shoot }, { rates }) {
  const { rateUnit } = shoot;
  const scaleCents = findMissedScaleCents(rates, shoot);
  if (scaleCents === null || rateUnit === 'flat') {
    return null;
  }
  const rateCents = rateUnit === 'hourly' ? Math.ceil(scaleCents / BASE_DAY_HOURS) : scaleCents;
  const values = { scaleCents, rateUnit };
  return { id: 'below_scale', values, changes: { rateCents }, isForPeriod: true };
}

/** Fills the period with paid days off, on its free weekdays first. */
export function proposeFullWeek({ periodShoots }, { shoots }) {
  if (periodShoots.length === 0) {
    return null;
  }
  const freeDates = Array.from({ length: DAYS_PER_WEEK }, (_item, dayOffset) =>
    addDays(periodShoots[0].date, dayOffset),
  ).filter((date) => !shoots.some((shoot) => shoot.date === date));
  const dayCount = DAYS_PER_WEEK - freeDates.length;
  if (dayCount >= WORK_WEEK_DAYS) {
    return null;
  }
  const idleDates = freeDates
    .sort((first, second) => isWeekend(first) - isWeekend(second))
    .slice(0, WORK_WEEK_DAYS - dayCount);
  return { id: 'short_week', values: { dayCount }, idleDates, isForPeriod: true };
}
