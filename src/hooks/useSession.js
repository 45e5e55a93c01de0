import { useStore } from 'zustand';

import { useClient } from './useClient';

/** Selects from `{ status, account, isOnline, signedOutAccounts }`. */
export function useSession(selector) {
  return useStore(useClient().sessionStore, selector);
}
