// A date is 'YYYY-MM-DD', a month 'YYYY-MM', a clock time 'HH:mm' and a timestamp epoch
// milliseconds. Dates and months compare as strings. Only the functions that take `timeZone` do a
// zone lookup, which is slow without a JIT: do not call them for each row of a list.
import { IANAZone, Info, SystemZone } from 'luxon';
import { lruMemoize, weakMapMemoize } from 'reselect';

import { getCanonicalTimeZone } from './timeZoneAliases';

export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60_000;
export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;
export const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;
const MS_PER_WEEK = DAYS_PER_WEEK * MS_PER_DAY;
const SATURDAY_INDEX = 5;

function padTwoDigits(value) {
  return String(value).padStart(2, '0');
}

export function getYear(dateOrMonth) {
  return Number(dateOrMonth.slice(0, 4));
}

/** 0 for January to 11 for December. */
export function getMonthIndex(dateOrMonth) {
  return Number(dateOrMonth.slice(5, 7)) - 1;
}

/** Returns the 'YYYY-MM' that contains `date`. */
export function getMonth(date) {
  return date.slice(0, 7);
}

export function getDayOfMonth(date) {
  return Number(date.slice(8, 10));
}

function getUtcMidnight(date) {
  return Date.UTC(getYear(date), getMonthIndex(date), getDayOfMonth(date));
}

function getUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

export function addDays(date, dayCount) {
  return getUtcDate(getUtcMidnight(date) + dayCount * MS_PER_DAY);
}

/** Returns `dayCount` consecutive dates, starting with `startDate`. */
export function listDates(startDate, dayCount) {
  return Array.from({ length: dayCount }, (_date, index) => addDays(startDate, index));
}

/** Returns the same month and day one year earlier, for comparisons only: it can be a February 29. */
export function getYearEarlierBound(date) {
  return `${getYear(date) - 1}${date.slice(4)}`;
}

/** Negative when `endDate` is before `startDate`. */
export function countDaysBetween(startDate, endDate) {
  return (getUtcMidnight(endDate) - getUtcMidnight(startDate)) / MS_PER_DAY;
}

export function addMonths(month, monthCount) {
  return getMonth(getUtcDate(Date.UTC(getYear(month), getMonthIndex(month) + monthCount)));
}

/** Returns `monthCount` consecutive months, starting with `startMonth`. */
export function listMonths(startMonth, monthCount = MONTHS_PER_YEAR) {
  return Array.from({ length: monthCount }, (_month, index) => addMonths(startMonth, index));
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date) {
  return (new Date(getUtcMidnight(date)).getUTCDay() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
}

export function isWeekend(date) {
  return getWeekdayIndex(date) >= SATURDAY_INDEX;
}

/** Returns the first date on or after `startDate` that has `weekdayIndex`. */
export function getNextWeekday(startDate, weekdayIndex) {
  const dayCount = (weekdayIndex - getWeekdayIndex(startDate) + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return addDays(startDate, dayCount);
}

/** Returns the Monday on or before `date`. */
export function getWeekStart(date) {
  return addDays(date, -getWeekdayIndex(date));
}

/** Returns the minutes from midnight to `clockTime`. */
export function getMinuteOfDay(clockTime) {
  return Number(clockTime.slice(0, 2)) * MINUTES_PER_HOUR + Number(clockTime.slice(3, 5));
}

function normalizeMinuteOfDay(minutes) {
  return ((minutes % MINUTES_PER_DAY) + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Adds modulo 24 hours: '23:45' plus 30 is '00:15'. */
export function addClockMinutes(clockTime, minutes) {
  const minuteOfDay = normalizeMinuteOfDay(getMinuteOfDay(clockTime) + minutes);
  const hour = Math.floor(minuteOfDay / MINUTES_PER_HOUR);
  return `${padTwoDigits(hour)}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Counts clock minutes from `startTime` to the next occurrence of `endTime`: 0 to 1439. */
export function countClockMinutes(startTime, endTime) {
  return normalizeMinuteOfDay(getMinuteOfDay(endTime) - getMinuteOfDay(startTime));
}

/** False for a name that is missing from this device's time zone database. */
export function isKnownTimeZone(timeZone) {
  return IANAZone.create(getCanonicalTimeZone(timeZone)).isValid;
}

/** @param {string} timeZone An IANA name, or 'system' for the device's current zone. */
function getZone(timeZone) {
  const name = timeZone === 'system' ? SystemZone.instance.name : timeZone;
  return Info.normalizeZone(getCanonicalTimeZone(name));
}

const getWeekOffset = weakMapMemoize((zone, weekIndex) => zone.offset(weekIndex * MS_PER_WEEK));

/**
 * Returns the UTC offset of `zone` at `timestamp` in milliseconds, or NaN for an unknown zone. No
 * zone changes its offset twice in a week, so equal cached offsets at both ends of the week replace
 * the lookup.
 */
function getOffset(zone, timestamp) {
  const weekIndex = Math.floor(timestamp / MS_PER_WEEK);
  const weekOffset = getWeekOffset(zone, weekIndex);
  const isConstant = weekOffset === getWeekOffset(zone, weekIndex + 1);
  return (isConstant ? weekOffset : zone.offset(timestamp)) * MS_PER_MINUTE;
}

/** Returns the calendar date of `timestamp` in `timeZone`. */
export function getDateInZone(timestamp, timeZone) {
  return getUtcDate(timestamp + getOffset(getZone(timeZone), timestamp));
}

export function getClockTimeInZone(timestamp, timeZone) {
  const localTimestamp = timestamp + getOffset(getZone(timeZone), timestamp);
  return addClockMinutes('00:00', Math.floor(localTimestamp / MS_PER_MINUTE));
}

/**
 * Resolves a local date and clock time. At a daylight-saving transition a repeated clock time is
 * its first occurrence unless `isSecondOccurrence`, and a skipped one moves forward.
 */
export function getTimestamp(date, clockTime, timeZone, isSecondOccurrence = false) {
  const zone = getZone(timeZone);
  const localTimestamp = Date.parse(`${date}T${clockTime}:00Z`);
  if (!zone.isValid || Number.isNaN(localTimestamp)) {
    throw new RangeError(`Invalid date ${date}, clockTime ${clockTime} or timeZone ${timeZone}`);
  }
  // The offsets a day before and a day after differ only around a transition.
  const offsets = [-MS_PER_DAY, MS_PER_DAY].map((shift) => getOffset(zone, localTimestamp + shift));
  const validOffsets = offsets.filter(
    (offset) => offsets[0] === offsets[1] || getOffset(zone, localTimestamp - offset) === offset,
  );
  return localTimestamp - (validOffsets.at(isSecondOccurrence ? -1 : 0) ?? offsets[0]);
}

/**
 * Returns false if `timeZone` has one UTC offset throughout `date` and the following day. The last
 * result is cached, because validation and the pay calculation call it repeatedly for one day.
 */
export const isNearOffsetChange = lruMemoize((date, timeZone) => {
  const zone = getZone(timeZone);
  // One day of margin on each side covers every UTC offset.
  const startOffset = getOffset(zone, getUtcMidnight(date) - MS_PER_DAY);
  return startOffset !== getOffset(zone, getUtcMidnight(date) + 3 * MS_PER_DAY);
});
