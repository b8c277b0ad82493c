import type { Country, ZoneDelta } from '../../types/api';
import {
  type ApiClient,
  REQUEST_TIMEOUT_MS,
  sendRequest,
  TRANSFER_TIMEOUT_MS,
} from '../api/client';
import { readTextStream } from '../api/readTextStream';

export function fetchCountry(api: ApiClient): Promise<Country> {
  // openapi-fetch widens the tuple type of each position to number[].
  return sendRequest((signal) => api.GET('/country', { signal })) as Promise<Country>;
}

/** Any response can be a full reset, so every body gets the transfer timeout. */
export async function fetchZoneDelta(
  api: ApiClient,
  since: string | undefined,
  onProgress: (receivedByteCount: number) => void,
): Promise<ZoneDelta> {
  const body = await sendRequest(
    (signal) => api.GET('/zones', { params: { query: { since } }, parseAs: 'stream', signal }),
    since === undefined ? TRANSFER_TIMEOUT_MS : REQUEST_TIMEOUT_MS,
  );
  if (body === null) throw new Error(`GET /zones returned no body for since=${since}`);
  return JSON.parse(await readTextStream(body, TRANSFER_TIMEOUT_MS, onProgress)) as ZoneDelta;
}
