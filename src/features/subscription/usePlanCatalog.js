import { useEffect, useState } from 'react';

import { useClient } from '../../hooks/useClient';
import { useSession } from '../../hooks/useSession';

/**
 * Loads `{ plans, canPurchase }` as soon as the device is online.
 * @returns {{ status: 'loading' | 'offline' | 'failed' | 'ready', catalog: ?object,
 *   reloadCatalog: () => void }}
 */
export function usePlanCatalog() {
  const { billing } = useClient();
  const isOnline = useSession((session) => session.isOnline);
  const [{ status, catalog }, setResult] = useState({ status: 'loading' });
  const shouldLoad = isOnline && status === 'loading';

  useEffect(() => {
    if (!shouldLoad) {
      return undefined;
    }
    let isCurrent = true;
    billing.getPlans().then(
      (loadedCatalog) => isCurrent && setResult({ status: 'ready', catalog: loadedCatalog }),
      () => isCurrent && setResult({ status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [billing, shouldLoad]);

  return {
    status: isOnline || catalog ? status : 'offline',
    catalog,
    reloadCatalog: () => setResult({ status: 'loading' }),
  };
}
