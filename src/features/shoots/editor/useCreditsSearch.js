import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';

const DEBOUNCE_MS = 300;

/** Returns `{ status: 'loading' | 'failed' | 'loaded', titles, retrySearch }` for `query`. */
export function useCreditsSearch(query, { isEnabled }) {
  const { credits } = useServices();
  const [result, setResult] = useState(null);
  const isLoading = result?.query !== query;

  useEffect(() => {
    if (!isEnabled || !isLoading) {
      return undefined;
    }
    let isStale = false;
    const timeoutId = setTimeout(async () => {
      const outcome = await credits.searchTitles(query).then(
        (titles) => ({ status: 'loaded', titles }),
        () => ({ status: 'failed' }),
      );
      if (!isStale) setResult({ ...outcome, query });
    }, DEBOUNCE_MS);
    return () => {
      isStale = true;
      clearTimeout(timeoutId);
    };
  }, [credits, query, isEnabled, isLoading]);

  return { ...(isLoading ? { status: 'loading' } : result), retrySearch: () => setResult(null) };
}
