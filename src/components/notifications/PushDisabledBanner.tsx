import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../platform/AdaptersContext';
import { usePushStore } from '../../store/pushStore';
import { Banner } from '../ui/Banner';

export function PushDisabledBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const status = usePushStore((state) => state.status);

  if (status === 'unavailable') {
    return (
      <Banner
        severity="warning"
        icon="cloud-offline"
        {...t('notifications.pushUnavailable', { returnObjects: true })}
      />
    );
  }
  if (status !== 'off') return null;
  return (
    <Banner
      severity="warning"
      icon="notifications-off"
      {...t('notifications.pushDisabled', { returnObjects: true })}
      action={{ label: t('settings.title'), onPress: () => void system.openAppSettings() }}
    />
  );
}
