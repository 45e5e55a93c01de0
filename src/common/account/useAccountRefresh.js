import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useClient } from '../../hooks/useClient';

function tryRefreshAccount(auth) {
  // After a failure the last known account stays in use.
  return auth.refreshAccount().then(
    () => true,
    () => false,
  );
}

/**
 * Refetches the account whenever the calling screen gains focus.
 * @returns {() => Promise<boolean>} Refetches it now, and resolves with whether that succeeded.
 */
export function useAccountRefresh() {
  const { auth } = useClient();
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      tryRefreshAccount(auth);
    }
  }, [auth, isFocused]);

  return () => tryRefreshAccount(auth);
}
