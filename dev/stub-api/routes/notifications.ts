import { getPage, sortNewestFirst } from '../pagination';
import { getRecord, upsertRecord } from '../records';
import type { Handlers } from '../routeTypes';

export const notificationHandlers: Handlers<'/notifications'> = {
  'GET /notifications': ({ records, query }) => ({
    ...getPage(sortNewestFirst(records.notifications), query),
    unreadCount: records.notifications.filter(({ read }) => !read).length,
  }),
  'POST /notifications/read': ({ records }) => {
    records.notifications = records.notifications.map((item) => ({ ...item, read: true }));
  },
  'POST /notifications/{id}/read': ({ records, params }) => {
    const notification = getRecord(records.notifications, params.id);
    records.notifications = upsertRecord(records.notifications, { ...notification, read: true });
  },
};
