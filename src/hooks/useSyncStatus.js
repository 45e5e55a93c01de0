import { useShallow } from 'zustand/react/shallow';

import { useStore } from './useStore';
import {
  selectFailedFileIds,
  selectIsReady,
  selectRejectedEntries,
  selectWaitingFileIds,
} from '../store/selectors';

function selectSyncStatus(state) {
  return {
    isReady: selectIsReady(state),
    isSyncing: state.isSyncing,
    progress: state.pullProgress,
    error: state.syncError,
    lastSyncedAt: state.lastSyncedAt,
    pendingCount: state.pendingCount,
    rejectedEntries: selectRejectedEntries(state),
    waitingFileIds: selectWaitingFileIds(state),
    failedFileIds: selectFailedFileIds(state),
  };
}

/**
 * Returns the state of the backup. `progress` runs from 0 to 1, `error` is the last sync's failure
 * or null, and a rejected entry is `{ collection, record, reasons: [{ field, message }] }`. The
 * caller renders on every sync: a layout that needs only `isReady` uses `useStore(selectIsReady)`.
 */
export function useSyncStatus() {
  return useStore(useShallow(selectSyncStatus));
}
