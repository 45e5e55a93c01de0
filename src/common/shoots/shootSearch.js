import { formatMonth, formatShortWeekday } from '../../domain/dateFormat';
import { getDayOfMonth, getMonthIndex, getYear } from '../../domain/dates';
import { buildSearchText, createSearchMatcher, normalizeText } from '../../domain/text';
import { i18n } from '../../i18n';
import { formats } from '../../i18n/en/formats';

const ROLE_NAMES = i18n.t('common.roles', { returnObjects: true });
const WORK_TYPE_NAMES = i18n.t('common.workTypes', { returnObjects: true });
const MONTH_NAMES = formats.monthNames.map(normalizeText);
const WEEKDAY_NAME_PATTERN = /\b(mon|tue|wed|thu|fri|sat|sun)(?:s|nes|rs|ur)?day\b/g;
// The first pattern that gives a valid month wins, so each precedes those that match part of it.
const DATE_PATTERNS = [
  // "2026-12-05", "2026-12"
  /\b(?<year>\d{4})[-/](?<month>\d{1,2})(?:[-/](?<day>\d{1,2}))?\b/g,
  // "12/5", "12/5/26", "12/5/2026"
  /\b(?<month>\d{1,2})\/(?<day>\d{1,2})\b(?:\/(?<year>\d{4}|\d{2})\b|\/)?/g,
  // "12/2026"
  /\b(?<month>\d{1,2})\/(?<year>\d{4})\b/g,
  // "jan 5", "january 5th", "jan 4–8"
  /\b(?<month>[a-z]{3,})\.? (?<day>\d{1,2})(?:st|nd|rd|th)?(?:[-–]\d{1,2})?\b/g,
  // "5 dec", "5th of december"
  /\b(?<day>\d{1,2})(?:st|nd|rd|th)? (?:of )?(?<month>[a-z]{3,})\.?/g,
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
      shoot.workType === 'shoot' ? null : WORK_TYPE_NAMES[shoot.workType],
      ...listDateSearchFields(shoot.date),
    ];
    searchTextByDay.set(day, buildSearchText(fields));
  }
  return searchTextByDay.get(day);
}

/** Returns the first `{ text, monthIndex, day, year }` in `query`. Only the month is required. */
function findDate(query) {
  return DATE_PATTERNS.flatMap((pattern) => [...query.matchAll(pattern)])
    .map(({ 0: text, groups: { month, day, year } }) => ({
      text,
      monthIndex: MONTH_NAMES.findIndex(
        (name, index) => name.startsWith(month) || Number(month) === index + 1,
      ),
      day,
      year,
    }))
    .find(({ monthIndex }) => monthIndex !== -1);
}

/**
 * Returns a predicate `(searchText, date)`. A date in `query` matches only that date, so "jan 5"
 * does not find January 15, unless `searchText` has the same phrase, as a title can.
 */
export function createDatedSearchMatcher(query) {
  const words = normalizeText(query.replaceAll(',', ' ')).replace(WEEKDAY_NAME_PATTERN, '$1');
  const queryDate = findDate(words);
  if (!queryDate) {
    return createSearchMatcher(words);
  }
  const { text, monthIndex, day, year = '' } = queryDate;
  const matchesOtherWords = createSearchMatcher(words.replace(text, ' '));
  const matchesDate = (date) =>
    getMonthIndex(date) === monthIndex &&
    (day === undefined || getDayOfMonth(date) === Number(day)) &&
    String(getYear(date)).endsWith(year);
  return (searchText, date) =>
    (matchesDate(date) || searchText.includes(text)) && matchesOtherWords(searchText);
}

/** Returns a predicate on Days. An empty `query` matches without building any search text. */
export function createDayMatcher(query) {
  const matchesQuery = createDatedSearchMatcher(query);
  return (day) => query === '' || matchesQuery(getSearchText(day), day.shoot.date);
}
