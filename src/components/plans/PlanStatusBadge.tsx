import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isAirborne } from '../../domain/flight-log/recordedFlight';
import { useIsPlanOutdated } from '../../hooks/planQueries';
import { useRecordedFlight } from '../../store/recordedFlightStore';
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

interface PlanStatusBadgeProps {
  plan: Plan;
  hasIcon?: boolean;
}

function useBadgeContent(plan: Plan): StatusIconProps & { label: string } {
  const { t } = useTranslation();
  const isOutdated = useIsPlanOutdated(plan);
  const flight = useRecordedFlight(plan.id);

  if (isOutdated) return { label: t('plans.changed'), icon: 'warning', tone: 'prohibited' };
  if (plan.status === 'active' && flight && !isAirborne(flight)) {
    return { label: t('plans.onGround'), icon: 'pause', tone: 'plan' };
  }
  return { label: t(`plans.statuses.${plan.status}`), ...STATUS_STYLES[plan.status] };
}

export function PlanStatusBadge({ plan, hasIcon = true }: PlanStatusBadgeProps): ReactElement {
  const { icon, label, tone } = useBadgeContent(plan);

  return <Badge label={label} tone={tone} icon={hasIcon ? icon : undefined} />;
}
