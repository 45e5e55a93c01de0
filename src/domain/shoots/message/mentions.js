// A mention is one address, amount, time or date in a message, with the words around it. In those
// words other mentions appear as placeholders, so a rule can say "by <time> on <date>".
import { ADDRESS } from './address';
import { BARE_TIME, CLOCK_TIME } from './callTime';
import { DATE_EXPRESSION } from './dateSyntax';
import { listMatches, replaceMatches } from './patterns';
import { AMOUNT } from './rate';

// In scan order: an earlier pattern takes digits that a later one would misread.
const SYNTAXES = [
  { name: 'address', pattern: ADDRESS },
  { name: 'amount', pattern: AMOUNT },
  { name: 'time', pattern: CLOCK_TIME },
  { name: 'date', pattern: DATE_EXPRESSION },
  { name: 'hour', pattern: BARE_TIME },
];
const PLACEHOLDER = /<(address|amount|time|date)>/;
const SENTENCE_BREAK = /(?<=[.!?;])(?<!\b(?:Dr|St|Mrs?|Ms|[A-Z])\.) +/;
const GENERIC_LABEL = /^(?:dates?|time|when|where|location|address|pay|rate):|^</i;
const CONTEXT_LENGTH = 120;

/** Splits text into `{ text, heading }`, where a line with a generic label has the line above it. */
function splitSentences(text) {
  let heading = '';
  return text.split('\n').flatMap((line) => {
    const isContinuation = GENERIC_LABEL.test(line);
    const lineHeading = isContinuation ? heading : '';
    heading = isContinuation ? heading : line.split(SENTENCE_BREAK).at(-1).slice(-CONTEXT_LENGTH);
    return line.split(SENTENCE_BREAK).map((sentence) => ({ text: sentence, heading: lineHeading }));
  });
}

/**
 * Finds the mentions in normalized text.
 * @returns {{ text: string, sentences: string[], mentions: object[] }} `text` and `sentences` have
 *   placeholders. A mention is `{ type, text, before, after, heading, sentenceIndex }`, where
 *   `before` and `after` end with its sentence.
 */
export function scanMessage(text) {
  const matchesByName = {};
  let maskedText = text;
  for (const { name, pattern } of SYNTAXES) {
    matchesByName[name] = [];
    maskedText = replaceMatches(maskedText, pattern, (match) => {
      matchesByName[name].push(match);
      return `<${name}>`;
    });
  }
  const texts = listMatches(maskedText, /<(address|amount|time|date|hour)>/).map(([, name]) =>
    matchesByName[name].shift(),
  );
  maskedText = maskedText.replace(/<hour>/g, '<time>');

  const sentences = splitSentences(maskedText);
  const mentions = sentences.flatMap(({ text: sentence, heading }, sentenceIndex) =>
    listMatches(sentence, PLACEHOLDER).map(({ 0: placeholder, 1: type, index }) => {
      const endIndex = index + placeholder.length;
      return {
        type,
        text: texts.shift(),
        before: sentence.slice(Math.max(0, index - CONTEXT_LENGTH), index),
        after: sentence.slice(endIndex, endIndex + CONTEXT_LENGTH),
        heading,
        sentenceIndex,
      };
    }),
  );
  return { text: maskedText, sentences: sentences.map((sentence) => sentence.text), mentions };
}
