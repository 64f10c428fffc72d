import { act } from '@testing-library/react-native';

import { combineQueries } from '../../hooks/combineQueries';
import { useQuery } from '../../hooks/useQuery';
import { createCacheStore } from '../../store/createCacheStore';
import { NOW } from '../support/builders';
import { createFakeServices } from '../support/renderScreen';
import { renderAppHook } from './renderAppHook';

const LISTINGS = [{ id: 'listing-1' }];
const CACHED_LISTINGS = [{ id: 'cached-listing' }];
const CACHE_KEY = 'listings/dahab';

function renderQuery({ services, params = { spotCode: 'dahab' }, cacheKey } = {}) {
  const useListings = (props) => useQuery('listListings', props.params, { cacheKey });
  const view = renderAppHook(useListings, { services, initialProps: { params } });
  const listSubscriptions = () => view.api.subscribe.mock.calls.filter(([name]) => name === 'listListings');
  return {
    ...view,
    listSubscriptions,
    getObserver: () => listSubscriptions().at(-1)[2],
    emitResult: (stub) => act(() => view.api.emitQueryResult('listListings', stub)),
    loadCache: () => createCacheStore(view.device.fileStorage).getState(),
  };
}

function renderCachedQuery({ isOffline, params } = {}) {
  const services = createFakeServices({ isOffline });
  const { storeEntry } = createCacheStore(services.device.fileStorage).getState();
  storeEntry({ uid: 'rider-1', cacheKey: CACHE_KEY, data: CACHED_LISTINGS, syncedAt: NOW });
  return renderQuery({ services, params, cacheKey: CACHE_KEY });
}

describe('useQuery', () => {
  test('is loading until the server answers', () => {
    expect(renderQuery().result.current).toMatchObject({ status: 'loading', data: undefined });
  });

  test.each([
    ['documents', LISTINGS],
    ['an empty list', []],
    ['a missing document', null],
  ])('is ready with %s', (_, data) => {
    const { result, emitResult } = renderQuery();

    emitResult(data);

    expect(result.current).toMatchObject({ status: 'ready', data });
  });

  test('is offline with neither a connection nor data', () => {
    const { result } = renderQuery({ services: createFakeServices({ isOffline: true }) });

    expect(result.current.status).toBe('offline');
  });

  test('neither subscribes nor reads the cache while params is falsy', () => {
    const { result, listSubscriptions } = renderCachedQuery({ params: null });

    expect(listSubscriptions()).toEqual([]);
    expect(result.current.data).toBeUndefined();
  });

  test('keeps its subscription for equal params', () => {
    const { rerender, listSubscriptions } = renderQuery();

    rerender({ params: { spotCode: 'dahab' } });

    expect(listSubscriptions()).toHaveLength(1);
  });

  test('does not return the result of previous params', () => {
    const { result, rerender, emitResult } = renderQuery();
    emitResult(({ spotCode }) => (spotCode === 'dahab' ? LISTINGS : undefined));

    rerender({ params: { spotCode: 'safaga' } });

    expect(result.current).toMatchObject({ status: 'loading', data: undefined });
  });

  test('unsubscribes on unmount', () => {
    const { unmount, emitResult, loadCache } = renderQuery({ cacheKey: CACHE_KEY });

    unmount();
    emitResult(LISTINGS);

    expect(loadCache().entries[CACHE_KEY]).toBeUndefined();
  });

  test('keeps its data during a refresh, which ends with the next result', () => {
    const { result, getObserver } = renderQuery();
    act(() => getObserver().onResult({ data: LISTINGS }));

    act(() => result.current.refresh());
    expect(result.current).toMatchObject({ status: 'ready', data: LISTINGS, isRefreshing: true });

    act(() => getObserver().onResult({ data: [] }));
    expect(result.current).toMatchObject({ data: [], isRefreshing: false });
  });

  test('loads again when refreshed after an error', () => {
    const { result, getObserver, listSubscriptions } = renderQuery();
    act(() => getObserver().onError({ reason: 'unknown' }));

    act(() => result.current.refresh());

    expect(result.current).toMatchObject({ status: 'loading', error: undefined });
    expect(listSubscriptions()).toHaveLength(2);
  });

  test('offers a further page only while online', () => {
    const { result, getObserver, device } = renderQuery();
    act(() => getObserver().onResult({ data: LISTINGS, hasMore: true }));
    expect(result.current.hasMore).toBe(true);

    act(() => device.network.setConnected(false));

    expect(result.current).toMatchObject({ status: 'ready', hasMore: false });
  });
});

describe('useQuery with a cacheKey', () => {
  test.each([false, true])('is ready from the cache before the server answers (isOffline: %s)', (isOffline) => {
    expect(renderCachedQuery({ isOffline }).result.current).toMatchObject({ status: 'ready', data: CACHED_LISTINGS });
  });

  test("replaces the cached result with the server's", () => {
    const { result, emitResult, loadCache } = renderCachedQuery();

    emitResult(LISTINGS);

    expect(result.current.data).toEqual(LISTINGS);
    expect(loadCache().entries[CACHE_KEY]).toEqual(LISTINGS);
  });

  test('returns a refusal instead of the cached result', () => {
    const { result, emitResult } = renderCachedQuery();

    emitResult({ reason: 'not_allowed' });

    expect(result.current).toMatchObject({ status: 'error', error: { reason: 'not_allowed' }, data: undefined });
  });

  test('does not cache a result that arrives after its user has signed out', () => {
    const { api, getObserver, loadCache } = renderQuery({ cacheKey: CACHE_KEY });
    const observer = getObserver();

    act(() => {
      api.emitSession(null);
      observer.onResult({ data: LISTINGS });
    });

    expect(loadCache().entries).toEqual({});
  });
});

describe('useQuery across sessions', () => {
  test("drops a user's result when they sign out", () => {
    const { api, result, getObserver } = renderQuery();
    act(() => getObserver().onResult({ data: LISTINGS }));

    act(() => api.emitSession(null));

    expect(result.current).toMatchObject({ status: 'loading', data: undefined });
  });

  test("keeps a guest's result when they sign in", () => {
    const { api, result, getObserver } = renderQuery({ services: createFakeServices({ role: null }) });
    act(() => getObserver().onResult({ data: LISTINGS }));

    act(() => api.emitSession({ uid: 'rider-1', role: 'rider' }));

    expect(result.current).toMatchObject({ status: 'ready', data: LISTINGS });
  });
});

describe('combineQueries', () => {
  test.each([
    ['ready', 'ready', 'ready'],
    ['ready', 'loading', 'loading'],
    ['loading', 'offline', 'offline'],
    ['offline', 'error', 'error'],
  ])('of %s and %s is %s', (providerStatus, offersStatus, expectedStatus) => {
    const { status } = combineQueries({ provider: { status: providerStatus }, offers: { status: offersStatus } });

    expect(status).toBe(expectedStatus);
  });

  test("has each query's data by name, and any query's error and refresh state", () => {
    const query = combineQueries({
      provider: { data: { id: 'pro-1' }, isRefreshing: true },
      offers: { error: { reason: 'not_allowed' }, isRefreshing: false },
    });

    expect(query).toMatchObject({
      data: { provider: { id: 'pro-1' }, offers: undefined },
      error: { reason: 'not_allowed' },
      isRefreshing: true,
    });
  });

  test('refreshes every query', () => {
    const refresh = jest.fn();

    combineQueries({ provider: { refresh }, offers: { refresh } }).refresh();

    expect(refresh).toHaveBeenCalledTimes(2);
  });
});
