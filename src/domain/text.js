const DIACRITIC_PATTERN = /[\u0300-\u036f]/g;
const INVISIBLE_PATTERN = /[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]$/;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;

/** Removes the zero-width and direction marks that pasted text can contain. */
export function removeInvisibleCharacters(text) {
  return text.replace(INVISIBLE_PATTERN, '');
}

/** Returns at most `maxLength` code units of `text`. The server rejects a split surrogate pair. */
export function truncateText(text, maxLength) {
  return text.slice(0, maxLength).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

function foldUnicode(text) {
  return removeInvisibleCharacters(text)
    .normalize('NFKD')
    .toLowerCase()
    .replace(DIACRITIC_PATTERN, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/\s/g, ' ');
}

/**
 * Returns a comparison key that ignores case, accents, repeated or surrounding spaces and the
 * typographic quotes that phone keyboards insert. Null becomes ''.
 */
export function normalizeText(text) {
  if (!text) {
    return '';
  }
  // ASCII text skips Unicode normalization, which is slow when a search normalizes every row.
  const foldedText = PRINTABLE_ASCII_PATTERN.test(text) ? text.toLowerCase() : foldUnicode(text);
  return foldedText.replace(/ {2,}/g, ' ').trim();
}

/** Joins a row's nullable fields into the text that a search matcher takes. Cache it per row. */
export function buildSearchText(fields) {
  return normalizeText(fields.join(' '));
}

/** Returns a predicate on `buildSearchText` results: every word of `query` occurs, in any order. */
export function createSearchMatcher(query) {
  const words = normalizeText(query).split(' ');
  return (searchText) => words.every((word) => searchText.includes(word));
}
