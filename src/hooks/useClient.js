import { use } from 'react';

import { ClientContext } from '../context/ClientContext';

/** Returns the result of `createClient`, whose `auth` and `billing` screens call. */
export function useClient() {
  return use(ClientContext);
}
