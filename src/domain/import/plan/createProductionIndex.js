import { createProductionLookup } from '../../shoots/productionLookup';
import { normalizeText } from '../../text';

/** Resolves an import's titles to ids, and collects the new or hidden productions that it must write. */
export function createProductionIndex(state) {
  const lookup = createProductionLookup(state);
  const newProductionsByKey = new Map();

  return {
    /** Returns the id for `title`. `details` fill the blank fields of a new production only. */
    resolveId(title, details = {}) {
      const listedProduction = lookup.findListed(title);
      if (listedProduction) {
        return listedProduction.id;
      }
      const key = normalizeText(title);
      if (!newProductionsByKey.has(key)) {
        newProductionsByKey.set(key, { id: lookup.resolveId(title), title });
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
