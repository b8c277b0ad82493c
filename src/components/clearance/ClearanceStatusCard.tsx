import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClosedState, RequestState } from '../../domain/clearance/clearanceState';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import type { Plan } from '../../types/api';
import { StatusCard } from '../ui/StatusCard';
import type { StatusIconProps } from '../ui/StatusIcon';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { AuthorityReason } from './AuthorityReason';
import { getLandingOrderSummary } from './landingOrderSummary';

type Phase = (ClosedState | RequestState)['phase'];

const ICONS: Record<Phase, StatusIconProps> = {
  notRequested: { icon: 'radio-outline', tone: 'accent' },
  refused: { icon: 'close', tone: 'prohibited' },
  expired: { icon: 'hourglass', tone: 'approvalRequired' },
  revoked: { icon: 'ban', tone: 'prohibited' },
  landingOrdered: { icon: 'arrow-down', tone: 'prohibited' },
  ended: { icon: 'flag', tone: 'textSecondary' },
  notApproved: { icon: 'hand-left', tone: 'prohibited' },
  notRequired: { icon: 'information', tone: 'textSecondary' },
};

function useReason(plan: Plan, phase: Phase): string | null | undefined {
  const formatZoneName = useZoneNameFormatter();
  const landingOrder = useLandingOrder(plan);

  if (phase === 'landingOrdered') {
    return landingOrder && getLandingOrderSummary(landingOrder, formatZoneName);
  }
  return phase === 'refused' || phase === 'revoked' ? plan.clearance?.reason : null;
}

export function ClearanceStatusCard({ plan, phase }: { plan: Plan; phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const reason = useReason(plan, phase);

  return (
    <StatusCard
      {...ICONS[phase]}
      title={t(`clearance.phases.${phase}.title`)}
      message={t(`clearance.phases.${phase}.message`)}
    >
      {reason ? <AuthorityReason reason={reason} /> : null}
    </StatusCard>
  );
}
