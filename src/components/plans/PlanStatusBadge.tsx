import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PlanStatus } from '../../types/api';
import { Badge } from '../ui/Badge';
import type { StatusIconProps } from '../ui/StatusIcon';

const STATUS_STYLES: Record<PlanStatus, StatusIconProps> = {
  draft: { icon: 'create-outline', tone: 'textSecondary' },
  submitted: { icon: 'time-outline', tone: 'approvalRequired' },
  approved: { icon: 'checkmark', tone: 'allowed' },
  rejected: { icon: 'ban', tone: 'prohibited' },
  cancelled: { icon: 'close', tone: 'textSecondary' },
  active: { icon: 'navigate', tone: 'accent' },
  completed: { icon: 'checkmark-done', tone: 'plan' },
};

interface PlanStatusBadgeProps {
  status: PlanStatus;
  hasIcon?: boolean;
}

export function PlanStatusBadge({ status, hasIcon = true }: PlanStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const { icon, tone } = STATUS_STYLES[status];

  return (
    <Badge label={t(`plans.statuses.${status}`)} tone={tone} icon={hasIcon ? icon : undefined} />
  );
}
