// Rules that tell a booking from the other messages that an actor receives.
import { hasCallCue } from './callTime';
import { buildPattern, compilePhrases } from './patterns';
import { getTopic } from './topics';

const RELEASE =
  compilePhrases(`(?<!(?:be|being|until|get|when) )released(?! (?:at|by|around|after|in|on <date> in)\\b),
  releasing, release (?:you|u|your|the hold), release(?=:| notice), cancell?ed, cancell?ing, cancellation(?=:| notice),
  called off, scrapped, (?:been|was|got|is) cut, 
  no longer (?:\\w+ ){0,2}(?:need\\w*|required|working|shooting|filming|using|hold|happening|booked),
  not (?:be )?needed <date>, (?:won'?t|will not|don'?t|do not) (?:be )?need(?:ing)? (?:you|u)(?! to| until),
  (?:won'?t|will not) be needed, (?:you'?re|you are) not needed, do not (?:come in|report)(?! late| early| before| with| directly| straight| until| to (?!work)),
  (?:been|is|are|now) filled, (?:fully|all) booked(?: up)?(?! for), (?:go|going|went|gone) (?:in )?(?:a different|another) (?:direction|way),
  (?:went|going|go) with (?:someone|somebody|another), fell through,
  (?:isn'?t|won'?t|not) (?:going to |gonna |be )?happen(?:ing)?, take (?:you|u) off, overbooked, no need to come(?! early| in early), not (?:been )?(?:selected|chosen|picked|cast|moving forward|happening),
  (?:won'?t|will not|can'?t|not) (?:be )?(?:able to |going to )?(?:use|using) (?:you|u), shut(?:ting)? down,
  (?:<date>|shoot|<title>|recall|work|job|day) is off, (?:written|taken) (?:you )?(?:out|off), (?:you'?re|you are|ur) off the hook,
  (?:didn'?t|did not) (?:get|book), off (?:hold|avail), unpinned,
  postponed, (?:pin|hold|avail) (?:is|has been|was) (?:off|lifted|dropped|removed)`);
const REMAINING_WORK = buildPattern`${compilePhrases(`still, instead, rescheduled, moved, postponed (?:to|until),
  new date(?: is|:), now (?:work|shoot)\\w*, but, booked (?:for|on)`)}[^.]{0,40}<date>
  |<date>[^.]{0,12}(?:still|instead|stands|unchanged)`;
const AUDITION =
  compilePhrases(`(?<!no |without an? |without )auditions?, auditioning, self[ -]?tapes?, call-?backs?,
  open (?:casting )?call, go[ -]see, eco ?cast, casting session, (?:producer|director|chemistry) (?:session|read),
  workshop, (?:acting|master) ?class, webinar, seminar, headshots? (?:session|special|day)s?, registration, screening, wrap party`);
const PAYROLL =
  compilePhrases(`direct deposit, deposited, pay ?stubs?, w-?2s?, 1099, residuals?, remittance, invoice,
  (?:pay)?(?:check|payment) (?:for [^.]{1,50} )?(?:of <amount> )?(?:was|has|is|went|will|should|came),
  (?:your|ur|the|my|<date>'s) (?:pay)?check(?!.?in), gross, net pay, time ?card, dues, missing voucher`);
const WRAP_UP =
  compilePhrases(`that'?s a wrap, thanks? (?:you )?for (?:working|your work|coming|a great),
  great (?:work|job|day) <date>, lost and found`);
const OFFER =
  compilePhrases(`offer, (?:your|ur) call, call ?time, report (?:to|at), (?:work|shoot|filming) dates?:,
  want (?:you|u) back, recall, recalled`);
const JOB_PHRASE = compilePhrases(`shoot, shoots, shooting, filming, films, taping, call ?times?,
  (?:your|ur) call, booking, recall, recalled, (?:need|want|use|have)s? (?:you|u), work dates?,
  (?:you'?re|you are|ur|you|u) (?:now )?work(?:ing)?, avail, availability, on hold, pinned,
  pencil(?:l?ed)?, first refusal, hold <date>, hold(?:ing)? (?:you|u), see (?:you|u) on set,
  (?:you'?re|you are|ur|you|u|been) (?:officially |now )?(?:booked|confirmed)(?! something)`);
// Chatter has these too, so they count only beside a time.
const SET_WORD = compilePhrases(`casting, on set, to set, holding, base ?camp, crew parking,
  wardrobe, production`);
const PERSONAL_ERRAND =
  compilePhrases(`appointment, appt, reservation, table for, your (?:order|package|flight|ride),
  dentist, delivery, verification code`);
const APOLOGY = compilePhrases('unfortunately, regret, bad news');
const ADDRESSEE = compilePhrases(
  'you, u, ur, your, needs?, needed, seeking, wanted, looking, casting',
);
const OPENING_LENGTH = 300;
const CONDITIONAL_CLAUSE =
  /\b(?:if|unless|in case|in the event|should you|anyone who|may be|could be)\b[^.!?\n]*/gi;

/** Returns true if the message withdraws work or is about an audition, a payment or an errand. */
export function isOtherNotice({ text }, { dates, callTime, roleType, isTentative }, today) {
  const statements = text.replace(CONDITIONAL_CLAUSE, '');
  const isRefusal = APOLOGY.test(statements) && callTime === null && isTentative !== false;
  const hasRemainingWork = dates.length > 0 && REMAINING_WORK.test(statements);
  // The policies at the end of a long confirmation also speak of cancellations and releases.
  const releaseText = isTentative === false ? statements.slice(0, OPENING_LENGTH) : statements;
  if ((RELEASE.test(releaseText) || isRefusal) && !hasRemainingWork) {
    return true;
  }
  const isOffer = isTentative !== null || OFFER.test(statements);
  const hasAuditionDate = AUDITION.test(statements) && dates.length === 0;
  if (isOffer) {
    return hasAuditionDate && /<date>/.test(text);
  }
  const isErrand = PERSONAL_ERRAND.test(statements) && roleType === null;
  const isAboutPay = PAYROLL.test(statements) || WRAP_UP.test(statements);
  const isPast = dates.at(-1) < today && callTime === null;
  return (
    AUDITION.test(statements) ||
    isErrand ||
    isPast ||
    (isAboutPay && !(dates.length > 0 && roleType))
  );
}

/**
 * Returns true if the values describe a job, as opposed to chatter that has a date or a name.
 * @param {boolean} isTitleDistinctive False for no title, or one that could be any word: "Pizza Friday?".
 */
export function hasBookingEvidence(message, booking, isTitleDistinctive) {
  const { title, dates, callTime, rateCents, roleType, isUnion, isTentative } = booking;
  const isScheduled = dates.length > 0 || callTime !== null;
  const termCount = [title, rateCents, roleType, isUnion, isTentative].filter(
    (value) => value !== null,
  ).length;
  if (!isScheduled) {
    // A message whose only dates are a fitting's needs a rate to be a booking.
    const hasOtherDate = message.mentions.some(
      (mention) => mention.type === 'date' && getTopic(mention) === 'other',
    );
    const isOffered =
      isTentative !== null ||
      (title !== null && roleType !== null && message.text.includes('<date>'));
    return termCount >= 2 && (rateCents !== null || (isOffered && !hasOtherDate));
  }
  const isRoleOffered = roleType !== null && (callTime !== null || ADDRESSEE.test(message.text));
  const hasJobTerm = isTitleDistinctive || rateCents !== null || isRoleOffered;
  const isCall = callTime !== null && (hasCallCue(message) || SET_WORD.test(message.text));
  return hasJobTerm || isCall || JOB_PHRASE.test(message.text);
}
