import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../platform/AdaptersContext';
import { usePushStore } from '../../store/pushStore';
import { Banner } from '../ui/Banner';

export function PushDisabledBanner(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const isDisabled = usePushStore((state) => state.isEnabled === false);

  if (!isDisabled) return null;
  return (
    <Banner
      severity="warning"
      icon="notifications-off"
      {...t('notifications.pushDisabled', { returnObjects: true })}
      action={{ label: t('settings.title'), onPress: () => void system.openAppSettings() }}
    />
  );
}
