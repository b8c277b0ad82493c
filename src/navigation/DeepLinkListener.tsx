import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery, useIsApproverMode } from '../hooks/accountQueries';
import { useOpenZone } from '../hooks/useOpenZone';
import { useRootNavigation } from '../hooks/useRootNavigation';
import { showErrorToast } from '../services/toasts';
import { useAirspaceStore } from '../store/airspaceStore';
import { setPendingLink, useDeepLinkStore } from '../store/deepLinkStore';
import { openQuickCheck } from '../store/mapSheetStore';
import { useIsSignedIn } from '../store/sessionStore';
import type { DeepLink } from '../types/links';

function requiresAccount(link: DeepLink): boolean {
  return 'planId' in link || link.type === 'notifications';
}

/** The account's role selects a plan's screen, and the map exists only with airspace data. */
function useOpenableLink(): DeepLink | null {
  const link = useDeepLinkStore((state) => state.pendingLink);
  const isAccountLoading = useAccountQuery().isLoading;
  const hasAirspaceData = useAirspaceStore((state) => state.data !== null);

  if (link === null || (requiresAccount(link) && isAccountLoading)) return null;
  return (link.type === 'zone' || link.type === 'check') && !hasAirspaceData ? null : link;
}

/** Opens the pending link. Mount it once the navigation container is ready. */
export function DeepLinkListener(): null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openZone = useOpenZone();
  const isSignedIn = useIsSignedIn();
  const isApproverMode = useIsApproverMode();
  const openableLink = useOpenableLink();

  const openLink = useEffectEvent((link: DeepLink) => {
    if (requiresAccount(link) && !isSignedIn) {
      return navigation.navigate('SignIn', { skipsRegistration: true, nextLink: link });
    }

    switch (link.type) {
      case 'plan':
        return navigation.navigate(isApproverMode ? 'PlanReview' : 'Plan', { planId: link.planId });
      case 'clearance':
        return navigation.navigate(isApproverMode ? 'ClearanceReview' : 'Clearance', {
          planId: link.planId,
        });
      case 'messages':
        return navigation.navigate('Messages', { planId: link.planId });
      case 'notifications':
        return navigation.navigate('Notifications');
      case 'zone':
        return openZone(link.zoneId);
      case 'check':
        navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
        return openQuickCheck(link.position);
      case 'malformed':
        return showErrorToast(t('common.linkError.title'), t('common.linkError.message'));
    }
  });

  useEffect(() => {
    if (openableLink === null) return;
    setPendingLink(null);
    openLink(openableLink);
  }, [openableLink]);

  return null;
}
