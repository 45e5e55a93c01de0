import { hasCalendarDate, resolveDateExpression, TODAY } from './dateSyntax';
import { buildPattern, compilePhrases, narrowCandidates } from './patterns';
import { CHANGE, getTopic, isBookingMention, isConditional, isWithdrawn } from './topics';
import { isWeekend, listDates } from '../../dates';
import { MAX_BOOKING_DAY_COUNT } from '../booking';

const WINDOW = buildPattern`${compilePhrases(`between, week of, weeks of, sometime, outside dates,
  window, on or about, o/a, (?:one|1|a|two|2) days? (?:in|during|within|from), night before,
  evening of,
  (?:last|past), sizes?, shoes?, dress, ages?, episodes?, eps?, scenes?, pages?`)}
  (?: on| dates?)?:? $`;
const WRAP_BEFORE = /\b(?:wrap\w*|into)\b[^,.]{0,24}$/i;
const DURATION_BEFORE = /\b(\d\d?) days,? (?:starting|beginning)(?: on)? $/i;
const TIME_AFTER = /^,? (?:at )?<time>/i;
const EARLY_HOUR = /^(?:12|0?[1-7])(?::\d\d)? ?a/i;
const ALTERNATIVE = / or /i;
const HOMONYM = /^(?:sat|sun|wed)$/i;
const HOMONYM_BEFORE = /\b(?:the|in|of|i|we|you|be|newly) $/i;
const MOVE_BEFORE = buildPattern`${CHANGE}(?:[^.]{0,40} from)? $`;
const WEEKDAYS_ONLY = compilePhrases(`weekdays, no weekends?, (?:excluding|except) weekends?,
  weekends? off, m-f, mon(?:day)?(?: ?- ?| through | thru | to )fri(?:day)?`);
const DATE_LABEL =
  /^(?:(?:work|shoot|film|booking|call)\w* )?(?:dates?|days?|when)(?:\(s\))?(?: \d)?: $/i;
const START_LABEL = /\b(?:(?:start|begin)(?:s|ing|ning)?|first day)(?: date| on| is)?:? $/i;
const END_LABEL =
  /(?<!week )\b(?:(?:end|finish)(?:e?s|ing)?|last day|wrap(?= date|:))(?: date| on| is)?:? $/i;

function isDefinite({ text, before }) {
  const isHomonym = HOMONYM.test(text) && HOMONYM_BEFORE.test(before);
  return !isHomonym && !WINDOW.test(before) && !WRAP_BEFORE.test(before) && !ALTERNATIVE.test(text);
}

/** Replaces the date mentions of "Start: 2/8" and a later "End: 2/12" with one of their range. */
function joinStartAndEnd(mentions) {
  const hasLabel = (label, mention) =>
    mention.type === 'date' && label.test(mention.before) && getTopic(mention) !== 'other';
  const startIndex = mentions.findIndex((mention) => hasLabel(START_LABEL, mention));
  const endIndex = mentions.findIndex((mention) => hasLabel(END_LABEL, mention));
  if (startIndex < 0 || endIndex < startIndex) {
    return mentions;
  }
  const [start, end] = [mentions[startIndex], mentions[endIndex]];
  const range = {
    ...start,
    text: `${start.text} - ${end.text}`,
    before: start.before.replace(START_LABEL, 'Dates: '),
    // In "End: 2/9 at 4am", the last date only ends the previous date's night shoot.
    endsOvernight: TIME_AFTER.test(end.after) && EARLY_HOUR.test(mentions[endIndex + 1].text),
  };
  return mentions
    .filter((mention) => mention !== end)
    .map((mention) => (mention === start ? range : mention));
}

/** Splits "moved from 4/20 to 4/22", which has the syntax of a range, into its old and new side. */
function splitMove(mention) {
  const [oldText, newText] = mention.text.split(/ to /i);
  if (!newText || !MOVE_BEFORE.test(mention.before)) {
    return [mention];
  }
  return [
    { ...mention, text: oldText, before: 'not ', after: '' },
    { ...mention, text: newText, before: mention.before.replace(/from $/i, 'to ') },
  ];
}

/** Extends the start in "3 days starting Monday", unless the days would reach a weekend. */
function resolveDates({ text, before, endsOvernight }, today) {
  const dates = resolveDateExpression(text, today);
  if (endsOvernight && dates.length > 1) {
    return dates.slice(0, -1);
  }
  const dayCount = Number(DURATION_BEFORE.exec(before)?.[1]);
  if (!dayCount || dates.length !== 1) {
    return dates;
  }
  const allDates = listDates(dates[0], dayCount);
  return allDates.some(isWeekend) ? [] : allDates;
}

/** Returns true for a date after a label that is about something else: "Subway: 2/5". */
function hasOtherLabel(mention) {
  const hasLabel = /^(?!also|added|recall|plus)[a-z ]{3,20}: /i.test(mention.before);
  return hasLabel && !/dates?|days?|when/i.test(mention.before) && getTopic(mention) !== 'work';
}

function isLabeled({ before }) {
  return DATE_LABEL.test(before);
}

/**
 * Returns the sorted work dates of a scanned message. Calendar dates take precedence over weekdays
 * and "tomorrow", and those over "today", which usually refers to the message itself.
 */
export function findWorkDates({ mentions }, today) {
  const dateMentions = joinStartAndEnd(mentions)
    .filter(({ type }) => type === 'date')
    .flatMap(splitMove)
    .map((mention) => ({ ...mention, dates: resolveDates(mention, today) }));
  const candidates = dateMentions.filter(
    (mention) => isBookingMention(mention) && isDefinite(mention),
  );
  const hasLabel = candidates.some(isLabeled);
  const selected = narrowCandidates(candidates, [
    (mention) => !isConditional(mention),
    ({ dates }) => dates.length === 0 || dates.at(-1) >= today,
    (mention) =>
      !hasLabel || isLabeled(mention) || mention.before === '' || getTopic(mention) === 'work',
    (mention) => !hasOtherLabel(mention) || /^subject:/i.test(mention.before),
    ({ text }) => hasCalendarDate(text),
    ({ text }) => text.replace(TODAY, '') !== '',
  ]);

  const withdrawnDates = new Set(dateMentions.filter(isWithdrawn).flatMap(({ dates }) => dates));
  const skipsWeekends = dateMentions.some(({ text, before, after }) =>
    WEEKDAYS_ONLY.test(before + text + after),
  );
  const workDates = [...new Set(selected.flatMap(({ dates }) => dates))].filter(
    (date) => !withdrawnDates.has(date) && !(skipsWeekends && isWeekend(date)),
  );
  return workDates.length > MAX_BOOKING_DAY_COUNT ? [] : workDates.sort();
}
