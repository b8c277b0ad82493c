import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatorStatus } from '../../types/api';
import { Badge } from '../ui/Badge';
import type { StatusIconProps } from '../ui/StatusIcon';

const STATUS_STYLES: Record<OperatorStatus, StatusIconProps> = {
  draft: { icon: 'create-outline', tone: 'textSecondary' },
  submitted: { icon: 'time-outline', tone: 'approvalRequired' },
  active: { icon: 'checkmark', tone: 'allowed' },
  suspended: { icon: 'ban', tone: 'prohibited' },
};

export function OperatorStatusBadge({ status }: { status: OperatorStatus }): ReactElement {
  const { t } = useTranslation();

  return <Badge label={t(`profile.statuses.${status}`)} {...STATUS_STYLES[status]} />;
}
