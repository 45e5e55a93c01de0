import { inferTitle } from './inferredTitle';
import { scanMessage } from './mentions';
import { buildWordKey, findKnownTitle, findStatedTitle } from './statedTitle';

const MINOR_WORD = /^(?:a|an|and|at|for|in|of|on|or|the|to)$/;
const ACRONYM = /^(?:(?!dr|st|mr|ms)[b-df-hj-np-tv-xz]{2,4}|fbi|cia|csi|ncis|svu|usa|ii|iii|iv)$/;
const TWO_CAPITALS = /[A-Z].*[A-Z]/;

/** Converts a title in all capitals or in none to title case. */
function formatTitle(text) {
  if (/[a-z]/.test(text) && /[A-Z]/.test(text)) {
    return text;
  }
  return text.toLowerCase().replace(/[^ .:/-]+/g, (word, index) => {
    if (ACRONYM.test(word)) {
      return word.toUpperCase();
    }
    return index > 0 && MINOR_WORD.test(word) ? word : word[0].toUpperCase() + word.slice(1);
  });
}

function findUnmarkedTitle(text, knownTitles) {
  const knownTitle = findKnownTitle(text, knownTitles);
  const inferredTitle = inferTitle(scanMessage(text));
  if (!knownTitle || !/^[A-Z]/.test(inferredTitle ?? '')) {
    return knownTitle ?? inferredTitle;
  }
  // "Harbor Lights" is a new production even if "Harbor" is known.
  const isLongerName = buildWordKey(inferredTitle).includes(buildWordKey(knownTitle));
  return isLongerName ? inferredTitle : knownTitle;
}

/**
 * Finds the production's title in normalized text.
 * @returns {?{ text: string, name: string, isDistinctive: boolean }} `text` is as found, and `name`
 *   in its known spelling or in title case. `isDistinctive` is false for what could be any word.
 */
export function findTitle(messageText, knownTitles) {
  const statedTitle = findStatedTitle(messageText);
  const text = statedTitle ?? findUnmarkedTitle(messageText, knownTitles);
  if (text === null) {
    return null;
  }
  const keys = [buildWordKey(text), buildWordKey(`the ${text}`)];
  const knownTitle = knownTitles.find((title) => keys.includes(buildWordKey(title)));
  return {
    text,
    name: knownTitle ?? formatTitle(text),
    isDistinctive: Boolean(statedTitle ?? knownTitle) || TWO_CAPITALS.test(text),
  };
}

/** Hides `title` from the other rules, which would read "Friday Night Extras" as a date and role. */
export function maskTitle(text, title) {
  const source = title.replace(/[^a-z\d ]/gi, '\\$&');
  return text.replace(new RegExp(`(?<![a-z\\d])${source}(?![a-z\\d])`, 'gi'), '<title>');
}
