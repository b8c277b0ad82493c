import type { QueryClient } from '@tanstack/react-query';

import { i18n } from '../i18n';
import type { PushNotification } from '../platform/push';
import { getErrorMessage } from '../services/api/errorMessage';
import { refreshQueries } from '../services/live/refreshQueries';
import { showErrorToast } from '../services/toasts';
import { useAirspaceStore } from '../store/airspaceStore';
import { openSheet } from '../store/mapSheetStore';
import { useSessionStore } from '../store/sessionStore';
import { AIRSPACE_SYNC_KEY } from './airspaceQueries';
import { useMarkNotificationReadMutation } from './notificationQueries';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

async function openZoneSheet(queryClient: QueryClient, zoneId: string): Promise<void> {
  // A new zone's notification can arrive before the sync that brings the zone.
  if (!useAirspaceStore.getState().airspace.zonesById.has(zoneId)) {
    await refreshQueries(queryClient, AIRSPACE_SYNC_KEY);
  }
  const zone = useAirspaceStore.getState().airspace.zonesById.get(zoneId);
  if (zone) return openSheet({ type: 'zoneDetail', match: { zone, volumes: zone.volumes } });

  const syncError = queryClient.getQueryState(AIRSPACE_SYNC_KEY)?.error;
  showErrorToast(
    i18n.t('notifications.zoneUnavailable'),
    syncError ? getErrorMessage(syncError) : i18n.t('notifications.zoneWithdrawn'),
  );
}

/** Returns a function that shows a notification's target and marks the notification read. */
export function useOpenNotification(): (notification: PushNotification) => void {
  const navigation = useRootNavigation();
  const { queryClient } = useServices();
  const { mutate: markRead } = useMarkNotificationReadMutation();

  return ({ id, kind, targetType, targetId }) => {
    // A push can stay in the system's tray after sign-out.
    const isSignedIn = useSessionStore.getState().session !== null;
    if (isSignedIn) markRead(id);
    else if (targetType !== 'zone') return navigation.navigate('Notifications');

    switch (targetType) {
      case 'plan':
        return navigation.navigate('Plan', { planId: targetId });
      case 'planReview':
        return navigation.navigate(kind === 'clearance' ? 'ClearanceReview' : 'PlanReview', {
          planId: targetId,
        });
      case 'messages':
        return navigation.navigate('Messages', { planId: targetId });
      case 'profile':
        return navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      case 'feeds':
        return navigation.navigate('FeedList');
      case 'site':
        return navigation.navigate('SavedSiteList');
      case 'zone':
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
        void openZoneSheet(queryClient, targetId);
    }
  };
}
