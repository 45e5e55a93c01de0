import isEqual from 'lodash.isequal';

import { isLinkedCommission } from '../../domain/earnings/commissions';
import { getDeletionKey } from '../../domain/import/plan/matching';
import {
  IMPORT_BATCHES,
  selectDeviceValues,
  selectProfile,
  UNDONE_IMPORT_BATCHES,
} from '../selectors';

/**
 * Writes one batch of an import, and what `undoImportBatch` needs to reverse it.
 * @param {{ importId: string, fileName: string }} source
 * @param {{ collection: string, record: object }[]} batch.items
 */
export function importBatch(transaction, source, { items, profileChanges = {} }) {
  const ids = {};
  for (const { collection, record } of items) {
    // Another device may have imported it since the preview.
    if (!transaction.getRecord(collection, record.id)) {
      transaction.createRecordIfAbsent(collection, record);
      (ids[collection] ??= []).push(record.id);
    } else if (collection === 'productions') {
      // An unused production, such as that of an undone import, takes the file's details.
      transaction.saveRecord(collection, record);
    }
  }
  const profile = selectProfile(transaction.state);
  transaction.updateRecord('profiles', profile.id, profileChanges);
  transaction.setDeviceValue(IMPORT_BATCHES, transaction.createId(), {
    ...source,
    importedAt: transaction.now,
    ids,
    settings: Object.entries(profileChanges).map(([field, to]) => ({
      field,
      from: profile[field],
      to,
    })),
  });
}

/**
 * Deletes a batch's records and the commissions on its payments, and reverts each of its settings
 * that is still unchanged.
 */
export function undoImportBatch(transaction, batchId) {
  const { ids, settings } = selectDeviceValues(transaction.state, IMPORT_BATCHES)[batchId];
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
