import type { ReactElement } from 'react';

import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import { DraftBlockers } from './DraftBlockers';
import { OutdatedPlanCard } from './OutdatedPlanCard';
import { PlanRequirements } from './PlanRequirements';
import { PlanStatusNotice } from './PlanStatusNotice';
import { PlanSummaryCard } from './PlanSummaryCard';
import { PlanTimeline } from './PlanTimeline';

/** The parts of a plan that depend on its status. A landing order comes first. */
export function PlanOverview({ plan }: { plan: CachedPlan }): ReactElement {
  const hasLandingOrder = useLandingOrder(plan) !== null;
  const statusNotice = <PlanStatusNotice plan={plan} />;

  if (plan.isOutdated) return hasLandingOrder ? statusNotice : <OutdatedPlanCard />;
  return (
    <>
      {hasLandingOrder && statusNotice}
      <PlanSummaryCard plan={plan} />
      <PlanRequirements plan={plan} />
      {!hasLandingOrder && statusNotice}
      <DraftBlockers plan={plan} />
      <PlanTimeline plan={plan} />
    </>
  );
}
