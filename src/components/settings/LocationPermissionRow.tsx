import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLocationPrompt } from '../../hooks/useLocation';
import { useAdapters } from '../../platform/AdaptersContext';
import { useLocationStore } from '../../store/locationStore';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function LocationPermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const promptForLocation = useLocationPrompt();
  const permission = useLocationStore((state) => state.permission) ?? 'undetermined';

  return (
    <ListRow
      icon="navigate"
      title={t('settings.location.title')}
      subtitle={t(`settings.location.hints.${permission}`)}
      trailing={
        permission === 'granted' ? (
          <Badge label={t('settings.location.on')} tone="allowed" />
        ) : (
          <Badge label={t('settings.location.off')} />
        )
      }
      hasChevron
      onPress={
        permission === 'undetermined' ? promptForLocation : () => void system.openAppSettings()
      }
    />
  );
}
