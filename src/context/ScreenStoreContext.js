import { createContext } from 'react';

/** The screen's view of the store, from `createRetainingView`. Null outside a screen. */
export const ScreenStoreContext = createContext(null);
