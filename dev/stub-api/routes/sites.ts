import { getPage } from '../pagination';
import { upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export const siteHandlers: Handlers<'/sites'> = {
  'GET /sites': ({ records, query }) => getPage(records.sites, query),
  'PUT /sites/{id}': ({ records, params: { id }, body }) => {
    const site = { id, ...body };
    records.sites = upsertRecord(records.sites, site);
    return site;
  },
  'DELETE /sites/{id}': ({ records, params }) => {
    records.sites = records.sites.filter(({ id }) => id !== params.id);
  },
};
