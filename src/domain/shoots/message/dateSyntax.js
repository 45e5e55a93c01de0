// The grammar of dates. A point is one day ("Tue 3/2", "tomorrow"), and an expression is a list or
// range of points ("March 2-4 and 8").
import { buildPattern, compilePhrases, listMatches } from './patterns';
import { formats } from '../../../i18n/en/formats';
import {
  addDays,
  addMonths,
  countDaysBetween,
  DAYS_PER_WEEK,
  getMonth,
  getNextWeekday,
  getWeekdayIndex,
  getWeekStart,
  getYear,
  listDates,
} from '../../dates';
import { MAX_SHOOT_DATE, MIN_DATE } from '../../limits';
import { MAX_BOOKING_DAY_COUNT } from '../booking';

export const MONTH =
  compilePhrases(`jan, january, feb, february, mar, march, apr, april, may, june?,
  july?, aug, august, sept?, september, oct, october, nov, november, dec, december`);
export const WEEKDAY = compilePhrases(`mon, monday, tues?, tuesday, weds?, wednesday, thu, thurs?,
  thursday, fri, friday, sat, saturday, sun, sunday`);
export const TODAY = compilePhrases('today, tonight, tonite, this (?:morning|afternoon|evening)');
const TOMORROW = compilePhrases(
  'tomm?orr?ows?, tmrws?, tmr, tmw, tmrrw, tomo, tmoro, 2morrow, 2moro',
);
const RELATIVE_DAY = buildPattern`(?:day after )?${TOMORROW}|${TODAY}`;

const UNIT = compilePhrases(`h, hrs?, hours?, min, mins, minutes?, days?, weeks?, years?, yrs?,
  people, miles?, more, of the way, floor, ad, unit, team, ave, avenue, st, street, season, call`);
const DAY = /(?:3[01]|[12]\d|0?[1-9])(?!\d)/;
const MONTH_NUMBER = /1[0-2]|0?[1-9]/;
const ORDINAL = /(?:st|nd|rd|th)\b/;
const YEAR = /20[2-9]\d\b/;
const FRACTION = buildPattern`[13]/[24] (?:an? )?${UNIT}(?<!call)`;

const ISO_DATE = buildPattern`${YEAR}-${MONTH_NUMBER}-${DAY}`;
const NUMERIC_DATE = buildPattern`
  (?!${FRACTION})${MONTH_NUMBER}/${DAY}(?:/(?:${YEAR}|\d\d(?![\d/])))?
  |${MONTH_NUMBER}[.-]${DAY}[.-](?:${YEAR}|[2-9]\d\b)
  |(?<=${WEEKDAY},? )${MONTH_NUMBER}(?:\.|-(?=1[3-9]|[23]\d))${DAY}
  |(?<=dates?: )${MONTH_NUMBER}[.-]${DAY}`;
const MONTH_FIRST_DATE = buildPattern`${MONTH} ?(?:the )?${DAY}${ORDINAL}?(?:,? ${YEAR})?`;
const DAY_FIRST_DATE = buildPattern`${DAY}${ORDINAL}?[ -](?:of )?${MONTH}(?! ${DAY})(?:,? ${YEAR})?`;
const ORDINAL_DATE = buildPattern`(?<=(?:the|${WEEKDAY},?) )${DAY}${ORDINAL}(?! ${UNIT})`;
const CALENDAR_DATE = buildPattern`(?<![\d/$#.])(?:
  ${ISO_DATE}|${NUMERIC_DATE}|${MONTH_FIRST_DATE}|${DAY_FIRST_DATE}|${ORDINAL_DATE})`;

const GAP = /[ ,(-]{1,3}(?:the )?/;
const NAMED_DAY = buildPattern`(?:(?:this coming|this|next) )?${WEEKDAY}`;
const CALENDAR_POINT = buildPattern`
  (?:${RELATIVE_DAY}${GAP})?(?:${NAMED_DAY}${GAP})?${CALENDAR_DATE}(?: \(${WEEKDAY}\)|\))?`;
const RELATIVE_POINT = buildPattern`${RELATIVE_DAY}(?:${GAP}${WEEKDAY}\)?)?|${NAMED_DAY}`;

const RANGE = / ?- ?| (?:to|through|thru|until|till?) /;
const CONJUNCTION = /,? (?:and\/or|and|or) |,? ?[&+] ?/;
const JOINER = buildPattern`(?:${RANGE}|${CONJUNCTION}|, ?| ?/ ?)(?:the )?`;
// After a comma, a number is a day only where the list goes on or ends: not in "May 4, 20 extras".
const LIST_CONTINUATION = / ?(?:[,&+).;|<\n-]|$)| (?:and|or|at|in|for|on|as)\b/;
const DAY_TAIL = buildPattern`(?:
  (?:${RANGE}|${CONJUNCTION})(?:the )?${DAY}${ORDINAL}?
  |, ?${DAY}(?:${ORDINAL}|(?=${LIST_CONTINUATION}))
  )(?![/:%a-z]|\.\d| ${UNIT}| ${MONTH})(?:,? ${YEAR})?`;
const TERM = buildPattern`${CALENDAR_POINT}${DAY_TAIL}*|${RELATIVE_POINT}`;
export const DATE_EXPRESSION = buildPattern`
  (?:next week,? (?:on )?)?${TERM}(?:${JOINER}${TERM})*(?: (?:of )?next week)?`;

