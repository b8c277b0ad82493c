import type { InfiniteData } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type CachedPages = InfiniteData<Page<{ id: string }>>;

/** Spread into `useInfiniteQuery`, whose `pageParam` is then the `cursor` query parameter. */
export const CURSOR_PAGINATION = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }) => page.nextCursor ?? undefined,
};

/** The `select` of an infinite query. */
export function flattenPages<Item>({ pages }: InfiniteData<Page<Item>>): Item[] {
  return pages.flatMap((page) => page.items);
}

/** Returns the cached pages of an infinite query without the item that has `itemId`. */
export function removeFromPages(
  data: CachedPages | undefined,
  itemId: string,
): CachedPages | undefined {
  return (
    data && {
      ...data,
      pages: data.pages.map((page) => ({
        ...page,
        items: page.items.filter(({ id }) => id !== itemId),
      })),
    }
  );
}

/** For a list that a form needs whole and offline, such as an operator's drones. */
export async function fetchAllPages<Item>(
  fetchPage: (cursor: string | undefined) => Promise<Page<Item>>,
): Promise<Item[]> {
  let page = await fetchPage(undefined);
  const items = [...page.items];
  while (page.nextCursor !== null) {
    page = await fetchPage(page.nextCursor);
    items.push(...page.items);
  }
  return items;
}
