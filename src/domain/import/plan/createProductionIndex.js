import { createIdSequence } from './matching';
import { normalizeText } from '../../text';

/**
 * Finds the account's productions by title, and collects those that an import must write: new ones,
 * and those without shoots or payments.
 */
export function createProductionIndex({ productions, shoots, payments }) {
  const listedIds = new Set(
    [...Object.values(shoots), ...Object.values(payments)].map(({ productionId }) => productionId),
  );
  const productionsByKey = new Map();
  for (const production of Object.values(productions)) {
    const key = normalizeText(production.title);
    // A rename can give a production the title of one that has no shoots.
    if (!productionsByKey.has(key) || listedIds.has(production.id)) {
      productionsByKey.set(key, production);
    }
  }
  // The same ids as the editor's, so that a title typed on another device is this production.
  const deriveNextId = createIdSequence('production', (id) => id in productions);
  const newProductionsByKey = new Map();

  return {
    /** Returns the id for `title`. `details` fill the blank fields of a new production only. */
    resolveId(title, details = {}) {
      const key = normalizeText(title);
      const savedId = productionsByKey.get(key)?.id;
      if (listedIds.has(savedId)) {
        return savedId;
      }
      if (!newProductionsByKey.has(key)) {
        newProductionsByKey.set(key, { id: savedId ?? deriveNextId(key), title });
      }
      const production = newProductionsByKey.get(key);
      Object.entries(details).forEach(([field, value]) => (production[field] ??= value));
      return production.id;
    },

    /** Returns the new productions that any of `records` refers to. */
    listNewProductions(records) {
      const usedIds = new Set(
        records.flatMap((record) => record.productionIds ?? record.productionId),
      );
      return [...newProductionsByKey.values()].filter(({ id }) => usedIds.has(id));
    },
  };
}
