import { useSession } from './useSession';

/** Returns the functions of src/store/actions, async and without their `transaction` parameter. */
export function useActions() {
  return useSession((session) => session.userScope.actions);
}
