import { formatMonth, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth, getMonthIndex, getYear } from '../../domain/dates';
import { buildSearchText, createSearchMatcher, normalizeText } from '../../domain/text';
import { i18n } from '../../i18n';
import { formats } from '../../i18n/en/formats';

const ROLE_NAMES = i18n.t('common.roles', { returnObjects: true });
const MONTH_NAMES = formats.monthNames.map(normalizeText);
const WEEKDAY_NAME_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|nes|rs|ur)?day\b/g;
// Each captures a month and a day: "jan 5", "january 5th" or "jan 4–8"; "1/5".
const MONTH_DAY_PATTERNS = [
  /\b([a-z]{3,})\.? (\d{1,2})(?:st|nd|rd|th)?(?:[-–]\d{1,2})?\b/g,
  /\b(\d{1,2})\/(\d{1,2})\b\/?/g,
];

// Needs no invalidation, because a change to any of a Day's records creates a new Day object.
const searchTextByDay = new WeakMap();

/** Returns the words by which a search finds `date`, for `buildSearchText`. */
export function listDateSearchFields(date) {
  return [getYear(date), formatMonth(date), formatShortWeekday(date)];
}

function getSearchText(day) {
  if (!searchTextByDay.has(day)) {
    const { shoot, production } = day;
    const fields = [
      production.title,
      production.studio,
      production.payrollCompany,
      shoot.locationLabel,
      shoot.notes,
      ROLE_NAMES[shoot.roleType],
      ...listDateSearchFields(shoot.date),
    ];
    searchTextByDay.set(day, buildSearchText(fields));
  }
  return searchTextByDay.get(day);
}

/** Returns the first `{ text, monthIndex, dayOfMonth }` in `query`, or undefined. */
function findMonthDay(query) {
  return MONTH_DAY_PATTERNS.flatMap((pattern) => [...query.matchAll(pattern)])
    .map(([text, month, dayOfMonth]) => ({
      text,
      monthIndex: MONTH_NAMES.findIndex(
        (name, index) => name.startsWith(month) || Number(month) === index + 1,
      ),
      dayOfMonth: Number(dayOfMonth),
    }))
    .find(({ monthIndex }) => monthIndex !== -1);
}

/**
 * Returns a predicate `(searchText, date)`. A month with a day in `query` matches only that date,
 * so "jan 5" does not find January 15, unless `searchText` has the same phrase, as a title can.
 */
export function createDatedSearchMatcher(query) {
  const words = normalizeText(query.replaceAll(',', ' ')).replace(WEEKDAY_NAME_PATTERN, '$1');
  const monthDay = findMonthDay(words);
  if (!monthDay) {
    return createSearchMatcher(words);
  }
  const { text, monthIndex, dayOfMonth } = monthDay;
  const matchesOtherWords = createSearchMatcher(words.replace(text, ' '));
  const matchesDate = (date) =>
    getMonthIndex(date) === monthIndex && getDayOfMonth(date) === dayOfMonth;
  return (searchText, date) =>
    (matchesDate(date) || searchText.includes(text)) && matchesOtherWords(searchText);
}

/** Returns a predicate on Days. An empty `query` matches without building any search text. */
export function createDayMatcher(query) {
  const matchesQuery = createDatedSearchMatcher(query);
  return (day) => query === '' || matchesQuery(getSearchText(day), day.shoot.date);
}
