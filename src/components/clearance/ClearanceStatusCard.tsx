import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ClosedState, RequestState } from '../../domain/clearance/clearanceState';
import type { Plan } from '../../types/api';
import { StatusCard } from '../ui/StatusCard';
import type { StatusIconProps } from '../ui/StatusIcon';
import { useZoneNameFormatter, type ZoneNameFormatter } from '../zones/useZoneNameFormatter';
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

function findReason(
  { clearance, landingOrder }: Plan,
  phase: Phase,
  formatZoneName: ZoneNameFormatter,
): string | null | undefined {
  if (phase === 'landingOrdered')
    return landingOrder && getLandingOrderSummary(landingOrder, formatZoneName);
  return phase === 'refused' || phase === 'revoked' ? clearance?.reason : null;
}

export function ClearanceStatusCard({ plan, phase }: { plan: Plan; phase: Phase }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const reason = findReason(plan, phase, formatZoneName);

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
