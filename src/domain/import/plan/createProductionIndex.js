import { createIdSequence } from './matching';
import { normalizeText } from '../../text';

/** Finds the account's productions by title, and collects those that an import must create. */
export function createProductionIndex({ productions, shoots }) {
  const bookedIds = new Set(Object.values(shoots).map(({ productionId }) => productionId));
  const productionsByKey = new Map();
  for (const production of Object.values(productions)) {
    const key = normalizeText(production.title);
    // A rename can give a production the title of one that has no shoots.
    if (!productionsByKey.has(key) || bookedIds.has(production.id)) {
      productionsByKey.set(key, production);
    }
  }
  // The same ids as the editor's, so that a title typed on another device is this production.
  const deriveNextId = createIdSequence('production', (id) => id in productions);
  const newProductions = [];

  return {
    /** Returns the id for `title`. `details` fill the blank fields of a new production only. */
    resolveId(title, details = {}) {
      const key = normalizeText(title);
      if (!productionsByKey.has(key)) {
        newProductions.push({ id: deriveNextId(key), title });
        productionsByKey.set(key, newProductions.at(-1));
      }
      const production = productionsByKey.get(key);
      if (!(production.id in productions)) {
        Object.entries(details).forEach(([field, value]) => (production[field] ??= value));
      }
      return production.id;
    },

    /** Returns the new productions that any of `records` refers to. */
    listNewProductions(records) {
      const usedIds = new Set(
        records.flatMap((record) => record.productionIds ?? record.productionId),
      );
      return newProductions.filter(({ id }) => usedIds.has(id));
    },
  };
}
