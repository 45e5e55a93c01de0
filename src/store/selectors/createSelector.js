import { createSelectorCreator, lruMemoize } from 'reselect';

/**
 * reselect's createSelector, keeping only the latest result. The default cache keeps one result per
 * primitive argument (each search text, each minute) for as long as the other inputs live. Results
 * per argument list are still cached for the current state object, and are released with it.
 */
export const createSelector = createSelectorCreator({ memoize: lruMemoize });

export function hasSameItems(first, second) {
  return (
    first === second ||
    (first.length === second.length && first.every((item, index) => item === second[index]))
  );
}

/** Creates a selector whose list keeps its identity while its items keep theirs. */
export function createListSelector(inputSelectors, buildList) {
  return createSelector(inputSelectors, buildList, {
    memoizeOptions: { resultEqualityCheck: hasSameItems },
  });
}

/** The input selector for the second parameter of a `(state, argument)` selector. */
export function selectArgument(_state, argument) {
  return argument;
}

/** The input selector of a `(state, clock)` selector whose result lasts all day. */
export function selectToday(_state, { today }) {
  return today;
}
