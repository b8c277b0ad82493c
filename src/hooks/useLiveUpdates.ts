import { type QueryClient, type QueryKey, useIsMutating } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import type { PushNotification } from '../platform/push';
import { openLiveConnection } from '../services/live/liveConnection';
import { refreshPlans } from '../services/live/refreshPlans';
import { refreshQueries } from '../services/live/refreshQueries';
import { applyPlanNotification } from '../services/planDetailCache';
import { AIRSPACE_SYNC_KEY, NOTIFICATIONS_KEY, PLANS_KEY } from '../services/queryKeys';
import { expireSession } from '../store/sessionStore';
import type { LiveEvent, LiveResource } from '../types/api';
import { END_SESSION_KEY } from './accountMutations';
import { ACCOUNT_KEY } from './accountQueries';
import { MESSAGES_KEY } from './messageQueries';
import { QUEUE_KEY } from './planReviewQueries';
import { useIsConnected, useIsInForeground } from './useDeviceStatus';
import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

const QUERY_KEYS: Record<LiveResource, QueryKey> = {
  account: ACCOUNT_KEY,
  messages: MESSAGES_KEY,
  notifications: NOTIFICATIONS_KEY,
  plans: PLANS_KEY,
  queue: QUEUE_KEY,
  zones: AIRSPACE_SYNC_KEY,
};

function refreshAllResources(queryClient: QueryClient): void {
  for (const queryKey of Object.values(QUERY_KEYS)) void refreshQueries(queryClient, queryKey);
}

function refreshResource(
  queryClient: QueryClient,
  queryKey: QueryKey,
  recordId: string | null,
): void {
  if (queryKey === PLANS_KEY) void refreshPlans(queryClient, recordId);
  else void refreshQueries(queryClient, queryKey);
}

/**
 * Keeps the signed-in user's queries current from the socket and from foreground pushes.
 * A notification that arrives through both reaches `onNotification` twice.
 */
export function useLiveUpdates(onNotification: (notification: PushNotification) => void): void {
  const { network, push } = useAdapters();
  const { apiBaseUrl, queryClient } = useServices();
  const token = useSessionToken();
  const isConnected = useIsConnected();
  const isInForeground = useIsInForeground();
  // The server closes the socket of an ended session, which would read as an expiry.
  const isEndingSession = useIsMutating({ mutationKey: END_SESSION_KEY }) > 0;
  const canConnect = isConnected && isInForeground && !isEndingSession;

  const handleEvent = useEffectEvent((event: LiveEvent) => {
    // The server does not replay the events that a closed socket has missed.
    if (event.type === 'ready') refreshAllResources(queryClient);
    // A newer server can name a resource that this version of the app does not have.
    if (event.type === 'changed' && event.resource in QUERY_KEYS) {
      refreshResource(queryClient, QUERY_KEYS[event.resource], event.id);
    }
    if (event.type === 'notification') {
      applyPlanNotification(queryClient, event.notification);
      void refreshQueries(queryClient, NOTIFICATIONS_KEY);
      onNotification(event.notification);
    }
  });

  const handlePush = useEffectEvent((notification: PushNotification) => {
    applyPlanNotification(queryClient, notification);
    // The socket may be down, and a push does not list the resources that changed.
    for (const queryKey of Object.values(QUERY_KEYS)) {
      refreshResource(queryClient, queryKey, notification.targetId);
    }
    onNotification(notification);
  });

  useEffect(() => {
    if (token === null || !canConnect) return;
    return openLiveConnection({
      apiBaseUrl,
      token,
      openSocket: network.openSocket,
      onEvent: (event) => handleEvent(event),
      onUnauthenticated: expireSession,
    });
  }, [apiBaseUrl, canConnect, network, token]);

  useEffect(() => {
    if (token !== null) return push.onReceive((notification) => handlePush(notification));
  }, [push, token]);
}
