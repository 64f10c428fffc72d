const STATUS_PRECEDENCE = ['error', 'offline', 'loading', 'ready'];

/** Merges named `useQuery` results into one that is ready when all are. Its `data` has the same names. */
export function combineQueries(queriesByName) {
  const queries = Object.values(queriesByName);
  return {
    status: STATUS_PRECEDENCE.find((status) => queries.some((query) => query.status === status)),
    data: Object.fromEntries(Object.entries(queriesByName).map(([name, query]) => [name, query.data])),
    error: queries.find((query) => query.error)?.error,
    isRefreshing: queries.some((query) => query.isRefreshing),
    refresh: () => queries.forEach((query) => query.refresh()),
  };
}
