import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

export function ApproximateOutlineBadge(): ReactElement {
  const { t } = useTranslation();

  return <Badge icon="scan-outline" label={t('zone.notam.approximateBadge')} />;
}
