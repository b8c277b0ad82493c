import type { PagedQuery } from '../query/PagedList';

function concatenateItems<Item>(
  first: PagedQuery<Item>,
  second: PagedQuery<Item>,
): Item[] | undefined {
  if (first.data === undefined || first.hasNextPage) return first.data;
  if (first.data.length === 0) return second.data;
  return [...first.data, ...(second.data ?? [])];
}

/**
 * Appends the items of `second` once `first` has no more pages. A slow or failed `second` does not
 * hide the items of `first`.
 */
export function concatenateQueries<Item>(
  first: PagedQuery<Item>,
  second: PagedQuery<Item>,
): PagedQuery<Item> {
  return {
    data: concatenateItems(first, second),
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    isFetchingNextPage: first.isFetchingNextPage || second.isFetchingNextPage,
    hasNextPage: first.hasNextPage || second.hasNextPage,
    fetchNextPage: first.hasNextPage ? first.fetchNextPage : second.fetchNextPage,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}
