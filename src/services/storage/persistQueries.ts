import {
  dehydrate,
  type DehydratedState,
  hydrate,
  type Query,
  type QueryClient,
} from '@tanstack/react-query';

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

/** Restores the signed-in user's persisted queries, then saves each change until unsubscribed. */
export async function persistQueries(
  queryClient: QueryClient,
  fileStore: FileStore,
  onWriteError: () => void,
): Promise<Unsubscribe> {
  const file = createDurableFile<SavedQueries>(fileStore, 'queries-v1');
  const saved = await file.readValue();
  if (saved?.userId === getUserId()) hydrate(queryClient, saved.state);

  return queryClient.getQueryCache().subscribe((event) => {
    const hasDataChanged =
      event.type === 'removed' ||
      (event.type === 'updated' && ['success', 'setState'].includes(event.action.type));
    if (!hasDataChanged || !event.query.meta?.isPersisted) return;
    const state = dehydrate(queryClient, { shouldDehydrateQuery: isPersistedQuery });
    file.writeValue({ userId: getUserId(), state }).catch(onWriteError);
  });
}
