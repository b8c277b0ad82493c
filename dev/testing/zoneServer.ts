import type { Country, Zone, ZoneDelta } from '../../src/types/api';
import { buildCountry } from '../fakes/zoneFactory';
import { buildZoneDelta } from '../stub-api/records';

/** Serves GET /country and GET /zones from fields that a test may change between requests. */
interface ZoneServer {
  country: Country;
  delta: ZoneDelta;
  status: number;
  fetch: (request: Request) => Promise<Response>;
}

export function createZoneServer(
  zones: Zone[] = [],
  deltaOverrides: Partial<ZoneDelta> = {},
): ZoneServer {
  const server: ZoneServer = {
    country: buildCountry(),
    delta: buildZoneDelta({ zones, ...deltaOverrides }),
    status: 200,
    fetch(request) {
      const body = request.url.endsWith('/country') ? server.country : server.delta;
      return Promise.resolve(new Response(JSON.stringify(body), { status: server.status }));
    },
  };
  return server;
}
