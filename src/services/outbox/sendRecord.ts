import type { QueryClient } from '@tanstack/react-query';

import type { OutboxRecord } from '../../store/outboxStore';
import { ApiError } from '../api/ApiError';
import { type ApiClient, sendRequest } from '../api/client';
import { refreshPlans } from '../live/refreshPlans';
import { refreshQueries } from '../live/refreshQueries';
import { FLIGHT_LOGS_KEY } from '../queryKeys';

async function sendPlanDraft(
  api: ApiClient,
  queryClient: QueryClient,
  { id, body }: OutboxRecord<'planDraft'>,
): Promise<void> {
  const { status } = await sendRequest((signal) =>
    api.PUT('/plans/{id}', { params: { path: { id } }, body, signal }),
  );
  await refreshPlans(queryClient, id);
  // The server ignores a late save of a plan that is no longer a draft.
  if (status !== 'draft') throw new ApiError('invalidStatus', `id=${id} status=${status}`, false);
}

async function sendFlightLog(
  api: ApiClient,
  queryClient: QueryClient,
  { id, body }: OutboxRecord<'flightLog'>,
): Promise<void> {
  await sendRequest((signal) =>
    api.PUT('/flight-logs/{id}', { params: { path: { id } }, body, signal }),
  );
  await Promise.all([
    refreshQueries(queryClient, FLIGHT_LOGS_KEY),
    refreshPlans(queryClient, body.planId ?? null),
  ]);
}

/** Awaits the refresh of the lists, so that they contain the record before it leaves the outbox. */
export function sendRecord(
  api: ApiClient,
  queryClient: QueryClient,
  record: OutboxRecord,
): Promise<void> {
  switch (record.kind) {
    case 'planDraft':
      return sendPlanDraft(api, queryClient, record);
    case 'flightLog':
      return sendFlightLog(api, queryClient, record);
  }
}
