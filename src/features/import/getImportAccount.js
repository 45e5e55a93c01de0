import { getDeletionKey } from '../../domain/import/plan/matching';
import { selectDeviceValues, selectProfile, UNDONE_IMPORT_BATCHES } from '../../store/selectors';

/** Returns the ids of the deleted shoots and payments, except those of imports undone here. */
function collectDeletedIds(store) {
  const undoneBatches = selectDeviceValues(store.getState(), UNDONE_IMPORT_BATCHES);
  const undoneKeys = new Set(Object.values(undoneBatches).flat());
  const deletedRecords = store
    .listEntries()
    .filter(({ collection }) => collection === 'shoots' || collection === 'payments')
    .map(({ record }) => record)
    .filter((record) => record.deletedAt !== null && !undoneKeys.has(getDeletionKey(record)));
  return new Set(deletedRecords.map(({ id }) => id));
}

/** Returns the `account` option of `planImport`. */
export function getImportAccount(store, timeZone) {
  const state = store.getState();
  return {
    ...state,
    profile: selectProfile(state),
    timeZone,
    deletedIds: collectDeletedIds(store),
  };
}
