const DEFAULT_PAGE_SIZE = 50;

/** The cursor is the index of the page's first item. */
export function getPage<Item>(
  items: Item[],
  query: { cursor?: string; limit?: string },
): { items: Item[]; nextCursor: string | null } {
  const startIndex = Number(query.cursor ?? 0);
  const endIndex = startIndex + Number(query.limit ?? DEFAULT_PAGE_SIZE);
  return {
    items: items.slice(startIndex, endIndex),
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function sortNewestFirst<Item extends { sentAt: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => Date.parse(second.sentAt) - Date.parse(first.sentAt));
}
