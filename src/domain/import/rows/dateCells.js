import { formats } from '../../../i18n/en/formats';
import {
  addClockMinutes,
  addDays,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  MONTHS_PER_YEAR,
} from '../../dates';
import { normalizeText } from '../../text';

const EXCEL_DAY_ZERO = '1899-12-30';
const MIN_MONTH_NAME_LENGTH = 3;
const HOURS_PER_MERIDIEM = 12;
// As in POSIX: "99" is 1999, and "26" is 2026.
const FIRST_SHORT_YEAR_OF_1900S = 69;

const WEEKDAY_PATTERN = /\b(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*/;
const TIME_SUFFIX_PATTERN = /(?:t|,? (?:at )?)\d{1,2}:\d{2}(?!.*\d(?:\/|-\d+-)\d).*$/;
// "Mar 9-11" and "3/9-11" are ranges of days, not dates in 2011.
const DAY_RANGE_PATTERN = /^(?:[a-z]+\.? |\d+\/)\d+[a-z]* ?[-–&] ?\d\d?[a-z]*$/i;
const DAY_PAIR_PATTERN = /^(?:[a-z]+\.? (\d+) ?[,/]|\d+\/(\d+) ?,) ?(\d\d)$/i;
const RANGE_PATTERN = / ?[-–—] ?| (?:to|thru|through) /i;
const SPACED_RANGE_PATTERN = / ?[–—] ?| (?:-|to|thru|through) /i;
const DATE_PREFIX_PATTERN = /^\d+[-/.]\d+[-/.]\d+(?:t|,? )/;
const TIME_PATTERN =
  /^(\d{1,2})(?:[:.h]?(\d{2}))?(?::\d{2}(?:\.\d+)?z?)? ?(?:([ap])\.? ?(?:m\.?)?)?$/;
const DAY_FRACTION_PATTERN = /^0[.,]\d+$/;
const NEXT_DAY_PATTERN = / ?\(?(?:\+ ?1|next day)\)?$/;
const NAMED_TIMES = new Map([
  ['noon', '12:00'],
  ['midnight', '00:00'],
]);

function splitDate(cell) {
  return (
    normalizeText(cell)
      .replace(TIME_SUFFIX_PATTERN, '')
      .replace(WEEKDAY_PATTERN, '')
      .replace(/(\d)(?:st|nd|rd|th)\b(?: of)?/, '$1')
      .match(/\d+|[a-z]+|\$/g) ?? []
  );
}

/** Returns 1 for any abbreviation of January, and 0 if `part` is not a month name. */
function findMonthNumber(part) {
  const isMatch = (name) =>
    part.length >= MIN_MONTH_NAME_LENGTH && name.toLowerCase().startsWith(part);
  return formats.monthNames.findIndex(isMatch) + 1;
}

function buildDate(year, month, day) {
  const century = Number(year) < FIRST_SHORT_YEAR_OF_1900S ? '20' : '19';
  const fullYear = year.length === 2 ? century + year : year;
  const date = [fullYear, String(month).padStart(2, '0'), day.padStart(2, '0')].join('-');
  return /^[12]\d{3}-\d\d-\d\d$/.test(date) && addDays(date, 0) === date ? date : null;
}

function parseDateNumber(digits) {
  if (/^\d{5}$/.test(digits)) {
    return addDays(EXCEL_DAY_ZERO, Number(digits));
  }
  const match = /^(\d{4})(\d\d)(\d\d)$/.exec(digits);
  return match && buildDate(...match.slice(1));
}

/** True for "Mar 9, 10", which lists two days, and false for "Mar 9, 26". */
function isDayPair(cell) {
  const [, dayAfterName, dayAfterNumber, lastNumber] = DAY_PAIR_PATTERN.exec(cell) ?? [];
  return Number(lastNumber) === Number(dayAfterName ?? dayAfterNumber) + 1;
}

/** Returns the date in a cell, or null. `isDayFirst` decides only a date like 3/4/26. */
export function parseDateCell(cell, isDayFirst = false) {
  const numberMatch = /^(\d{5,})(?:[.,]0+)?$/.exec(cell);
  if (numberMatch) {
    return parseDateNumber(numberMatch[1]);
  }
  const parts = splitDate(cell);
  if (parts.length !== 3 || DAY_RANGE_PATTERN.test(cell) || isDayPair(cell)) {
    return null;
  }
  const [first, second, third] = parts;
  if (findMonthNumber(first)) {
    return buildDate(third, findMonthNumber(first), second);
  }
  if (first.length > 2) {
    return buildDate(first, findMonthNumber(second) || second, third);
  }
  if (findMonthNumber(second)) {
    return buildDate(third, findMonthNumber(second), first);
  }
  return isDayFirst ? buildDate(third, second, first) : buildDate(third, first, second);
}

/** True for "3/9" and "Mar 9". */
export function isDateWithoutYear(cell) {
  return (
    /^(?:\d\d?[-/]\d\d?|[a-z]+\.? \d\d?|\d\d?[- ][a-z]+)$/i.test(cell) && hasDate(`${cell} 2000`)
  );
}

function hasDate(cell) {
  return (parseDateCell(cell) ?? parseDateCell(cell, true)) !== null;
}

export function isDateCell(cell) {
  return hasDate(cell) || isDateWithoutYear(cell);
}

/** Returns the two dates of "3/9/26 - 3/11/26" or "Mar 9-11, 2026", and `[cell]` for other text. */
export function splitDateRange(cell) {
  // A hyphen without spaces is also the separator within "2026-03-09".
  const parts = cell.split(/^[a-z]|\//i.test(cell) ? RANGE_PATTERN : SPACED_RANGE_PATTERN);
  if (parts.length !== 2) {
    return [cell];
  }
  const [first, last] = parts;
  const month = /^\d\d?(?:,? \d{4})?$/.test(last) ? /^[a-z]+\.? /i.exec(first) : null;
  const year = isDateWithoutYear(first) ? /\d{4}$|\/\d+\/(\d\d)$/.exec(last) : null;
  const texts = [year ? `${first} ${year[1] ?? year[0]}` : first, (month?.[0] ?? '') + last];
  return texts.every(isDateCell) ? texts : [cell];
}

/**
 * Finds the order of day and month that `cells` show: 23/3/26 can only be day first.
 * @returns {{ isDayFirst: boolean, hasNumericDates: boolean }}
 */
export function detectDateOrder(cells) {
  const matches = cells
    .map((cell) => /(?:^|\s)(\d\d?)[-/. ]+(\d\d?)[-/. ]+\d\d/.exec(cell))
    .filter(Boolean);
  const countDays = (index) => matches.filter((match) => match[index] > MONTHS_PER_YEAR).length;
  return { isDayFirst: countDays(1) > countDays(2), hasNumericDates: matches.length > 0 };
}

/**
 * Returns `{ clockTime, mayBeAfternoon }` for the time in a cell, or null. `mayBeAfternoon` is true
 * for "6:30", and false for "06:30" and "6:30 AM".
 */
export function parseTimeCell(cell) {
  const cellText = normalizeText(cell)
    .replace(DATE_PREFIX_PATTERN, '')
    .replace(NEXT_DAY_PATTERN, '');
  const text = NAMED_TIMES.get(cellText) ?? cellText;
  if (DAY_FRACTION_PATTERN.test(text)) {
    const minuteOfDay = Math.round(Number(text.replace(',', '.')) * MINUTES_PER_DAY);
    return { clockTime: addClockMinutes('00:00', minuteOfDay), mayBeAfternoon: false };
  }
  const [isMatch, hourText, minuteText = '0', meridiem] = TIME_PATTERN.exec(text) ?? [];
  const [typedHour, minute] = [Number(hourText), Number(minuteText)];
  const hour = meridiem
    ? (typedHour % HOURS_PER_MERIDIEM) + (meridiem === 'p' ? HOURS_PER_MERIDIEM : 0)
    : typedHour;
  const minuteOfDay = hour * MINUTES_PER_HOUR + minute;
  const isInvalidHour = meridiem ? typedHour > HOURS_PER_MERIDIEM : minuteOfDay > MINUTES_PER_DAY;
  if (!isMatch || isInvalidHour || minute >= MINUTES_PER_HOUR) {
    return null;
  }
  return {
    clockTime: addClockMinutes('00:00', minuteOfDay),
    mayBeAfternoon: !meridiem && hour < HOURS_PER_MERIDIEM && !hourText.startsWith('0'),
  };
}
