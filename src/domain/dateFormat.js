// The names are constants because Luxon's month and weekday names are null on iOS Hermes.
import {
  getDayOfMonth,
  getMinuteOfDay,
  getMonthIndex,
  getWeekdayIndex,
  getYear,
  MINUTES_PER_HOUR,
} from './dates';
import { formats } from '../i18n/en/formats';

const ABBREVIATION_LENGTH = 3;
const HOURS_PER_MERIDIEM = 12;

function isOtherYear(dateOrMonth, today) {
  return today !== undefined && getYear(dateOrMonth) !== getYear(today);
}

/** "Jan" */
export function formatShortMonth(dateOrMonth) {
  return formats.monthNames[getMonthIndex(dateOrMonth)].slice(0, ABBREVIATION_LENGTH);
}

/** "Jan 2027", with a no-break space. */
export function formatShortMonthAndYear(dateOrMonth) {
  return `${formatShortMonth(dateOrMonth)}\u00a0${getYear(dateOrMonth)}`;
}

/** "January 2027" */
export function formatMonthAndYear(dateOrMonth) {
  return `${formats.monthNames[getMonthIndex(dateOrMonth)]} ${getYear(dateOrMonth)}`;
}

/** "January"; "January 2026" when the optional `today` is in another year. */
export function formatMonth(dateOrMonth, today) {
  if (isOtherYear(dateOrMonth, today)) {
    return formatMonthAndYear(dateOrMonth);
  }
  return formats.monthNames[getMonthIndex(dateOrMonth)];
}

/** "Jan 19, 2027" */
export function formatMediumDate(date) {
  return `${formatShortDate(date)}, ${getYear(date)}`;
}

/** "Jan 19"; "Jan 19, 2026" when the optional `today` is in another year. */
export function formatShortDate(date, today) {
  if (isOtherYear(date, today)) {
    return formatMediumDate(date);
  }
  return `${formatShortMonth(date)} ${getDayOfMonth(date)}`;
}

/** "Tuesday" */
export function formatWeekday(date) {
  return formats.weekdayNames[getWeekdayIndex(date)];
}

/** "Tue" */
export function formatShortWeekday(date) {
  return formatWeekday(date).slice(0, ABBREVIATION_LENGTH);
}

/** "Tue, Jan 19"; with the year when the optional `today` is in another year. */
export function formatWeekdayDate(date, today) {
  return `${formatShortWeekday(date)}, ${formatShortDate(date, today)}`;
}

/** "Tue, Jan 19, 2027" */
export function formatLongDate(date) {
  return `${formatShortWeekday(date)}, ${formatMediumDate(date)}`;
}

/** "Tuesday, January 19" */
export function formatFullDate(date) {
  return `${formatWeekday(date)}, ${formatMonth(date)} ${getDayOfMonth(date)}`;
}

function splitClockTime(clockTime) {
  const hour = Math.floor(getMinuteOfDay(clockTime) / MINUTES_PER_HOUR);
  return {
    digits: `${hour % HOURS_PER_MERIDIEM || HOURS_PER_MERIDIEM}:${clockTime.slice(3)}`,
    meridiem: hour < HOURS_PER_MERIDIEM ? formats.beforeNoon : formats.afterNoon,
  };
}

/** "7:00 AM", with a no-break space. */
export function formatClockTime(clockTime) {
  const { digits, meridiem } = splitClockTime(clockTime);
  return `${digits}\u00a0${meridiem}`;
}

/** "1:00 – 1:30 PM", "11:45 PM – 12:15 AM" */
export function formatClockRange(startTime, endTime) {
  const start = splitClockTime(startTime);
  const isOneMeridiem = startTime < endTime && start.meridiem === splitClockTime(endTime).meridiem;
  return `${isOneMeridiem ? start.digits : formatClockTime(startTime)} – ${formatClockTime(endTime)}`;
}

/** Decimal hours with one or two fraction digits: "12.0", "8.5", "8.17". */
export function formatHours(minutes) {
  return (minutes / MINUTES_PER_HOUR).toFixed(2).replace(/0$/, '');
}

/** Returns `{ hours: 10, minutes: 12 }` for 612. */
export function splitDuration(totalMinutes) {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}
