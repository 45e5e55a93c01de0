import { MONTH, resolveDateExpression } from './dateSyntax';
import {
  buildPattern,
  compilePhrases,
  findLastKey,
  getUniqueValue,
  narrowCandidates,
} from './patterns';
import { isForOtherRole } from './terms';
import { CHANGE, isBookingMention, isConditional } from './topics';
import { addClockMinutes, MINUTES_PER_HOUR } from '../../dates';

const HOUR = /1[0-2]|0?[1-9]/;
const MINUTE = /[0-5]\d/;
const NUMBER_START = /(?<![\d/$#.]|\d:)/;
const TWELVE_HOUR = buildPattern`${HOUR}(?:[:.;]?${MINUTE})?`;
const MERIDIEM = / ?[ap]m\b|[ap]\b|(?<=:\d\d) [ap]\b(?! [a-z])/;
const RANGE_START = buildPattern`(?<!${MONTH} )${TWELVE_HOUR} ?- ?`;
const NOT_AFTER_ROOM_WORD = /(?<!(?:stage|gate|lot|room|studio|suite|apt|scene|group) )/;
export const CLOCK_TIME = buildPattern`${NUMBER_START}${NOT_AFTER_ROOM_WORD}(?:
  ${RANGE_START}?${TWELVE_HOUR}${MERIDIEM}
  |(?:2[0-3]|[01]?\d):${MINUTE}(?: ?[ap]m\b)?
  |(?:12 ?)?\b(?:noon|midnight)\b(?! [a-z]+ (?:on|is|for)\b))`;

// Without a colon, 100 to 399 is more often a rate or a room than a time.
const BARE_NUMBER = buildPattern`(?![1-3]\d\d\b(?! call)(?<!call.{1,12}))(?:(?:[01]\d|2[0-3])${MINUTE}|${TWELVE_HOUR})`;
const BARE_TIME_CUE = compilePhrases(`call, call ?time, ct, report, at, by, now, not, instead of,
  (?:call|time|yours) is, was`);
const SHIFT = buildPattern`${CHANGE}(?: your call)?(?: up| back)?(?: [\w ]{1,8} (?:hour|hr|min)s?)?`;
const BARE_TIME_BEFORE = buildPattern`(?:${BARE_TIME_CUE}|@|${SHIFT} (?:to|from)):? ?`;
const BARE_TIME_AFTER = buildPattern` ?${compilePhrases(`o'?clock, call, sharp, (?:now )?instead of,
  in the (?:morning|afternoon|evening)`)}`;
const NEXT_WORD = compilePhrases(
  'at, in, on, for, to, not, now, instead, so, and, but, with, pls, please',
);
const MILITARY_SUFFIX = /(?<=\d{4}) ?(?:hrs|h)\b/;
const BARE_TIME_END = buildPattern`(?= ?(?:[,.!?;|()<\n]|$)| ${NEXT_WORD}| - |${MILITARY_SUFFIX})`;
/** A number that only its neighbors mark as a time: "call is 7", "630 call", "0630". */
export const BARE_TIME = buildPattern`${NUMBER_START}(?<![a-z-])(?:
  (?<=${BARE_TIME_BEFORE}|from \d{1,4} to |<time> to )${BARE_NUMBER}${BARE_TIME_END}
  |${NOT_AFTER_ROOM_WORD}${BARE_NUMBER}(?=${BARE_TIME_AFTER})
  |${NOT_AFTER_ROOM_WORD}0[3-9]${MINUTE}
  |(?<=<date>,? )[4-9]${MINUTE}${BARE_TIME_END}
  )(?!\d|[.,]\d)`;

const CALL = compilePhrases(`call, calls, call ?time, ct, report, reporting, arrive, arrival,
  check.?in, be there, come, start, starts, yours, you'?re in, due, time:, need (?:you|u)`);
const CALL_NOUN = compilePhrases(`(?<!(?:'ll|will|can|phone|a) )call(?! (?:me|you|u|us)\\b), report,
  check.?in, come (?:in )?at <time>, be late, instead of <time>, not <time>`);
const OTHER_TIME = compilePhrases(`wrap, wraps, wrapped, wrapping, end, ends, done, finish, out by,
  out at, lunch, breakfast, dinner, meal, catering, crew call, general call, shooting call, crew:,
  crew is, first shot, rolling, office, hotline, sunrise, sunset, doors, opens?, (?:shuttle|van|bus)(?:e?s)?, hair, makeup, hmu, go(?:es)? (?:to|until|past)`);
const OTHER_TIME_AFTER = buildPattern`^ \(?(?:wrap|lunch|breakfast|crew|shuttle)\b(?![: ]{1,2}(?:<|at |is |call))`;
const ESTIMATE = compilePhrases(`as early as, as late as, around, about, approx, approximately,
  roughly, likely, probably, usually, typically, often, sometimes, some of, between, could be,
  may be, might be, estimated, anywhere`);
const ESTIMATE_BEFORE = buildPattern`${ESTIMATE}[^,]{0,30}$|\bafter $`;
const ESTIMATE_AFTER = /^(?:-?ish| or (?:so|<time>|earlier|later))/i;
const RANGE_END = /<time> ?(?:-|to|until|till?) ?$/i;
const CALL_RANGE = /call(?: ?times?)?(?: is| are| will be|:)? $/i;
const NEW_TIME = buildPattern`${compilePhrases(`now, new, updated, revised, actually, make that,
  correction`)}[^,<]{0,24}$|${CHANGE}[^,]{0,40} to $`;
const PERSONAL = compilePhrases("your, yours, ur, you'?re, you are, you, u");
const EVENING =
  compilePhrases(`tonight, overnight, night (?:shoot|call), <date> (?:night|evening|afternoon),
  in the (?:afternoon|evening), at night`);
const MORNING = compilePhrases('morning, early');

const NOON_HOUR = 12;
const LAST_AFTERNOON_HOUR = 3;
const FIRST_MORNING_HOUR = 5;

/** Returns 'a' or 'p' for an hour from 1 to 12 that states neither, or null if both are likely. */
function inferMeridiem(hour, context) {
  if (EVENING.test(context) || hour === NOON_HOUR) {
    return 'p';
  }
  if (MORNING.test(context) || hour >= FIRST_MORNING_HOUR) {
    return 'a';
  }
  return hour <= LAST_AFTERNOON_HOUR ? 'p' : null;
}

/** Returns the 'HH:mm' of a time mention, or of the start of "7-3pm", or null. */
function parseTime({ text, before, after }, messageText) {
  if (/noon|midnight/i.test(text)) {
    return /noon/i.test(text) ? '12:00' : '00:00';
  }
  const [startText, endText] = text.split('-');
  const digits = startText.replace(/\D/g, '');
  const hourText = digits.length > 2 ? digits.slice(0, -2) : digits;
  const hour = Number(hourText);
  const minute = Number(digits.slice(hourText.length));
  const statedMeridiem = /[ap]/i.exec(startText)?.[0].toLowerCase();
  const isMilitary = hour > NOON_HOUR || (!statedMeridiem && hourText.startsWith('0'));
  if (isMilitary) {
    return addClockMinutes('00:00', hour * MINUTES_PER_HOUR + minute);
  }
  const nightShoot = /overnight|night shoot/i.exec(messageText)?.[0] ?? '';
  const meridiem = statedMeridiem ?? inferMeridiem(hour, `${before} ${after} ${nightShoot}`);
  // "6-8am" and "5-9pm" could be a window for the call, and "7-3pm" can only be the whole day.
  if (!meridiem || (endText && parseInt(endText, 10) > hour)) {
    return null;
  }
  const hourOfDay = (hour % NOON_HOUR) + (meridiem === 'p' ? NOON_HOUR : 0);
  return addClockMinutes('00:00', hourOfDay * MINUTES_PER_HOUR + minute);
}

function getTimeKind({ before, after }) {
  if (/^ (?:call|report|start|check.?in)\b(?![: ]{1,2}<time>)/i.test(after)) {
    return 'call';
  }
  const kind = findLastKey(before, { other: OTHER_TIME, call: CALL });
  return OTHER_TIME_AFTER.test(after) ? 'other' : kind;
}

function isExact({ before, after }) {
  const isCallWindow = CALL_RANGE.test(before) && /^ ?- ?<time>/.test(after);
  const isRangeEnd = RANGE_END.test(before) && !NEW_TIME.test(before);
  const isEstimate = ESTIMATE_BEFORE.test(before) || ESTIMATE_AFTER.test(after);
  return !isCallWindow && !isRangeEnd && !isEstimate;
}

/** Returns the date mention that the time at `index` is stated for, or undefined. */
function findDateMention(mentions, index) {
  const { before, after } = mentions[index];
  const isDateAfter =
    /^(?: call)?(?: on| for)? <date>/i.test(after) && !/<date>[^<,]*$/.test(before);
  const isDate = ({ type }) => type === 'date';
  return isDateAfter
    ? mentions.slice(index).find(isDate)
    : mentions.slice(0, index).findLast(isDate);
}

/** Returns the actor's call time on the first of `dates`, or null if several times could be it. */
export function findCallTime({ text, mentions }, { dates, roleType, today }) {
  const candidates = mentions.flatMap((mention, index) => {
    const isCandidate =
      mention.type === 'time' &&
      isBookingMention(mention) &&
      isExact(mention) &&
      getTimeKind(mention) !== 'other' &&
      !isForOtherRole(mention, roleType);
    if (!isCandidate) {
      return [];
    }
    const dateMention = dates.length > 1 ? findDateMention(mentions, index) : undefined;
    const [date] = dateMention ? resolveDateExpression(dateMention.text, today) : [];
    const isLaterDay = dates.indexOf(date) > 0;
    const isBesideDate = dateMention?.sentenceIndex === mention.sentenceIndex;
    return isLaterDay && isBesideDate ? [] : [{ ...mention, isLaterDay }];
  });
  const selected = narrowCandidates(candidates, [
    ({ isLaterDay }) => !isLaterDay,
    (mention) => !isConditional(mention),
    ({ before }) => NEW_TIME.test(before),
    (mention) => getTimeKind(mention) === 'call',
    ({ before }) => PERSONAL.test(before.split('<time>').at(-1)),
    ({ after }) => /^ (?:on )?(?:the )?(?:first day|day (?:1|one))/i.test(after),
  ]);
  return getUniqueValue(selected.map((mention) => parseTime(mention, text)));
}

/** Returns true if the message has a time and speaks of a call or of a change. */
export function hasCallCue({ text }) {
  return text.includes('<time>') && (CALL_NOUN.test(text) || CHANGE.test(text));
}
