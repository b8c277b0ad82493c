import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../platform/AdaptersContext';
import { usePushStore } from '../../store/pushStore';
import { Badge } from '../ui/Badge';
import { ListRow } from '../ui/ListRow';

export function PushPermissionRow(): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const status = usePushStore((state) => state.status ?? 'off');

  return (
    <ListRow
      icon="notifications"
      title={t('notifications.permission.title')}
      subtitle={t(`notifications.permission.hints.${status}`)}
      trailing={
        <Badge
          label={t(`notifications.permission.${status}`)}
          tone={status === 'on' ? 'allowed' : 'textSecondary'}
        />
      }
      hasChevron
      onPress={() => void system.openAppSettings()}
    />
  );
}
