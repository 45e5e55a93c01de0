import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { selectProductionLookup } from '../selectors';

/** Returns the production with `title`, ignoring case, accents and spacing, or a new one. */
export function findOrCreateProduction(transaction, title) {
  const id = selectProductionLookup(transaction.state).resolveId(title);
  return (
    transaction.getRecord('productions', id) ??
    transaction.createRecordIfAbsent('productions', { id, title })
  );
}

/** Writes `details` to the existing or new production with `title`, and returns it. */
export function saveProduction(transaction, { title, ...details }) {
  const { id } = findOrCreateProduction(transaction, title);
  return transaction.updateRecord('productions', id, details);
}

/**
 * Moves shoots, payments and contact links to the target, and returns it. The target takes
 * `details`, and the source's value for any other detail that it lacks.
 */
export function mergeProductions(transaction, sourceId, targetId, details = {}) {
  const { state } = transaction;
  const source = transaction.requireRecord('productions', sourceId);
  const target = transaction.requireRecord('productions', targetId);

  for (const collection of ['shoots', 'payments']) {
    for (const { id, productionId } of Object.values(state[collection])) {
      if (productionId === sourceId) {
        transaction.updateRecord(collection, id, { productionId: targetId });
      }
    }
  }
  for (const contact of Object.values(state.contacts)) {
    if (contact.productionIds.includes(sourceId)) {
      const ids = contact.productionIds.map((id) => (id === sourceId ? targetId : id));
      transaction.updateRecord('contacts', contact.id, { productionIds: [...new Set(ids)] });
    }
  }

  const detailNames = Object.keys(RECORD_DEFAULTS.productions);
  const mergedDetails = Object.fromEntries(
    detailNames.map((name) => [name, target[name] ?? source[name]]),
  );
  return transaction.updateRecord('productions', targetId, { ...mergedDetails, ...details });
}

/** Sets `title`, or merges into the listed production that has it. Returns the resulting record. */
export function renameProduction(transaction, id, title, details = {}) {
  const target = selectProductionLookup(transaction.state).findListed(title, id);
  return target
    ? mergeProductions(transaction, id, target.id, details)
    : transaction.updateRecord('productions', id, { ...details, title });
}
