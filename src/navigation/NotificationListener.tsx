import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useThrottledCallback } from 'use-debounce';

import { useLiveUpdates } from '../hooks/useLiveUpdates';
import { useOpenNotification } from '../hooks/useOpenNotification';
import { useSessionToken } from '../hooks/useSessionToken';
import { useAdapters } from '../platform/AdaptersContext';
import type { PushNotification } from '../platform/push';
import { showNotificationToast } from '../services/toasts';
import type { RootStackParamList } from '../types/navigation';

/** A toast replaces the previous one, and one zone change can send two notifications at once. */
const MIN_TOAST_INTERVAL_MS = 3000;

interface NotificationListenerProps {
  container: NavigationContainerRef<RootStackParamList>;
}

/** Announces incoming notifications and opens tapped ones. Mount it once `container` is ready. */
export function NotificationListener({ container }: NotificationListenerProps): null {
  const { push } = useAdapters();
  const openNotification = useOpenNotification();
  const receivedIdsRef = useRef(new Set<string>());
  const sessionToken = useSessionToken();
  const showToast = useThrottledCallback((notification: PushNotification) => {
    if (sessionToken === null) return;
    showNotificationToast(notification, () => openNotification(notification));
  }, MIN_TOAST_INTERVAL_MS);

  function isThreadOpen(planId: string): boolean {
    const route = container.getCurrentRoute();
    if (route?.name !== 'Messages') return false;
    return (route.params as RootStackParamList['Messages']).planId === planId;
  }

  useLiveUpdates((notification) => {
    if (receivedIdsRef.current.has(notification.id)) return;
    receivedIdsRef.current.add(notification.id);
    if (notification.targetType === 'messages' && isThreadOpen(notification.targetId)) return;
    showToast(notification);
  });

  const handleOpen = useEffectEvent(openNotification);
  useEffect(() => push.onOpen((notification) => handleOpen(notification)), [push]);

  return null;
}
