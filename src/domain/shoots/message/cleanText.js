import { MONTH, WEEKDAY } from './dateSyntax';
import { buildPattern, compilePhrases, replaceMatches } from './patterns';
import { removeInvisibleCharacters } from '../../text';

const EMOJI = /[\u2190-\u2bff\ud800-\udfff\ufe0f\u200d•·]+/;
const CONTROL_CHARACTER = /[\u0000-\u0009\u000b-\u001f\u00ad\u2060\ufeff]/;
const CHARACTER_REPLACEMENTS = [
  [/\r\n?|[\u2028\u2029]/, '\n'],
  [CONTROL_CHARACTER, ' '],
  [/[‘’‚′`]/, "'"],
  [/[“”„«»]/, '"'],
  [/[‐-―−]/, '-'],
  [/[→➡⇒]|-{1,2}>/, ' to '],
  [EMOJI, ' | '],
  [/[*_~]/, ' '],
  [/ {2,}/, ' '],
  [/^[ |]+| $/m, ''],
];

const LINK = /(?:https?:\/\/|www\.)\S+/i;
const EMAIL_ADDRESS = /[\w.+-]{1,64}@[a-z][\w-]*\.[\w.]*\w/i;
const PHONE_NUMBER = /(?:\(\d{3}\) ?|\b\d{3}[-. ])\d{3}[-.]\d{4}\b|\b555-\d{4}\b/;
const ABBREVIATION = compilePhrases(`jan, feb, mar, apr, jun, jul, aug, sept?, oct, nov, dec,
  approx, appx, est, eps?, vs`);
const WEEKDAY_ABBREVIATION = compilePhrases('mon, tues?, weds?, thu, thurs?, fri, sat, sun');
const CONTINUATION = buildPattern`${MONTH}|${WEEKDAY}|call`;
const DAY = /\d\d?(?:st|nd|rd|th)?/;
const DAYS_BEFORE_MONTH = buildPattern`
  (?<![\d/$:]|${MONTH} )(${DAY}(?:(?: ?[-&] ?|, |,? and | to )${DAY}){1,9}) (?:of )?(${MONTH})(?! ${DAY}\b)`;
const LABEL = compilePhrases(`(?:production|project|show)(?: name| title)?, title, role, rate, pay,
  (?:shoot|work|fitting) dates?, dates?, call time, when, where, location, address`);

// Afterwards a period before a space ends a sentence, and angle brackets are free for placeholders.
const PHRASE_REPLACEMENTS = [
  [LINK, ''],
  [EMAIL_ADDRESS, ''],
  [PHONE_NUMBER, ''],
  [/[<>]/, ' '],
  [/(?<![a-z])([ap])\. ?m\b/i, '$1m'],
  [buildPattern`(?<![a-z])([ap]m)\.(?= ${CONTINUATION})`, '$1'],
  [/(?<![a-z])(am|pm|hrs?)\.(?=,| [a-z(&<-])/, '$1'],
  [buildPattern`(${ABBREVIATION})\.`, '$1'],
  [buildPattern`(${WEEKDAY_ABBREVIATION})\.(?=,| ?(?:[\d&-]|and|thr|the \d|${MONTH}))`, '$1'],
  [DAYS_BEFORE_MONTH, '$2 $1'],
  [/ {2,}/, ' '],
  [/^(?:- | )| $/m, ''],
  [/ :/, ':'],
  [buildPattern`(^|\n)(${LABEL})(?=\n)`, '$1$2:'],
  [/:\n{1,2}(?![a-z ]{1,20}:)/i, ': '],
];

function applyReplacements(text, replacements) {
  return replacements.reduce(
    (result, [pattern, replacement]) => replaceMatches(result, pattern, replacement),
    text,
  );
}

/** Replaces typographic characters with ASCII, and emoji and bullets with the separator "|". */
export function normalizeCharacters(text) {
  const plainText = removeInvisibleCharacters(text).normalize('NFKC');
  return applyReplacements(plainText, CHARACTER_REPLACEMENTS);
}

/**
 * Removes links, email addresses, phone numbers and the periods of abbreviations, joins a label
 * with a value on the next line, and turns "14-16 May" into "May 14-16".
 */
export function normalizePhrases(text) {
  return applyReplacements(text, PHRASE_REPLACEMENTS).trim();
}
