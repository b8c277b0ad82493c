import createClient, { type Client } from 'openapi-fetch';

import type { NetworkGateway } from '../../platform/adapters';
import { useSessionStore } from '../../store/sessionStore';
import type { paths } from '../../types/api';
import { ApiError, createResponseError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

export function getAuthorizationHeaders(): Record<string, string> {
  const { session } = useSessionStore.getState();
  return session ? { Authorization: `Bearer ${session.token}` } : {};
}

export function createApiClient(
  baseUrl: string,
  network: Pick<NetworkGateway, 'fetch'>,
): ApiClient {
  function fetchWithSession(request: Request): Promise<Response> {
    for (const [name, value] of Object.entries(getAuthorizationHeaders())) {
      if (!request.headers.has(name)) request.headers.set(name, value);
    }
    return network.fetch(request);
  }

  return createClient<paths>({ baseUrl, fetch: fetchWithSession });
}

/** Returns the data of a 2xx response. Every failure rejects with an ApiError. */
export async function sendRequest<Data>(
  callApi: (signal: AbortSignal) => Promise<{ data?: Data; error?: unknown; response: Response }>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);

  const { data, error, response } = await callApi(controller.signal)
    .catch((cause: unknown) => {
      // The name of an abort error differs between the phone's fetch and the browser's.
      throw new ApiError(controller.signal.aborted ? 'timeout' : 'network', String(cause), true);
    })
    .finally(() => clearTimeout(timer));

  if (!response.ok) throw createResponseError(response.status, error);
  return data as Data;
}
