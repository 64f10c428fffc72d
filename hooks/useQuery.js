import { useCallback, useEffect, useRef, useState } from 'react';

import { useIsOnline } from '../context/NetworkContext';
import { useServices } from '../context/ServicesContext';
import { useCache } from '../context/StoresContext';

function getStatus({ data, error, isOnline }) {
  if (error) return 'error';
  if (data !== undefined) return 'ready';
  return isOnline ? 'loading' : 'offline';
}

/**
 * Subscribes to a named query of the API. `params` must be JSON-serializable; a falsy value defers the subscription.
 * With a `cacheKey`, results go to the offline cache, and the cached one is returned until the server answers.
 *
 * `status` is 'loading', 'ready', 'error', or 'offline' when there is neither a connection nor data.
 */
export function useQuery(queryName, params, { cacheKey } = {}) {
  const { api, clock } = useServices();
  const isOnline = useIsOnline();
  const uid = useCache((cache) => cache.session?.uid);
  const signOutCount = useCache((cache) => cache.signOutCount);
  const storeEntry = useCache((cache) => cache.storeEntry);
  const cachedData = useCache((cache) => (params ? cache.entries[cacheKey] : undefined));
  const [latestResult, setLatestResult] = useState({});
  const [attempt, setAttempt] = useState(0);
  const subscriptionRef = useRef(null);
  // `signOutCount` invalidates a result when its user leaves; `uid` would also invalidate a guest's when they sign in.
  const queryKey = params ? JSON.stringify({ queryName, params, signOutCount }) : null;

  useEffect(() => {
    if (!queryKey) return undefined;
    const request = JSON.parse(queryKey);
    subscriptionRef.current = api.subscribe(request.queryName, request.params, {
      onResult({ data, hasMore }) {
        setLatestResult({ queryKey, attempt, data, hasMore });
        if (cacheKey) storeEntry({ uid, cacheKey, data, syncedAt: clock.getNow() });
      },
      onError: (error) => setLatestResult({ queryKey, attempt, error }),
    });
    return subscriptionRef.current.unsubscribe;
  }, [api, attempt, cacheKey, clock, queryKey, storeEntry, uid]);

  const refresh = useCallback(() => setAttempt((count) => count + 1), []);
  const loadMore = useCallback(() => subscriptionRef.current?.loadMore?.(), []);

  const result = latestResult.queryKey === queryKey ? latestResult : { attempt, data: cachedData };
  const isStale = result.attempt !== attempt;
  const { data, hasMore = false } = result;
  const error = isStale ? undefined : result.error;

  return {
    status: getStatus({ data, error, isOnline }),
    data,
    error,
    hasMore: hasMore && isOnline,
    isRefreshing: isStale && isOnline,
    refresh,
    loadMore,
  };
}
