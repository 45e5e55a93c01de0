// Rules for the role, the union status and whether the booking is only a hold.
import {
  buildPattern,
  compilePhrases,
  findLastKey,
  getUniqueValue,
  listMatches,
  narrowCandidates,
} from './patterns';

const ROLE_PATTERNS = {
  stand_in: compilePhrases(`stand[ -]?ins?(?! line), standing in, s/i, si(?![a-z'é]), second team,
    2nd team, (?:photo|body|hand)[ -]?doubles?`),
  stunt: compilePhrases('(?<!no )stunts?(?! scene| coordinator| team), stuntman, stuntwoman'),
  background: compilePhrases(`background(?! check), bg, b/g, bgs, extras, atmosphere, atmos,
    (?:featured|union|paid|nu|sag) extra(?! <),
    extra(?= ?(?:[,.!?()|/\\n-]|<date>|$)| (?:on|for|in|at|this|next|work|role|gig|job|rate|needed)\\b)(?<!(?:<amount>|bring|pays?) extra)`),
  principal:
    compilePhrases(`principals?, principle, day[ -]?players?, day performer, co-?star, co star,
    guest[ -]?star, series regular, recurring role, supporting, speaking (?:role|part)(?<!non.speaking \\w{4}),
    lead(?= role|!| in |\\)|,|\\n), (?:role:|as the|as a) lead, under[ -]?(?:5|five), u/?5, weekly player`),
};
// The lead in "stand-in for the lead" and the extras in "Peach Extras Casting" are not the actor.
const PREPOSITION = compilePhrases(
  '(?<!you )for, with, behind, near, to, of, match(?:ing)?, doubling',
);
const OTHER_PERSON_BEFORE = buildPattern`${PREPOSITION} (?:the|our|a|any) (?:\w+ )?$`;
const NEGATION_BEFORE = /\b(?:not|no) (?:as )?(?:an? )?$/i;
const COMPANY_AFTER = /^ (?:casting(?! call)|talent agency|inc|llc)\b/i;

const NON_UNION = compilePhrases(
  'non[ -]?(?:union|sag)(?:[ -]aftra)?, nu, n/u, not (?:a )?(?:union|sag)',
);
const UNION_NAME = compilePhrases('sag(?:[ /-]?aftra)?, aftra, union, scale');
const NEGATION = /non[ -]?|not (?:a )?|sag[ /-]/;
const OTHER_UNION_NOUN = compilePhrases(
  'status, eligible, e, dues, square, station, city, county, st',
);
const UNION = buildPattern`(?<!${NEGATION})${UNION_NAME}(?![ -]${OTHER_UNION_NOUN})`;
const UNION_PATTERNS = { union: UNION, nonUnion: NON_UNION };

const PERSONAL_BEFORE = buildPattern`${compilePhrases(`as, you'?re, you'll be, you are, ur, booked, confirmed,
  upgraded to, switched to, (?:role|type|category|position|status|union|contract):`)}[^.,]{0,24}$`;
const FIELD_NAME_AFTER = /^(?: status)?:(?! ?<| yes)/i;
const CONTEXT_LENGTH = 50;

const OTHER_GROUP =
  compilePhrases(`(?:people|those|anyone|folks|if you(?:'re| are)?) (?:bringing|with|driving|who),
  drivers, cars(?=:| at | are ), minors, kids, children, everyone else, others, (?:his|her|their|\\w+'s) (?:call|rate),
  your (?:friend|son|daughter|child|partner|wife|husband)`);

const HOLD =
  compilePhrases(`avail, avails, availability, (?:you|u|still|you'?re|you'd) (?:would |might |are )?(?:be )?(?:available|free|around|open),
  available\\?, any conflicts, asking about you, on hold, (?:a|soft|first|1st|second|2nd) hold, hold (?:for|request|<date>|the date|these|those|you),
  holding (?:you|u|<date>), hold:, pinned, pin (?:you|u), a pin, pencil(?:l?ed)?, tentative(?! fit| call| wrap| loc), tentatively,
  first refusal, keep <date> (?:open|free|clear), can (?:you|u) (?:work|do), (?:would|are|r) (?:you|u) (?:be )?(?:able|interested)`);
const NOT_BOOKED = buildPattern`\b(?:not|isn't)(?: yet)? (?:an? )?(?:official |confirmed |job )?(?:booking|booked|offer|confirmed|confirmation)`;
const DISCLAIMER = /\bnot (?:mean|guarantee|constitute)\b[^.]{0,24}\b(?:booked|booking|job|work)/i;
const BOOKED =
  compilePhrases(`booked, confirmed, booking (?:confirmation|email|details), this confirms, to confirm your, for confirming,
  confirming you, all set, locked in, (?:you|u) got (?:it|the (?:part|role|job)), deal memo, booking:`);
