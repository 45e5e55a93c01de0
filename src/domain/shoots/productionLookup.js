import { groupBy } from '../collections';
import { deriveId } from '../derivedId';
import { normalizeText } from '../text';

/**
 * Finds productions by title, ignoring case, accents and spacing. Productions are never deleted:
 * one is "listed" while it has a shoot or a payment without days, and is otherwise hidden.
 * @param {object} records The live `productions`, `shoots` and `payments`, each keyed by id.
 */
export function createProductionLookup({ productions, shoots, payments }) {
  const income = Object.values(payments).filter(
    ({ shootIds }) => !shootIds.some((id) => id in shoots),
  );
  const listedIds = new Set(
    [...Object.values(shoots), ...income].map(({ productionId }) => productionId),
  );
  const titleGroups = groupBy(Object.values(productions), ({ title }) => normalizeText(title));
  const listMatches = (title) => titleGroups.get(normalizeText(title)) ?? [];

  /** Returns the listed production with `title` whose id is not `excludedId`, or null. */
  function findListed(title, excludedId) {
    return listMatches(title).find(({ id }) => id !== excludedId && listedIds.has(id)) ?? null;
  }

  /** Returns the production with `title`, or null. A listed one takes precedence over a hidden one. */
  function findByTitle(title) {
    return findListed(title) ?? listMatches(title)[0] ?? null;
  }

  // All devices derive the same id from a title. A renamed production keeps its id, which is skipped.
  function deriveUnusedId(title, counter = 0) {
    const id = deriveId('production', normalizeText(title), counter);
    return id in productions ? deriveUnusedId(title, counter + 1) : id;
  }

  /** Returns the id of the production with `title`, or the id with which to create it. */
  function resolveId(title) {
    return findByTitle(title)?.id ?? deriveUnusedId(title);
  }

  return { isListed: (id) => listedIds.has(id), findListed, findByTitle, resolveId };
}
