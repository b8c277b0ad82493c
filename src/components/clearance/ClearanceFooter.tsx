import type { ReactElement } from 'react';

import { getLogAction } from '../../domain/clearance/planActions';
import { useServerNowMs } from '../../hooks/useServerClock';
import type { Plan } from '../../types/api';
import { PlanLogButton } from '../plans/PlanLogButton';
import { MessagesButton } from './MessagesButton';
import { RequestActions } from './RequestActions';
import { useClearanceState } from './useClearanceState';

export function ClearanceFooter({ plan }: { plan: Plan }): ReactElement {
  const nowMs = useServerNowMs();
  const state = useClearanceState(plan, nowMs);

  if (state.kind === 'request') return <RequestActions plan={plan} state={state} />;
  if (getLogAction(plan, nowMs) === null) return <MessagesButton plan={plan} />;
  return (
    <PlanLogButton plan={plan} nowMs={nowMs} leading={<MessagesButton plan={plan} isCompact />} />
  );
}
