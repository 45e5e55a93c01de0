import { deriveId } from '../../domain/derivedId';
import { RECORD_DEFAULTS } from '../../domain/recordDefaults';
import { normalizeText } from '../../domain/text';
import { selectMergeTarget, selectProductionByTitle } from '../selectors';

/** Two devices derive the same id from a title. A renamed production may already hold it. */
function deriveProductionId(transaction, title, counter = 0) {
  const id = deriveId('production', normalizeText(title), counter);
  const isTaken = transaction.getRecord('productions', id) !== null;
  return isTaken ? deriveProductionId(transaction, title, counter + 1) : id;
}

/** Returns the production with `title`, ignoring case, accents and spacing, or a new one. */
export function findOrCreateProduction(transaction, title) {
  return (
    selectProductionByTitle(transaction.state, title) ??
    transaction.createRecordIfAbsent('productions', {
      id: deriveProductionId(transaction, title),
      title,
    })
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

/** Changes the title, or merges into the production that has it. Returns the one that remains. */
export function renameProduction(transaction, id, title, details = {}) {
  const target = selectMergeTarget(transaction.state, id, title);
  return target
    ? mergeProductions(transaction, id, target.id, details)
    : transaction.updateRecord('productions', id, { ...details, title });
}
