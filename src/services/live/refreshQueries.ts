import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';

async function refreshQuery(queryClient: QueryClient, query: Query): Promise<void> {
  const filters = { predicate: (candidate: Query) => candidate === query };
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
export async function refreshQueries(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const queries = queryClient.getQueryCache().findAll({ queryKey });
  await Promise.all(queries.map((query) => refreshQuery(queryClient, query)));
}
