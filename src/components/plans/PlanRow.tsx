import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { useOtherPilotName } from '../pilots/useOtherPilotName';
import { DateRow } from '../ui/DateRow';
import { PlanStatusBadge } from './PlanStatusBadge';
import { getPlanTitle } from './planTitle';
import { UnreadMessagesBadge } from './UnreadMessagesBadge';

export function PlanRow({ plan, onPress }: { plan: Plan; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight, formatTime } = useFormatters();
  const pilotName = useOtherPilotName(plan);
  const startMs = Date.parse(plan.start);

  return (
    <DateRow
      timeMs={startMs}
      title={getPlanTitle(plan, t)}
      subtitle={pilotName}
      details={`${formatTime(startMs)}–${formatTime(Date.parse(plan.end))} · ${formatHeight(plan.maxHeightM)}`}
      onPress={onPress}
    >
      <PlanStatusBadge plan={plan} hasIcon={false} />
      <UnreadMessagesBadge count={plan.unreadMessageCount} />
    </DateRow>
  );
}
