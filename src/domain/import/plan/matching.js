import { groupBy } from '../../collections';
import { deriveId } from '../../derivedId';
import { normalizeText } from '../../text';

const MIN_SHARED_BIGRAM_FRACTION = 0.5;

/**
 * Pairs each of `items` with at most one of `candidates`, so that two equal rows need two records.
 * @param {{ getKey: Function, isMatch?: Function }[]} rules Strictest first. A rule pairs those whose
 *   keys are equal and not null, if `isMatch(item, candidate)` agrees.
 * @returns {Map<object, object>} The candidate of each paired item.
 */
export function pairItems(items, candidates, rules) {
  const pairs = new Map();
  const unpairedCandidates = new Set(candidates);
  for (const { getKey, isMatch = () => true } of rules) {
    const groups = groupBy(unpairedCandidates, getKey);
    groups.delete(null);
    for (const item of items.filter((unpairedItem) => !pairs.has(unpairedItem))) {
      const group = groups.get(getKey(item)) ?? [];
      const index = group.findIndex((candidate) => isMatch(item, candidate));
      if (index >= 0) {
        const [candidate] = group.splice(index, 1);
        pairs.set(item, candidate);
        unpairedCandidates.delete(candidate);
      }
    }
  }
  return pairs;
}

/** Returns a function that derives the next id of a key's sequence, skipping ids in use. */
export function createIdSequence(name, isUsed = () => false) {
  const counters = new Map();
  return function deriveNextId(key) {
    let id;
    do {
      const counter = counters.get(key) ?? 0;
      counters.set(key, counter + 1);
      id = deriveId(name, key, counter);
    } while (isUsed(id));
    return id;
  };
}

/** Returns the ids of the shoots that a dated payment covers, even if they are not stored yet. */
export function collectPaidShootIds(payments) {
  return new Set(payments.flatMap(({ receivedDate, shootIds }) => (receivedDate ? shootIds : [])));
}

/** Identifies one deletion of a record, which can be imported and deleted again. */
export function getDeletionKey({ id, deletedAt }) {
  return `${id}/${deletedAt}`;
}

function describeTitle(title) {
  const words = normalizeText(title)
    .split(/[^a-z0-9\u00c0-\uffff]+/)
    .filter((word) => word !== '' && word !== 'the');
  const text = words.join('');
  const bigrams = new Set(Array.from(text.slice(1), (letter, index) => text[index] + letter));
  return { text, bigrams, initials: words.map((word) => word[0]).join('') };
}

/** True for a title and its misspelling, its initials or a longer form: "Pine Ridge S2". */
export function areSimilarTitles(...titles) {
  const [shorter, longer] = titles
    .map(describeTitle)
    .sort((first, second) => first.text.length - second.text.length);
  const sharedCount = [...shorter.bigrams].filter((bigram) => longer.bigrams.has(bigram)).length;
  return (
    shorter.text === longer.initials ||
    (sharedCount > 0 && sharedCount >= shorter.bigrams.size * MIN_SHARED_BIGRAM_FRACTION)
  );
}
