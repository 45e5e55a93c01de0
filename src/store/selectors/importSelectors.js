import { createSelector } from './createSelector';
import { selectDeviceValues } from './deviceSelectors';
import { groupBy } from '../../domain/collections';
import { countUpdates } from '../../domain/import/plan/planUpdates';

/** The name of the device values that list what each batch of an import created. */
export const IMPORT_BATCHES = 'importBatches';

/** The name of the device values that list the deletion keys of each undone batch. */
export const UNDONE_IMPORT_BATCHES = 'undoneImportBatches';

function countIds(batches, collection) {
  return new Set(batches.flatMap(({ ids }) => ids[collection] ?? [])).size;
}

/** Returns the imports that this device can undo, latest first. */
export const selectImports = createSelector(
  [(state) => selectDeviceValues(state, IMPORT_BATCHES)],
  (batchesById) => {
    const latestFirst = Object.entries(batchesById)
      .map(([id, batch]) => ({ ...batch, id }))
      .sort((first, second) => second.importedAt - first.importedAt);
    return [...groupBy(latestFirst, ({ importId }) => importId)].map(([importId, batches]) => ({
      importId,
      fileName: batches[0].fileName,
      importedAt: batches[0].importedAt,
      batchIds: batches.map(({ id }) => id),
      dayCount: countIds(batches, 'shoots'),
      paymentCount: countIds(batches, 'payments'),
      updateCount: countUpdates(batches.flatMap(({ updates = [] }) => updates)),
    }));
  },
);
