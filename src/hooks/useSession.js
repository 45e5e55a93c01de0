import { useStore } from 'zustand';

import { useClient } from './useClient';

/** Selects from `{ status, account, isOnline, hasSessionExpired }`. */
export function useSession(selector) {
  return useStore(useClient().sessionStore, selector);
}
