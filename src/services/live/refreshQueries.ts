import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

async function refreshBatch(queryClient: QueryClient, queries: Query[]): Promise<void> {
  const batch = new Set(queries);
  const filters = { predicate: (query: Query) => batch.has(query) };
  await queryClient.refetchQueries(
    { ...filters, fetchStatus: 'fetching' },
    { cancelRefetch: false },
  );
  await queryClient.invalidateQueries(filters, { cancelRefetch: false });
}

/**
 * Refetches each query under `queryKey` after its own running request, which may predate a change.
 * No query waits for another, so a slow plan request never delays the landing orders.
 * Calls made during one request share the next one, and no two airspace syncs overlap.
 */
export async function refreshQueries(
  queryClient: QueryClient,
  queryKey: QueryKey,
  predicate?: (query: Query) => boolean,
): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey, predicate });
  // Each batch scans the whole cache, so the queries without a running request share one.
  const batches = [
    queries.filter(({ state }) => state.fetchStatus !== 'fetching'),
    ...queries.filter(({ state }) => state.fetchStatus === 'fetching').map((query) => [query]),
  ];
  await Promise.all(batches.map((batch) => refreshBatch(queryClient, batch)));
}
