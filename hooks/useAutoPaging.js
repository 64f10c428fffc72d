import { useEffect } from 'react';

/** Loads further pages of a `useQuery` state, without a scroll, for as long as `needsNextPage` is true. */
export function useAutoPaging({ data, hasMore, loadMore }, needsNextPage) {
  useEffect(() => {
    if (hasMore && needsNextPage) loadMore();
  }, [data, hasMore, loadMore, needsNextPage]);
}
