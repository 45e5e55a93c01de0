import { useSession } from './useSession';

/** Returns the `operations` of src/sync/createSyncEngine.js. */
export function useSync() {
  return useSession((session) => session.userScope.sync);
}
