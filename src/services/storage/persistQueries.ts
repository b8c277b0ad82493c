import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';
import { shallow } from 'zustand/shallow';

import type { FileStore, Unsubscribe } from '../../platform/adapters';
import { useSessionStore } from '../../store/sessionStore';
import { createDurableFile } from './durableFile';

interface SavedQueries {
  userId: string | null;
  state: DehydratedState;
}

function getUserId(): string | null {
  return useSessionStore.getState().session?.userId ?? null;
}

/** Includes a query whose last refetch failed: offline is when its data is needed. */
function isPersistedQuery({ meta, state }: Query): boolean {
  return getUserId() !== null && meta?.isPersisted === true && state.data !== undefined;
}

/**
 * Structural sharing makes a shallow comparison sufficient. `serverTime` changes at every poll and
 * is ignored, so a restored plan can only overstate the time since the last contact.
 */
function hasSameContent(first: unknown, second: unknown): boolean {
  if (!first || !second) return false;
  return shallow({ ...first, serverTime: null }, { ...second, serverTime: null });
}

/** Restores the signed-in user's persisted queries, then saves each change until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  fileStore: FileStore,
  onWriteError: () => void,
): Promise<Unsubscribe> {
  const file = createDurableFile<SavedQueries>(fileStore, 'queries-v1');
  const saved = await file.readValue();
  if (saved?.userId === getUserId()) hydrate(queryClient, saved.state);
  const savedDataByQuery = new WeakMap<object, unknown>();

  return queryClient.getQueryCache().subscribe((event) => {
    const isDataEvent =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    const { query } = event;
    if (!isDataEvent || !query.meta?.isPersisted) return;
    const data: unknown = event.type === 'removed' ? undefined : query.state.data;
    if (hasSameContent(savedDataByQuery.get(query), data)) return;

    savedDataByQuery.set(query, data);
    const state = dehydrate(queryClient, { shouldDehydrateQuery: isPersistedQuery });
    file.writeValue({ userId: getUserId(), state }).catch(() => {
      savedDataByQuery.delete(query);
      onWriteError();
    });
  });
}
