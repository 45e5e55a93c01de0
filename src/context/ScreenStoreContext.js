import { createContext, use, useEffect } from 'react';

/** The screen's view of the store, from `createRetainingView`. Null outside a screen. */
export const ScreenStoreContext = createContext(null);

/**
 * Keeps deleted shoots, payments and contacts on the screen while the calling sheet is mounted.
 * Otherwise a deletion of the screen's record would unmount the sheet with its input.
 */
export function useRetainedRecords() {
  const screenStore = use(ScreenStoreContext);
  useEffect(() => screenStore?.retainRecords(), [screenStore]);
}
