import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useSessionToken } from '../hooks/useSessionToken';
import { useAdapters } from '../platform/AdaptersContext';
import type { PushNotification } from '../platform/push';
import { NOTIFICATION_VISIBILITY_MS, showNotificationToast } from '../services/toasts';
import type { RootStackParamList } from '../types/navigation';

/** A toast replaces the previous one. */
const MIN_TOAST_INTERVAL_MS = 3000;
/** From the arrival of a notification to the end of its toast. */
const MAX_TOAST_LIFETIME_MS = MIN_TOAST_INTERVAL_MS + NOTIFICATION_VISIBILITY_MS;
/** These screens show the count of clearance requests, or return to one that does. */
const QUEUE_ROUTE_NAMES = ['Queue', 'Live', 'ClearanceReview'];

interface NotificationListenerProps {
  container: NavigationContainerRef<RootStackParamList>;
}

/** Announces incoming notifications and opens tapped ones. Mount it once `container` is ready. */
export function NotificationListener({ container }: NotificationListenerProps): null {
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const receivedIdsRef = useRef(new Set<string>());
  const statusToastEndMsRef = useRef(0);
  const sessionToken = useSessionToken();
  const showToast = useThrottledCallback((notification: PushNotification) => {
    if (sessionToken === null) return;
    showNotificationToast(notification, () => openNotification(notification));
  }, MIN_TOAST_INTERVAL_MS);
  const showDeferredToast = useDebouncedCallback(showToast, MAX_TOAST_LIFETIME_MS);

  function isScreenOpen(name: 'Clearance' | 'FlightPass' | 'Messages', planId: string): boolean {
    const route = container.getCurrentRoute();
    if (route?.name !== name) return false;
    return (route.params as RootStackParamList[typeof name]).planId === planId;
  }

  useLiveUpdates((notification) => {
    const { id, kind, targetId, targetType } = notification;
    if (receivedIdsRef.current.has(id)) return;
    receivedIdsRef.current.add(id);
    if (targetType === 'messages' && isScreenOpen('Messages', targetId)) return;
    // These screens show a status change at the top, where a toast would cover it.
    const isStatusShown =
      isScreenOpen('Clearance', targetId) || isScreenOpen('FlightPass', targetId);
    const isStatusChange = kind === 'clearance' || kind === 'planStatus';
    if (isStatusChange && isStatusShown) return;
    // On a busy shift, a toast for every arrival in the queue would keep the header covered.
    const isQueueRoute = QUEUE_ROUTE_NAMES.includes(container.getCurrentRoute()?.name ?? '');
    if (targetType === 'planReview' && (kind === 'planStatus' || isQueueRoute)) return;

    if (kind === 'planStatus') statusToastEndMsRef.current = Date.now() + MAX_TOAST_LIFETIME_MS;
    // A zone that rejects a plan also sends a zone alert, which must not replace the rejection.
    if (kind === 'zoneCritical' && Date.now() < statusToastEndMsRef.current) {
      showDeferredToast(notification);
    } else {
      showToast(notification);
    }
  });

  const handleOpen = useEffectEvent(openNotification);
  useEffect(() => push.onOpen((notification) => handleOpen(notification)), [push]);

  return null;
}
