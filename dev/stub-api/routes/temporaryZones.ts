import { getPage } from '../pagination';
import { getRecord, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export const temporaryZoneHandlers: Handlers<'/temporary-zones'> = {
  'GET /temporary-zones': ({ records, query }) =>
    getPage(
      records.temporaryZones.filter(({ endedAt }) => endedAt === null),
      query,
    ),
  'POST /temporary-zones/impact': ({ records }) => records.temporaryZoneImpact,
  'PUT /temporary-zones/{id}': ({ records, params, body }) => {
    const zone = { ...body, id: params.id, publishedAt: new Date().toISOString(), endedAt: null };
    records.temporaryZones = upsertRecord(records.temporaryZones, zone);
    return zone;
  },
  'POST /temporary-zones/{id}/end': ({ records, params }) => {
    const zone = {
      ...getRecord(records.temporaryZones, params.id),
      endedAt: new Date().toISOString(),
    };
    records.temporaryZones = upsertRecord(records.temporaryZones, zone);
    return zone;
  },
};
