import {
  dehydrate,
  hydrate,
  type Query,
  type QueryCacheNotifyEvent,
  type QueryClient,
} from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { FileStore, Unsubscribe } from '../../platform/adapters';
import { useSessionStore } from '../../store/sessionStore';
import { createDurableFile } from './durableFile';
import { STORED_FORMATS } from './storedFormats';

/** Each write serializes the whole cache, so a write after each of N prefetches takes O(N²). */
const MAX_UNBATCHED_QUERY_COUNT = 50;
const BATCH_DELAY_MS = 3000;

function getUserId(): string | null {
  return useSessionStore.getState().session?.userId ?? null;
}

/** Includes a query whose last refetch failed: offline is when its data is needed. */
function isPersistedQuery({ meta, state }: Query): boolean {
  return meta?.isPersisted === true && state.data !== undefined;
}

/**
 * Structural sharing makes a shallow comparison sufficient. `serverTime` changes at every poll and
 * is ignored, so a restored plan can only overstate the time since the last contact.
 */
function hasSameContent(first: unknown, second: unknown): boolean {
  if (!first || !second) return false;
  return shallow({ ...first, serverTime: null }, { ...second, serverTime: null });
}

/** A response for a query that no screen shows. */
function isPrefetchEvent(event: QueryCacheNotifyEvent): boolean {
  return (
    event.type === 'updated' &&
    event.action.type === 'success' &&
    !event.action.manual &&
    event.query.getObserversCount() === 0
  );
}

/** Restores the signed-in user's persisted queries, then saves each change until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  fileStore: FileStore,
  onWriteError: () => void,
): Promise<Unsubscribe> {
  const file = createDurableFile(fileStore, STORED_FORMATS.queries);
  const saved = await file.readValue();
  if (saved?.userId === getUserId()) hydrate(queryClient, saved.state);
  const savedDataByQuery = new WeakMap<object, unknown>();
  const unsavedQueries = new Set<object>();
  let batchTimeoutId: ReturnType<typeof setTimeout> | undefined;

  function updateFile(): Promise<void> {
    const userId = getUserId();
    // Unlike a write, a deletion succeeds on a full disk.
    if (userId === null) return file.deleteValue();
    const state = dehydrate(queryClient, { shouldDehydrateQuery: isPersistedQuery });
    return file.writeValue({ userId, state });
  }

  function saveQueries(): void {
    clearTimeout(batchTimeoutId);
    batchTimeoutId = undefined;
    if (unsavedQueries.size === 0) return;
    const changedQueries = [...unsavedQueries];
    unsavedQueries.clear();

    updateFile().catch(() => {
      for (const query of changedQueries) savedDataByQuery.delete(query);
      onWriteError();
    });
  }

  const queryCache = queryClient.getQueryCache();
  const restoredDataByQuery = new WeakMap<object, unknown>(
    queryCache.getAll().map((query) => [query, query.state.data]),
  );
  const unsubscribe = queryCache.subscribe((event) => {
    const isDataEvent =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    const { query } = event;
    if (!isDataEvent || !query.meta?.isPersisted) return;
    const data: unknown = event.type === 'removed' ? undefined : query.state.data;
    if (hasSameContent(savedDataByQuery.get(query), data)) return;

    // A write can be delayed only if the file holds nothing that `data` contradicts.
    const isFileConsistent =
      query.state.dataUpdateCount === 1 ||
      (!savedDataByQuery.has(query) && hasSameContent(restoredDataByQuery.get(query), data));
    savedDataByQuery.set(query, data);
    unsavedQueries.add(query);
    if (
      isFileConsistent &&
      isPrefetchEvent(event) &&
      queryCache.getAll().length > MAX_UNBATCHED_QUERY_COUNT
    ) {
      batchTimeoutId ??= setTimeout(saveQueries, BATCH_DELAY_MS);
    } else {
      // The changes of one synchronous operation, such as a sign-out, share a write.
      void Promise.resolve().then(saveQueries);
    }
  });

  return () => {
    unsubscribe();
    clearTimeout(batchTimeoutId);
  };
}