const CONDITION =
  /\b(?:if|once|when|unless|until|before|to be|to get|will be|already|previously)\b[^,.]*$/i;
const STATED_AVAILABILITY = /(?:must have|full|open|your|all day) availability|availability:/gi;

/** Returns each match of each pattern as `{ key, before, after }`. */
function listTerms(sentences, patternsByKey) {
  return sentences.flatMap((sentence) =>
    Object.entries(patternsByKey).flatMap(([key, pattern]) =>
      listMatches(sentence, pattern).map(({ 0: text, index }) => ({
        key,
        before: sentence.slice(Math.max(0, index - CONTEXT_LENGTH), index),
        after: sentence.slice(index + text.length, index + text.length + CONTEXT_LENGTH),
        isPersonal: /^(?:as|role:) /i.test(text),
      })),
    ),
  );
}

/** Returns the key that the terms agree on, preferring those that are addressed to the actor. */
function selectTerm(terms, predicates = []) {
  const isPersonal = (term) => term.isPersonal || PERSONAL_BEFORE.test(term.before);
  const selected = narrowCandidates(terms, [
    ({ before }) => !CONDITION.test(before),
    isPersonal,
    ...predicates,
  ]);
  return getUniqueValue(selected.map(({ key }) => key));
}

export function findRoleType({ sentences }) {
  const terms = listTerms(sentences, ROLE_PATTERNS).filter(
    ({ key, before, after }) =>
      !COMPANY_AFTER.test(after) &&
      !NEGATION_BEFORE.test(before) &&
      !(key === 'principal' && OTHER_PERSON_BEFORE.test(before)),
  );
  // A role that only labels a rate or a time is one row of a table for everyone.
  const isTableRow = ({ after }) => /^[a-z :-]{0,16}<(?:amount|time)>/i.test(after);
  return selectTerm(terms, [(term) => !isTableRow(term)]);
}

/** Returns true for union work, false for non-union work, and null if unstated or both. */
export function findUnionStatus({ text, sentences }) {
  if (/^union\??: (?:no|n)$/im.test(text)) {
    return false;
  }
  const terms = listTerms(sentences, UNION_PATTERNS).filter(
    ({ before, after }) => !(before === '' && FIELD_NAME_AFTER.test(after)),
  );
  const isEitherAccepted = terms.some(({ after }) =>
    /^ ?(?:or|and|&|\/) ?(?:non|nu\b|sag|union)/i.test(after),
  );
  const key = isEitherAccepted ? null : selectTerm(terms);
  return key && key === 'union';
}

/** Returns the key of the term that labels a mention: "SAG: $231" or "$231 for SAG". */
function findOwner({ type, before, after }, patternsByKey) {
  const trailingLabel = /^ (?:for |\()[^,<)]{1,20}(?=[,).]|$| and | or )/.exec(after)?.[0] ?? '';
  const leadingLabel = before.split(`<${type}>`).at(-1);
  return findLastKey(trailingLabel, patternsByKey) ?? findLastKey(leadingLabel, patternsByKey);
}

/** Returns true if a time or amount is stated for another role or group than the actor's. */
export function isForOtherRole(mention, roleType) {
  const { principal, ...crowdRoles } = ROLE_PATTERNS;
  const roles = roleType === 'stand_in' ? crowdRoles : { ...crowdRoles, principal };
  const owner = findOwner(mention, {
    ...roles,
    group: OTHER_GROUP,
    actor: /\byour?s?\b(?! (?:friend|son|daughter|child|partner|wife|husband))/i,
  });
  return owner === 'group' || (roleType !== null && ![null, 'actor', roleType].includes(owner));
}

export function isForOtherUnionStatus(mention, isUnion) {
  const owner = findOwner(mention, UNION_PATTERNS);
  return isUnion !== null && owner !== null && (owner === 'union') !== isUnion;
}

/** Returns true for a hold or an availability check, false for a confirmation, and else null. */
export function findTentativeStatus({ text, sentences }) {
  if (NOT_BOOKED.test(text) || DISCLAIMER.test(text)) {
    return true;
  }
  const isBooked = listTerms(sentences, { booked: BOOKED }).some(
    ({ before }) => !CONDITION.test(before),
  );
  if (isBooked) {
    return false;
  }
  const isHold =
    HOLD.test(text.replace(STATED_AVAILABILITY, '')) || /check\w* (?:on )?your avail/i.test(text);
  return isHold ? true : null;
}
