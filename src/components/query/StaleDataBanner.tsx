import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsConnected } from '../../hooks/useDeviceStatus';
import { expireSession, useSessionStore } from '../../store/sessionStore';
import { Banner } from '../ui/Banner';

export interface QueryStatus extends Pick<UseQueryResult, 'error' | 'isFetching'> {
  refetch: () => Promise<unknown>;
}

interface StaleDataBannerProps {
  query: QueryStatus;
  /** For content that can be changed offline. */
  offlineMessage?: string;
}

/** Says why the content below it is a saved copy. Renders nothing while the content is live. */
export function StaleDataBanner({
  query,
  offlineMessage,
}: StaleDataBannerProps): ReactElement | null {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const isSessionExpired = useSessionStore((state) => state.isExpired);

  if (!isConnected) {
    return (
      <Banner
        severity="info"
        icon="cloud-offline"
        title={t('errors.banners.offline.title')}
        message={offlineMessage ?? t('errors.banners.offline.message')}
      />
    );
  }
  if (isSessionExpired) {
    return (
      <Banner
        severity="warning"
        icon="lock-closed"
        {...t('errors.banners.sessionExpired', { returnObjects: true })}
        action={{ label: t('common.signIn'), onPress: expireSession }}
      />
    );
  }
  if (query.error === null) return null;
  return (
    <Banner
      severity="warning"
      icon="warning"
      {...t('errors.banners.refreshFailed', { returnObjects: true })}
      action={{
        label: t('common.retry'),
        isLoading: query.isFetching,
        onPress: () => void query.refetch(),
      }}
    />
  );
}
