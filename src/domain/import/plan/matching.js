import { groupBy } from '../../collections';
import { deriveId } from '../../derivedId';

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
