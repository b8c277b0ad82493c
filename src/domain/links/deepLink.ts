import type { DeepLink } from '../../types/links';
import { parseCoordinates } from '../search/coordinates';

export const URL_SCHEME = 'clearway';

/** Captures the path and the query. */
const URL_PATTERN = new RegExp(`^${URL_SCHEME}:([^?#]*)\\??([^#]*)`);
const UUID_PATTERN = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/;
const MALFORMED_LINK: DeepLink = { type: 'malformed' };

/** Returns null for a URL that names no known resource and therefore only opens the app. */
export function parseDeepLink(url: string): DeepLink | null {
  const [, path = '', query = ''] = URL_PATTERN.exec(url.toLowerCase()) ?? [];
  const [resource, id = '', ...subpath] = path.split('/').filter((segment) => segment !== '');

  if (resource === 'notifications') return { type: 'notifications' };
  if (resource === 'check') return parseCheckLink(new URLSearchParams(query));
  if (resource !== 'plans' && resource !== 'zones') return null;
  if (!UUID_PATTERN.test(id)) return MALFORMED_LINK;
  if (resource === 'zones') return { type: 'zone', zoneId: id };

  const screen = subpath.join('/');
  return { type: screen === 'messages' || screen === 'clearance' ? screen : 'plan', planId: id };
}

function parseCheckLink(parameters: URLSearchParams): DeepLink {
  const latitude = parameters.get('lat');
  const longitude = parameters.get('lon');
  if (!latitude || !longitude) return MALFORMED_LINK;

  const coordinates = parseCoordinates(`${latitude};${longitude}`);
  if (coordinates.status !== 'valid') return MALFORMED_LINK;
  return { type: 'check', position: coordinates.position };
}
