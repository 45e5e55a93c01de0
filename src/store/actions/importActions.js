import isEqual from 'lodash.isequal';

import { isLinkedCommission } from '../../domain/earnings/commissions';
import { getDeletionKey } from '../../domain/import/plan/matching';
import {
  IMPORT_BATCHES,
  selectDeviceValues,
  selectProfile,
  UNDONE_IMPORT_BATCHES,
} from '../selectors';

/** Changes a live record, and returns the update with the values that it replaced. */
function applyUpdate(transaction, update) {
  const { collection, id, changes } = update;
  const record = transaction.getRecord(collection, id);
  if (!record) {
    return [];
  }
  transaction.updateRecord(collection, id, changes);
  const previous = Object.fromEntries(Object.keys(changes).map((field) => [field, record[field]]));
  return { ...update, previous };
}

function revertUpdate(transaction, { collection, id, changes, previous }) {
  const record = transaction.getRecord(collection, id);
  if (record && Object.keys(changes).every((field) => record[field] === changes[field])) {
    transaction.updateRecord(collection, id, previous);
  }
}

/**
 * Writes one batch of an import, and what `undoImportBatch` needs to reverse it.
 * @param {{ importId: string, fileName: string }} source
 * @param {object[]} batch.items Each is a new `{ collection, record }` or `{ collection, id, changes }`.
 */
export function importBatch(transaction, source, { items, profileChanges = {} }) {
  const ids = {};
  const updates = items.flatMap((item) => (item.changes ? applyUpdate(transaction, item) : []));
  for (const { collection, record } of items.filter((item) => item.record)) {
    // Another device may have imported it since the preview.
    if (!transaction.getRecord(collection, record.id)) {
      transaction.createRecordIfAbsent(collection, record, { isImported: true });
      (ids[collection] ??= []).push(record.id);
    } else if (collection === 'productions') {
      // An unused production, such as that of an undone import, takes the file's details.
      transaction.saveRecord(collection, record);
    }
  }
  const profile = selectProfile(transaction.state);
  transaction.saveRecord('profiles', { ...profileChanges, id: profile.id }, { isImported: true });
  transaction.setDeviceValue(IMPORT_BATCHES, transaction.createId(), {
    ...source,
    importedAt: transaction.now,
    ids,
    updates,
    settings: Object.entries(profileChanges).map(([field, to]) => ({
      field,
      from: profile[field],
      to,
    })),
  });
}

/**
 * Deletes a batch's records and the commissions on its payments, and reverts each of its updates
 * and settings that is still unchanged.
 */
export function undoImportBatch(transaction, batchId) {
  const batch = selectDeviceValues(transaction.state, IMPORT_BATCHES)[batchId];
  // A batch of version 2.0.0 has no `updates`.
  const { ids, settings, updates = [] } = batch;
  updates.forEach((update) => revertUpdate(transaction, update));
  // A production is never deleted: without shoots or payments it is not listed.
  const { productions: _productions, ...deletedIds } = ids;
  // Also deletes the shoots' paychecks, which share their ids and would apply after a reimport.
  deletedIds.paychecks = [...(ids.paychecks ?? []), ...(ids.shoots ?? [])];
  const paymentIds = new Set(ids.payments);
  const commissionIds = Object.values(transaction.state.expenses)
    .filter((expense) => isLinkedCommission(expense) && paymentIds.has(expense.paymentId))
    .map(({ id }) => id);
  deletedIds.expenses = [...(ids.expenses ?? []), ...commissionIds];
  const tombstones = Object.entries(deletedIds).flatMap(([collection, recordIds]) =>
    recordIds.flatMap((id) => transaction.deleteRecord(collection, id) ?? []),
  );
  transaction.setDeviceValue(UNDONE_IMPORT_BATCHES, batchId, tombstones.map(getDeletionKey));
  const profile = selectProfile(transaction.state);
  const unchangedSettings = settings.filter(({ field, to }) => isEqual(profile[field], to));
  transaction.updateRecord(
    'profiles',
    profile.id,
    Object.fromEntries(unchangedSettings.map(({ field, from }) => [field, from])),
  );
  transaction.setDeviceValue(IMPORT_BATCHES, batchId, null);
}
