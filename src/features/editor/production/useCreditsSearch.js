import { useEffect, useState } from 'react';

import { useServices } from '../../../context/ServicesContext';
import { useRequest } from '../../../hooks/useRequest';

const DEBOUNCE_MS = 300;

/** Returns the `useRequest` result for `query`, which is sent once the actor stops typing. */
export function useCreditsSearch(query, { isEnabled }) {
  const { credits } = useServices();
  const [debouncedQuery, setDebouncedQuery] = useState(null);

  useEffect(() => {
    const timeoutId = setTimeout(() => setDebouncedQuery(query), DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [query]);

  return useRequest(() => credits.searchTitles(query), {
    key: query,
    isEnabled: isEnabled && query === debouncedQuery,
  });
}
