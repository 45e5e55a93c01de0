import { use } from 'react';

import { ClientContext } from '../context/ClientContext';

/** Returns the result of `createClient`, which has `auth` and `billing`. */
export function useClient() {
  return use(ClientContext);
}
