import type { QueryClient } from '@tanstack/react-query';

import type { PlatformAdapters } from '../platform/adapters';
import { type AirspaceCache, createAirspaceCache } from './airspace/airspaceCache';
import { type ApiClient, createApiClient } from './api/client';
import { createQueryClient } from './queryClient';

/** The objects that live as long as the app. */
export interface Services extends Pick<PlatformAdapters, 'fileStore' | 'secureStore'> {
  api: ApiClient;
  apiBaseUrl: string;
  airspaceCache: AirspaceCache;
  queryClient: QueryClient;
}

export function createServices(
  { fileStore, network, secureStore }: PlatformAdapters,
  apiBaseUrl: string,
): Services {
  return {
    api: createApiClient(apiBaseUrl, network),
    apiBaseUrl,
    airspaceCache: createAirspaceCache(fileStore),
    fileStore,
    queryClient: createQueryClient(),
    secureStore,
  };
}
