import { useEffect, useState } from 'react';

const SEARCH_DELAY_MS = 200;

/** Returns `search` once it has stayed the same for `SEARCH_DELAY_MS`. */
export function useDebouncedSearch(search: string): string {
  const [debouncedSearch, setDebouncedSearch] = useState(search);

  useEffect(() => {
    const timer = setTimeout(() => setDebouncedSearch(search), SEARCH_DELAY_MS);
    return () => clearTimeout(timer);
  }, [search]);

  return debouncedSearch;
}
