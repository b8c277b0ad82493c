import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

interface RequirementBadgesProps {
  atsCoordination: boolean;
  needsClearance: boolean;
}

export function RequirementBadges({
  atsCoordination,
  needsClearance,
}: RequirementBadgesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {atsCoordination && (
        <Badge tone="approvalRequired" icon="radio-outline" label={t('zone.atsCoordination')} />
      )}
      {needsClearance && <Badge tone="approvalRequired" label={t('zone.clearance')} />}
    </>
  );
}
