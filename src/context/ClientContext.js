import { createContext } from 'react';

/** Holds the result of `createClient`. Screens reach it through the hooks in `src/hooks`. */
export const ClientContext = createContext(null);
