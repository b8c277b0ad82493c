import type { QueryClient } from '@tanstack/react-query';

import type { OutboxRecord } from '../../store/outboxStore';
import { ApiError } from '../api/ApiError';
import { type ApiClient, sendRequest } from '../api/client';
import { refreshQueries } from '../live/refreshQueries';

export async function sendRecord(
  api: ApiClient,
  queryClient: QueryClient,
  { id, body }: OutboxRecord,
): Promise<void> {
  const { status } = await sendRequest((signal) =>
    api.PUT('/plans/{id}', { params: { path: { id } }, body, signal }),
  );
  // Awaited, so that the lists contain the plan before it leaves the outbox.
  await refreshQueries(queryClient, ['plans']);
  // The server ignores a late save of a plan that is no longer a draft.
  if (status !== 'draft') throw new ApiError('invalidStatus', `id=${id} status=${status}`, false);
}
