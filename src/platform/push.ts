import type { Notification } from '../types/api';

/** The data that the server attaches to a push. */
export interface PushData extends Pick<
  Notification,
  'kind' | 'category' | 'targetType' | 'targetId'
> {
  notificationId: string;
}

/** The part of a notification that a push carries. */
export type PushNotification = Omit<Notification, 'userId' | 'sentAt' | 'read'>;
