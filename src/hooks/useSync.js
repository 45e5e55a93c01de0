import { useSession } from './useSession';

/** Returns `syncNow` and the operations of src/sync/createFileOperations.js. */
export function useSync() {
  return useSession((session) => session.userScope.sync);
}
