import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useDebouncedCallback, useThrottledCallback } from 'use-debounce';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useSessionToken } from '../hooks/useSessionToken';
import { useAdapters } from '../platform/AdaptersContext';
import type { PushNotification } from '../platform/push';
import {
  hideNotificationToast,
  NOTIFICATION_VISIBILITY_MS,
  showNotificationToast,
} from '../services/toasts';
import type { RootStackParamList } from '../types/navigation';
import { isToastRedundant } from './redundantToasts';

/** A toast replaces the previous one. */
const MIN_TOAST_INTERVAL_MS = 3000;
/** From the arrival of a notification to the end of its toast. */
const MAX_TOAST_LIFETIME_MS = MIN_TOAST_INTERVAL_MS + NOTIFICATION_VISIBILITY_MS;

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

  function isRedundant(notification: PushNotification): boolean {
    const route = container.getCurrentRoute();
    return route !== undefined && isToastRedundant(notification, route);
  }

  const showToast = useThrottledCallback((notification: PushNotification) => {
    // The session and the route can change while a toast waits.
    if (sessionToken === null || isRedundant(notification)) return;
    showNotificationToast(notification, () => openNotification(notification));
  }, MIN_TOAST_INTERVAL_MS);
  const showDeferredToast = useDebouncedCallback(showToast, MAX_TOAST_LIFETIME_MS);

  useLiveUpdates((notification) => {
    const { id, kind } = notification;
    if (receivedIdsRef.current.has(id)) return;
    receivedIdsRef.current.add(id);
    if (isRedundant(notification)) return;

    if (kind === 'planStatus') statusToastEndMsRef.current = Date.now() + MAX_TOAST_LIFETIME_MS;
    // A zone that rejects a plan also sends a zone alert, which must not replace the rejection.
    if (kind === 'zoneCritical' && Date.now() < statusToastEndMsRef.current) {
      showDeferredToast(notification);
    } else {
      showToast(notification);
    }
  });

  const handleRouteChange = useEffectEvent(() => hideNotificationToast(isRedundant));
  useEffect(() => container.addListener('state', () => handleRouteChange()), [container]);

  const handleOpen = useEffectEvent(openNotification);
  useEffect(() => push.onOpen((notification) => handleOpen(notification)), [push]);

  return null;
}
