// Rules that tell whether a mention belongs to the booking or to something else in the message.
import { buildPattern, compilePhrases, findLastKey } from './patterns';

const WORK = compilePhrases(`work, works, working, shoot, shoots, shooting, film, films, filming,
  tapes, taping, on set, booked, booking, avail, available, availability, on hold, pinned,
  needs? (?:you|u), wants? (?:you|u), see (?:you|u), then, but, still, confirmed, call ?times?,
  your call, call is, call:`);
const SIDE_EVENT = compilePhrases(`fittings?, fit, pre-?fit, covid, pcr, test, tests, testing,
  rehearsals?, rehearse, table read, read-?through, auditions?, callbacks?, interviews?,
  orientation, haircuts?, travel, fly, flight, hotel, zoom, wrap party, deadline,
  (?:weather|rain|cover|backup|back-up|contingency|alternate|alt) (?:day|date|hold)s?`);
const ADMINISTRATION = compilePhrases(`sign-?ups?, submissions?, applications?, expires?, closes?,
  closed, sent, posted, emailed, texted, mailed, issued, go(?:es)? out, will (?:send|email|text),
  (?:i|we)'?ll (?:send|email|text|call|know|confirm), (?:get|receive) (?:the |your )?details,
  details (?:to|will) (?:come|follow), let (?:me|us|you) know, lmk, hear back, hotline,
  paychecks?, checks, payday, payments?, paperwork, office hours, airs, premieres?, worked, born,
  dob, out of (?:the )?office, birthday, coffee, drinks, dentist, doctor's`);
const NOTICE = buildPattern`${compilePhrases(`details, info, schedule, call ?sheet, call ?times`)}[ ]
  (?:will be |are |is )?(?:coming|to come|to follow|out|come|comes|later|arrive)`;

const NEGATED_SIDE_EVENT = buildPattern`\b(?:no|without an?) (?:\w+ )?${SIDE_EVENT}`;
const TRAILING_SIDE_EVENT = buildPattern`
  ^(?: at <time>| <time>)?[ (:=-]{1,3}(?:is |for )?(?:an? |the |your |our )?(?:costume |wardrobe |covid )?
  ${SIDE_EVENT}(?! ?(?::|<|on |is |will |tb[ad]|req|dates?:? <|day:? <))`;
const TRAILING_WORK = buildPattern`^[ (:=-]{1,3}(?:is )?(?:the |your )?(?:work|shoot|film|on set)\w*
  (?:[),.]|$| (?:date|day)\b(?! ?(?::|<date>|is |tb[ad])))`;

const CONNECTIVE = /(?: (?:on|at|the|of|@))?[ ,(]{0,2}/;
const OTHER_MENTIONS = buildPattern`(?: ?(?:<time>|<date>|eod|end of day|[ecmp][sd]?t)${CONNECTIVE}){0,3}`;
const DEADLINE = buildPattern`
  ${compilePhrases('by, before, until, till?, no later than, due, since, as of')}:?
  ${CONNECTIVE}${OTHER_MENTIONS}$`;
const ARRIVAL = compilePhrases(`arrive, be (?:there|here|at|in|on), report, check(?:ed)?.in,
  get (?:there|here), (?:need|want) (?:you|u), (?:pushed|postponed|delayed|not)(?= until| till?)`);
const REPLY = compilePhrases('reply, respond, confirm, text, know, lmk, submit, email, answer');

export const CHANGE =
  compilePhrases(`moved?, moves, moving, push, pushed, pushing, pulled, changed?,
  changes, bumped, shifted, switched, rescheduled, postponed, delayed, updated?, revised, raised,
  increased, went up`);
const OLD_VALUE_BEFORE = buildPattern`(?:
  ${compilePhrases(`not, no longer, instead of, rather than, was, were, disregard, ignore, scratch,
    except, excluding, (?:i|we) said, (?:don'?t|do not) come(?: in)?, off, dark`)}
  |${compilePhrases('originally, original, previous, previously, old, formerly, no (?:work|filming|shoot)')}[a-z :]{0,24}
  |${CHANGE}[^.]{0,40} from
  |${compilePhrases('released?, releasing, cancell?ed, cancell?ing')}(?: (?:you|u))?(?: from| for)?
  ):?(?: (?:on|at|the))?[ (]{0,2}$`;
const OLD_VALUE_AFTER = buildPattern`^(?:'s)?(?: (?:call time|call|shoot|date|work|rate))?[ (:-]{1,3}
  (?:(?:has|have|is|was|are|got|been|being|now) ){0,3}(?:cancell?ed|off(?![ a-z])|dark|released|scrapped)`;
const MOVED_AFTER = buildPattern`^(?:'s)?(?: (?:call time|call|shoot|date|work|rate))?[ ]
  (?:(?:has|have|is|was|are|got|been|being) ){0,3}(?:${CHANGE}|now)(?: up| back)?(?: to)?(?:[ .!,]|$)`;

const CONDITION_BEFORE = buildPattern`${compilePhrases(`if, in case, may, might, maybe, possibly,
  possible, potential, potentially, chance of`)}[^,]{0,40}$`;

/** Returns 'work' or 'other' by the nearest cue in the mention's sentence, or null without one. */
export function getTopic({ type, before, after, heading }) {
  if (TRAILING_SIDE_EVENT.test(after)) {
    return 'other';
  }
  if (TRAILING_WORK.test(after)) {
    return 'work';
  }
  const findTopic = (text) =>
    findLastKey(text.replace(NEGATED_SIDE_EVENT, ''), {
      sideEvent: SIDE_EVENT,
      administration: ADMINISTRATION,
      notice: NOTICE,
      work: WORK,
    });
  // "Fitting: 3/2" above "Date: 3/4" is complete, so the second date is not the fitting's.
  const isHeadingComplete = heading.includes(`<${type}>`) || /tb[ad]|n\/a|none/i.test(heading);
  const isUnderSideEvent = !isHeadingComplete && findTopic(heading) === 'sideEvent';
  const topic = findTopic(before) ?? (isUnderSideEvent ? 'sideEvent' : null);
  return topic && (topic === 'work' ? 'work' : 'other');
}

/** Returns true for "reply by 9", but not for "be there by 9". */
function isDeadline({ before }) {
  return (
    DEADLINE.test(before) && findLastKey(before, { reply: REPLY, arrival: ARRIVAL }) !== 'arrival'
  );
}

/** Returns true for a value that the message withdraws: "not 7", "was 7", "moved from 7". */
export function isWithdrawn({ type, before, after }) {
  const rest = MOVED_AFTER.test(after) ? after.replace(MOVED_AFTER, '') : null;
  // "Tuesday moved to 7am" keeps its date. A time that moved is old even without a new one.
  const isMoved = rest !== null && (type !== 'date' || rest.startsWith('<date>'));
  return isMoved || OLD_VALUE_BEFORE.test(before) || OLD_VALUE_AFTER.test(after);
}

/** Returns true for a value that depends on a condition or is only a possibility. */
export function isConditional({ before }) {
  return CONDITION_BEFORE.test(before);
}

export function isBookingMention(mention) {
  return getTopic(mention) !== 'other' && !isDeadline(mention) && !isWithdrawn(mention);
}
