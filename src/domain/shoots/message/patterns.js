/**
 * Compiles a comma-separated list of phrases into a case-insensitive pattern that matches any of
 * them as whole words. A phrase may use regular expression syntax without commas: "fittings?".
 */
export function compilePhrases(list) {
  const phrases = list.trim().split(/,\s+/);
  return new RegExp(`(?<![a-z])(?:${phrases.join('|')})(?![a-z])`, 'i');
}

/**
 * Template tag that builds a case-insensitive pattern from smaller ones. Line breaks and the
 * indentation after them are ignored.
 */
export function buildPattern(strings, ...patterns) {
  const sources = patterns.map(({ source }) => `(?:${source})`);
  return new RegExp(String.raw(strings, ...sources).replace(/\n */g, ''), 'i');
}

function buildGlobalPattern({ source, flags }) {
  return new RegExp(source, `${flags}g`);
}

export function listMatches(text, pattern) {
  return pattern.test(text) ? [...text.matchAll(buildGlobalPattern(pattern))] : [];
}

export function replaceMatches(text, pattern, replacement) {
  return pattern.test(text) ? text.replace(buildGlobalPattern(pattern), replacement) : text;
}

/** Returns the key of the pattern in `patternsByKey` whose match ends last in `text`, or null. */
export function findLastKey(text, patternsByKey) {
  let last = { key: null, endIndex: -1 };
  for (const [key, pattern] of Object.entries(patternsByKey)) {
    const match = listMatches(text, pattern).at(-1);
    const endIndex = match ? match.index + match[0].length : -1;
    if (endIndex > last.endIndex) {
      last = { key, endIndex };
    }
  }
  return last.key;
}

/** Returns the value that all of `values` share, or null if they differ or there are none. */
export function getUniqueValue(values) {
  return new Set(values).size === 1 ? values[0] : null;
}

/** Applies each predicate in order, and skips one that no remaining item satisfies. */
export function narrowCandidates(items, predicates) {
  return predicates.reduce((remaining, predicate) => {
    const matches = remaining.filter(predicate);
    return matches.length > 0 ? matches : remaining;
  }, items);
}
