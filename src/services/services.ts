import type { QueryClient } from '@tanstack/react-query';

import type { RecordedFlight } from '../domain/flight-log/recordedFlight';
import type { PlatformAdapters } from '../platform/adapters';
import { useRecordedFlightStore } from '../store/recordedFlightStore';
import { type AirspaceCache, createAirspaceCache } from './airspace/airspaceCache';
import { type ApiClient, createApiClient } from './api/client';
import { createOutbox, type Outbox } from './outbox/outbox';
import { sendRecord } from './outbox/sendRecord';
import { createQueryClient } from './queryClient';
import { STORED_FORMATS } from './storage/storedFormats';
import { createUserList, type UserList } from './storage/userList';

/** The objects that live as long as the app. */
export interface Services extends Pick<PlatformAdapters, 'fileStore' | 'secureStore' | 'sharing'> {
  api: ApiClient;
  apiBaseUrl: string;
  airspaceCache: AirspaceCache;
  outbox: Outbox;
  queryClient: QueryClient;
  recordedFlights: UserList<RecordedFlight>;
}

export function createServices(
  { fileStore, network, secureStore, sharing }: PlatformAdapters,
  apiBaseUrl: string,
): Services {
  const api = createApiClient(apiBaseUrl, network);
  const queryClient = createQueryClient();

  return {
    api,
    apiBaseUrl,
    airspaceCache: createAirspaceCache(fileStore),
    fileStore,
    outbox: createOutbox(fileStore, (record) => sendRecord(api, queryClient, record)),
    queryClient,
    recordedFlights: createUserList(
      fileStore,
      STORED_FORMATS.recordedFlights,
      useRecordedFlightStore,
      (flight) => flight.plan.id,
    ),
    secureStore,
    sharing,
  };
}
