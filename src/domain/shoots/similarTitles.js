import { normalizeText } from '../text';

// A bracketed remark, or a season or episode at the end: "(Netflix)", "S2", "- Ep. 104".
const REMARK_PATTERN = /\(.*?\)|\[.*?\]|\b(?:season|episode|ep|s|e)\.? ?#?\d.*$|#\d+$|\bpilot$/g;
const IGNORED_WORD_PATTERN = /^(?:the|an?) |\band\b/g;
const SEPARATOR_PATTERN = /[\s!-/:-@[-`{-~–—…]/g;
const MIN_MISSPELLED_LENGTH = 7;

function getTitleKey(title) {
  const text = normalizeText(title);
  const words = text.replace(REMARK_PATTERN, '').replace(IGNORED_WORD_PATTERN, '');
  return words.replace(SEPARATOR_PATTERN, '') || text;
}

/** Returns true if the keys differ by one added or replaced letter, or by two swapped ones. */
function isMisspelling(first, second) {
  const length = Math.min(first.length, second.length);
  let start = 0;
  while (start < length && first[start] === second[start]) {
    start += 1;
  }
  let suffixLength = 0;
  while (
    start + suffixLength < length &&
    first.at(-1 - suffixLength) === second.at(-1 - suffixLength)
  ) {
    suffixLength += 1;
  }
  const [firstPart, secondPart] = [first, second].map((key) =>
    key.slice(start, key.length - suffixLength),
  );
  const isOneLetter = firstPart.length <= 1 && secondPart.length <= 1;
  const isSwap = firstPart.length === 2 && secondPart === firstPart[1] + firstPart[0];
  const hasDigit = /\d/.test(firstPart + secondPart);
  return length >= MIN_MISSPELLED_LENGTH && !hasDigit && (isOneLetter || isSwap);
}

/**
 * Returns true if two titles may name one production: "The Long Take" and "Long Take S2", or a
 * misspelling. "Law & Order" and "Law & Order: SVU" do not.
 */
export function hasSimilarTitle(firstProduction, secondProduction) {
  const [first, second] = [firstProduction, secondProduction].map(({ title }) =>
    getTitleKey(title),
  );
  return first === second || isMisspelling(first, second);
}
