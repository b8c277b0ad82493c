import { QueryClient } from '@tanstack/react-query';

import type { PlatformAdapters } from '../platform/adapters';
import { type AirspaceCache, createAirspaceCache } from './airspace/airspaceCache';
import { type ApiClient, createApiClient } from './api/client';

/** The objects that live as long as the app. */
export interface Services {
  api: ApiClient;
  airspaceCache: AirspaceCache;
  queryClient: QueryClient;
}

export function createServices(adapters: PlatformAdapters, apiBaseUrl: string): Services {
  return {
    api: createApiClient(apiBaseUrl, adapters.network),
    airspaceCache: createAirspaceCache(adapters.fileStore),
    queryClient: new QueryClient({
      defaultOptions: {
        // The default mode pauses a request while offline instead of failing it.
        queries: { networkMode: 'always', refetchOnReconnect: true, retry: false },
      },
    }),
  };
}
