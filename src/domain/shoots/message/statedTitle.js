// Rules for a title that the message marks as one, or that the actor has used before.
import { buildPattern, compilePhrases, listMatches } from './patterns';
import { isGenericPhrase, isStopWord } from './titleWords';
import { normalizeText } from '../../text';

const MAX_TITLE_WORD_COUNT = 9;
const TITLE_LABEL =
  compilePhrases(`(?:project|show|production|film|working|series)(?: name| title)?, title,
  job(?: name)?,
  movie, feature(?: film)?, commercial, spot, campaign, program, prod, proj, code ?name, tv (?:show|series)`);
const LABELED_TITLE = buildPattern`(?<=^|\n|[|.,;!] |/ )${TITLE_LABEL}(?::| -) ([^\n|;]{1,120})`;
const VALUE_END =
  / ?[([]| - | \/ |, |(?<!\b(?:dr|st|mrs?|ms|[a-z]))\. |\.$| [a-z]+: (?=[\d$])| (?:role|dates?|rate|call):/i;
const ROLE_NAME = /^(?:background|extras?|stand.in|photo double)(?: actors?| work)?$/i;
const SEASON = /[ ,:-]{1,3}(?:(?:season|episode|ep|s|e) ?#?\d|#\d|pilot$).*/i;
const QUOTED_TEXT = /"([^"\n]{2,80})"|(?<![a-z\d])'((?:[^'\n]|'(?=[a-z])){2,80})'(?![a-z\d])/i;
const OTHER_NAME_BEFORE = buildPattern`${compilePhrases(`role, role of, part of, character, as, as an?, as the,
  play, playing, star, player, lead, supporting,
  reply, respond, reply with, text, type, subject, subject line, with, says?, marked, labell?ed, signs?,
  signs? (?:for|to|that say), look for, follow, follow the, code, password, (?:episode|ep)(?: #?\\d+)?, scene, like, think`)}[:,]? \(?$`;
const OTHER_NAME_AFTER = /^ (?:signs?|in the subject|to confirm|look|vibe|types?)\b/i;
const NAMED_TITLE =
  /\b(?:[Tt]itle is|titled|called) ([A-Z][\w']*(?: [A-Z][\w']*){0,5})(?=[.,!]|$)/m;
// In 'Casting "Nurses" for the series Lowland', the quotation names the role.
const ROLE_QUOTE_BEFORE = /(?:casting|seeking|looking for|need):? $/i;
const ROLE_QUOTE_AFTER = /^ (?:for|on) (?:the |a )?(?:\w+ ){0,2}["A-Z]/;
const EARLIER_JOB_BEFORE =
  /\b(?:like|worked|than|as on|same as|not|from|after)(?: (?:on|with us on|for))? $/;
const CONTEXT_LENGTH = 30;

/** Removes the season, the episode and surrounding punctuation. */
function trimTitle(text) {
  return text.replace(SEASON, '').replace(/^["' ]+|["', ]+$|(?<!\.[a-z])\.$/gi, '');
}

function isPlausibleTitle(title) {
  const words = title.split(' ');
  return title !== '' && words.length <= MAX_TITLE_WORD_COUNT && !words.every(isStopWord);
}

function findLabeledTitle(text) {
  return listMatches(text, LABELED_TITLE)
    .map(([, value]) => {
      const quote = QUOTED_TEXT.exec(value);
      const isQuoted = quote && !/episode|ep\b/i.test(value.slice(0, quote.index));
      return trimTitle(isQuoted ? (quote[1] ?? quote[2]) : value.split(VALUE_END)[0]);
    })
    .find((title) => isPlausibleTitle(title) && !ROLE_NAME.test(title));
}

function findQuotedTitle(text) {
  return listMatches(text, QUOTED_TEXT)
    .filter(({ 0: quote, index }) => {
      const before = text.slice(Math.max(0, index - CONTEXT_LENGTH), index);
      const isInches = /\d$/.test(before);
      const after = text.slice(index + quote.length, index + quote.length + CONTEXT_LENGTH);
      const isRole = ROLE_QUOTE_BEFORE.test(before) && ROLE_QUOTE_AFTER.test(after);
      return (
        !isInches && !isRole && !OTHER_NAME_BEFORE.test(before) && !OTHER_NAME_AFTER.test(after)
      );
    })
    .map((match) => trimTitle(match[1] ?? match[2]))
    .find(isPlausibleTitle);
}

/** Returns the title after a label such as "Project:" or in quotation marks, or null. */
export function findStatedTitle(text) {
  return findLabeledTitle(text) ?? findQuotedTitle(text) ?? NAMED_TITLE.exec(text)?.[1] ?? null;
}

/** Returns the words of `text` in lower case, with a space before and after each. */
export function buildWordKey(text) {
  const words = normalizeText(text)
    .replace(/&/g, ' and ')
    .replace(/'/g, '')
    .split(/[ -/:-@[-`{-~\n]+/);
  return ` ${words.filter(Boolean).join(' ')} `;
}

/** A title such as "Power" is also a word, so it needs its capital or a title's position. */
function isUsedAsName(title, text, wordsBefore) {
  const isPlainWord = !title.includes(' ') || isGenericPhrase(title);
  const hasCapital = text.includes(title) || text.includes(title.toUpperCase());
  return !isPlainWord || hasCapital || /(?:^| on| for) $/.test(wordsBefore);
}

/** Returns the longest of `knownTitles` in `text`, unless it is named as an earlier job. */
export function findKnownTitle(text, knownTitles) {
  const textKey = buildWordKey(text);
  const matches = knownTitles.filter((title) => {
    const index = textKey.indexOf(buildWordKey(title));
    if (index < 0 || title.split(' ').every(isStopWord)) {
      return false;
    }
    const wordsBefore = textKey.slice(Math.max(0, index - CONTEXT_LENGTH), index + 1);
    return isUsedAsName(title, text, wordsBefore) && !EARLIER_JOB_BEFORE.test(wordsBefore);
  });
  return matches.sort((first, second) => second.length - first.length)[0] ?? null;
}
