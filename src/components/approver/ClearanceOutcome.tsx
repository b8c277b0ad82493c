import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StatusCard } from '../ui/StatusCard';
import { Text } from '../ui/Text';

const STYLES = {
  none: { icon: 'remove', tone: 'textSecondary' },
  granted: { icon: 'checkmark', tone: 'allowed' },
  refused: { icon: 'close', tone: 'prohibited' },
  expired: { icon: 'time-outline', tone: 'approvalRequired' },
  revoked: { icon: 'close', tone: 'prohibited' },
  ended: { icon: 'checkmark', tone: 'textSecondary' },
} as const;

interface ClearanceOutcomeProps {
  status: keyof typeof STYLES;
  reason?: string | null;
}

/** Says why there is nothing to decide. */
export function ClearanceOutcome({ status, reason }: ClearanceOutcomeProps): ReactElement {
  const { t } = useTranslation();

  return (
    <StatusCard
      {...STYLES[status]}
      {...t(`approver.clearance.statuses.${status}`, { returnObjects: true })}
    >
      {reason ? <Text selectable>{reason}</Text> : null}
    </StatusCard>
  );
}
