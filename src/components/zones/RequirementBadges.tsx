import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '../ui/Badge';

interface RequirementBadgesProps {
  atsCoordination: boolean;
  needsClearance: boolean;
  isCompact?: boolean;
}

export function RequirementBadges({
  atsCoordination,
  needsClearance,
  isCompact = false,
}: RequirementBadgesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      {atsCoordination && (
        <Badge
          tone="approvalRequired"
          icon="radio-outline"
          label={t(isCompact ? 'plans.ats' : 'zone.atsCoordination')}
        />
      )}
      {needsClearance && <Badge tone="approvalRequired" label={t('zone.clearance')} />}
    </>
  );
}
