import { useEffect, useEffectEvent, useState } from 'react';

/**
 * Calls `sendRequest` while `isEnabled`, once for each `key` and again on `retryRequest`.
 * @returns {{ status: 'loading' | 'ready' | 'failed', response?: unknown, retryRequest: () => void }}
 */
export function useRequest(sendRequest, { key = '', isEnabled = true }) {
  const [result, setResult] = useState(null);
  const isLoading = result?.key !== key;
  const startRequest = useEffectEvent(sendRequest);

  useEffect(() => {
    if (!isEnabled || !isLoading) {
      return undefined;
    }
    let isCurrent = true;
    startRequest().then(
      (response) => isCurrent && setResult({ key, status: 'ready', response }),
      () => isCurrent && setResult({ key, status: 'failed' }),
    );
    return () => {
      isCurrent = false;
    };
  }, [key, isEnabled, isLoading]);

  const { status, response } = isLoading ? { status: 'loading' } : result;
  return { status, response, retryRequest: () => setResult(null) };
}
