import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsPlanOutdated } from '../../hooks/planQueries';
import type { Plan, PlanStatus } from '../../types/api';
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

const OUTDATED_STYLE: StatusIconProps = { icon: 'warning', tone: 'approvalRequired' };

interface PlanStatusBadgeProps {
  plan: Pick<Plan, 'id' | 'status'>;
  hasIcon?: boolean;
}

export function PlanStatusBadge({ plan, hasIcon = true }: PlanStatusBadgeProps): ReactElement {
  const { t } = useTranslation();
  const isOutdated = useIsPlanOutdated(plan);
  const { icon, tone } = isOutdated ? OUTDATED_STYLE : STATUS_STYLES[plan.status];
  const label = isOutdated ? t('plans.changed') : t(`plans.statuses.${plan.status}`);

  return <Badge label={label} tone={tone} icon={hasIcon ? icon : undefined} />;
}
