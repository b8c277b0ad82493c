import createClient, { type Client } from 'openapi-fetch';

import type { NetworkGateway } from '../../platform/adapters';
import type { paths } from '../../types/api.generated';

export const REQUEST_TIMEOUT_MS = 10_000;
export const TRANSFER_TIMEOUT_MS = 120_000;

export type ApiClient = Client<paths>;

export function createApiClient(
  baseUrl: string,
  network: Pick<NetworkGateway, 'fetch'>,
): ApiClient {
  return createClient<paths>({ baseUrl, fetch: (request) => network.fetch(request) });
}

/** Returns the data of a 2xx response. Rejects on any other status, and after `timeoutMs`. */
export async function sendRequest<Data>(
  callApi: (signal: AbortSignal) => Promise<{ data?: Data; response: Response }>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Data> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), timeoutMs);
  try {
    const { data, response } = await callApi(controller.signal);
    if (!response.ok) throw new Error(`url=${response.url} returned status=${response.status}`);
    return data as Data;
  } finally {
    clearTimeout(timer);
  }
}