const POINT = buildPattern`${CALENDAR_POINT}|${RELATIVE_POINT}|(?<!\d)${DAY}${ORDINAL}?`;
const RANGE_START = buildPattern`^${RANGE}`;
const LEADING_WEEKDAYS = buildPattern`^${NAMED_DAY}(?:${JOINER}${WEEKDAY})+${GAP}`;
const NEXT_WEEK = /^next |next week$/i;
const CENTURY = 2000;
// A date without a year may be this far in the past before it means next year.
const MAX_PAST_DAY_COUNT = 60;

function findNameIndex(names, text, pattern) {
  const prefix = pattern.exec(text)?.[0].slice(0, 3).toLowerCase();
  return names.findIndex((name) => name.toLowerCase().startsWith(prefix));
}

/** Returns 'YYYY-MM-DD', or null if `month` has no such day. */
function buildDate(month, day) {
  const date = `${month}-${String(day).padStart(2, '0')}`;
  return addDays(date, 0) === date ? date : null;
}

function splitCalendarDate(text) {
  const numbers = text.match(/\d+/g).map(Number);
  if (ISO_DATE.test(text)) {
    return { year: numbers[0], month: numbers[1], day: numbers[2] };
  }
  if (MONTH.test(text)) {
    const month = findNameIndex(formats.monthNames, text, MONTH) + 1;
    return { month, day: numbers[0], year: numbers[1] };
  }
  const [month, day, year] = numbers;
  return numbers.length === 1 ? { day: month } : { month, day, year };
}

function resolveCalendarDate(text, today, previousDate) {
  const { year, month, day } = splitCalendarDate(text);
  const buildInYear = (value) => buildDate(`${value}-${String(month).padStart(2, '0')}`, day);
  if (month === undefined) {
    const startDate = previousDate ?? today;
    return [0, 1]
      .map((monthCount) => buildDate(addMonths(getMonth(startDate), monthCount), day))
      .find((date) => date >= startDate);
  }
  if (year !== undefined) {
    const date = buildInYear(CENTURY + (year % 100));
    return date >= MIN_DATE && date <= MAX_SHOOT_DATE ? date : null;
  }
  const minDate = addDays(today, -MAX_PAST_DAY_COUNT);
  return [-1, 0, 1]
    .map((yearCount) => buildInYear(getYear(today) + yearCount))
    .find((date) => date >= minDate);
}

/** Returns the date of one point, or null if it does not exist or contradicts its weekday. */
function resolvePoint(text, { today, previousDate, isNextWeek }) {
  const weekdayIndex = findNameIndex(formats.weekdayNames, text, WEEKDAY);
  const calendarText = CALENDAR_DATE.exec(text)?.[0] ?? /^\d+(?!\d|m)/.exec(text)?.[0];
  if (calendarText) {
    const date = resolveCalendarDate(calendarText, today, previousDate);
    return date && [-1, getWeekdayIndex(date)].includes(weekdayIndex) ? date : null;
  }
  if (weekdayIndex >= 0) {
    if (isNextWeek && !previousDate) {
      return addDays(getWeekStart(today), DAYS_PER_WEEK + weekdayIndex);
    }
    const canBeToday = /this (?!coming)/i.test(text) || RELATIVE_DAY.test(text);
    const startDate = canBeToday ? today : addDays(previousDate ?? today, 1);
    return getNextWeekday(startDate, weekdayIndex);
  }
  return addDays(today, Number(TOMORROW.test(text)) + Number(/day after/i.test(text)));
}

/** Returns the dates after `startDate` up to `endDate`, or null if they cannot be one booking. */
function listRangeDates(startDate, endDate) {
  const dayCount = countDaysBetween(startDate, endDate);
  if (dayCount < 0 || dayCount >= MAX_BOOKING_DAY_COUNT) {
    return null;
  }
  return listDates(addDays(startDate, 1), dayCount);
}

/** Removes weekdays that only repeat the dates after them: "Mon-Wed, March 1-3". */
function removeLeadingWeekdays(text) {
  const rest = text.replace(LEADING_WEEKDAYS, '');
  return listMatches(rest, POINT).length > 1 && hasCalendarDate(rest) ? rest : text;
}

/** Returns true for the 9 of "1/14, 9-5": a bare day continues into the next month only nearby. */
function isStrayNumber(text, date, previousDate) {
  if (!previousDate || !/^\d+$/.test(text)) {
    return false;
  }
  const isOtherMonth = !date || getMonth(date) !== getMonth(previousDate);
  return isOtherMonth && (!date || countDaysBetween(previousDate, date) > DAYS_PER_WEEK);
}

export function hasCalendarDate(text) {
  return CALENDAR_DATE.test(text) || /^\d+(?:st|nd|rd|th)/i.test(text);
}

/** Returns the dates of a `DATE_EXPRESSION` match, or none if any part of it is invalid. */
export function resolveDateExpression(expression, today) {
  const text = removeLeadingWeekdays(expression);
  const isNextWeek = NEXT_WEEK.test(text);
  const dates = [];
  let endIndex = 0;
  for (const match of listMatches(text, POINT)) {
    const previousDate = dates.at(-1);
    const date = resolvePoint(match[0], { today, previousDate, isNextWeek });
    if (isStrayNumber(match[0], date, previousDate)) {
      break;
    }
    const isRangeEnd = previousDate && RANGE_START.test(text.slice(endIndex, match.index));
    const newDates = date && (isRangeEnd ? listRangeDates(previousDate, date) : [date]);
    if (!newDates) {
      return [];
    }
    dates.push(...newDates);
    endIndex = match.index + match[0].length;
  }
  return dates;
}

/** Returns the first calendar date in `text`, or null. */
export function findFirstDate(text, today) {
  const match = CALENDAR_DATE.exec(text);
  return (match && resolveCalendarDate(match[0], today)) ?? null;
}
