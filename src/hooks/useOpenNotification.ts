import type { PushNotification } from '../platform/push';
import { applyPlanNotification } from '../services/planDetailCache';
import { useSessionStore } from '../store/sessionStore';
import { useIsApproverMode } from './accountQueries';
import { useMarkNotificationReadMutation } from './notificationQueries';
import { useOpenZone } from './useOpenZone';
import { useRootNavigation } from './useRootNavigation';
import { useServices } from './useServices';

/** Returns a function that shows a notification's target and marks the notification read. */
export function useOpenNotification(): (notification: PushNotification) => void {
  const navigation = useRootNavigation();
  const { queryClient } = useServices();
  const isApproverMode = useIsApproverMode();
  const openZone = useOpenZone();
  const { mutate: markRead } = useMarkNotificationReadMutation();

  return (notification) => {
    const { id, kind, targetType, targetId } = notification;
    applyPlanNotification(queryClient, notification);
    // A push can stay in the system's tray after sign-out.
    const isSignedIn = useSessionStore.getState().session !== null;
    if (isSignedIn) markRead(id);
    else if (targetType !== 'zone') return navigation.navigate('Notifications');

    switch (targetType) {
      case 'plan':
        return navigation.navigate(kind === 'clearance' ? 'Clearance' : 'Plan', {
          planId: targetId,
        });
      case 'planList':
        // Approver mode has no Plans tab, and Profile has the mode switch.
        return navigation.navigate(
          'Tabs',
          { screen: isApproverMode ? 'Profile' : 'Plans' },
          { pop: true },
        );
      case 'planReview':
        return navigation.navigate(kind === 'clearance' ? 'ClearanceReview' : 'PlanReview', {
          planId: targetId,
        });
      case 'messages':
        return navigation.navigate('Messages', { planId: targetId });
      case 'profile':
        return navigation.navigate('Tabs', { screen: 'Profile' }, { pop: true });
      case 'document':
        return navigation.navigate('Document', { documentId: targetId });
      case 'pilot':
        return navigation.navigate('Pilot', { pilotId: targetId });
      case 'feeds':
        return navigation.navigate('FeedList');
      case 'site':
        return navigation.navigate('SavedSiteList');
      case 'zone':
        return openZone(targetId);
    }
  };
}
