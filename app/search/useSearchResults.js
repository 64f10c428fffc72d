import { useMemo } from 'react';

import { searchListings } from '../../functions/domain/search';
import { useNow } from '../../hooks/useNow';
import { useSearch } from './SearchProvider';

/** Applies `filters` to the loaded listings on the device. Returns `{ results, awayResults }`. */
export function useSearchResults(filters) {
  const { listingsQuery, sortOrder } = useSearch();
  const now = useNow();
  const listings = listingsQuery.data;

  return useMemo(
    () => searchListings({ listings: listings ?? [], filters, sortOrder, now }),
    [filters, listings, now, sortOrder],
  );
}
