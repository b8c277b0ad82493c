import type { FeedReport } from '../../../src/types/api';
import { getRecord, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export const feedHandlers: Handlers<'/feeds'> = {
  'GET /feeds': ({ records }) => ({ items: records.feeds }),
  'POST /feeds/{id}/confirm-removals': ({ records, params, body }) => {
    const heldFeed = getRecord(records.feeds, params.id);
    const removedIds = new Set(heldFeed.heldRemovals?.zones.map(({ id }) => id));
    const feed: FeedReport = {
      ...heldFeed,
      status: 'ok',
      alerts: [],
      zoneCount: heldFeed.zoneCount - removedIds.size,
      heldRemovals: null,
    };
    records.feeds = upsertRecord(records.feeds, feed);
    records.zoneDelta = {
      ...records.zoneDelta,
      cursor: body.holdId,
      zones: records.zoneDelta.zones.filter(({ id }) => !removedIds.has(id)),
    };
    return feed;
  },
};
