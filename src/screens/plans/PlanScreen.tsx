import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelPlanButton } from '../../components/plans/CancelPlanButton';
import { FlightSection } from '../../components/plans/FlightSection';
import { OutdatedPlanBanner } from '../../components/plans/OutdatedPlanBanner';
import { hasFooterAction, PlanFooter } from '../../components/plans/PlanFooter';
import { PlanLinks } from '../../components/plans/PlanLinks';
import { PlanRequirements } from '../../components/plans/PlanRequirements';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { PlanStatusNotice } from '../../components/plans/PlanStatusNotice';
import { PlanSummaryCard } from '../../components/plans/PlanSummaryCard';
import { PlanTimeline } from '../../components/plans/PlanTimeline';
import { getPlanTitle } from '../../components/plans/planTitle';
import { PlanZones } from '../../components/plans/PlanZones';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePlanQuery } from '../../hooks/planQueries';
import { useServerMinuteMs } from '../../hooks/useServerClock';
import type { RootScreenProps } from '../../types/navigation';

export function PlanScreen({ route }: RootScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const { planId } = route.params;
  const planQuery = usePlanQuery(planId);
  const nowMs = useServerMinuteMs();

  return (
    <StackScreen
      title={planQuery.data ? getPlanTitle(planQuery.data, t) : t('plans.title')}
      footer={
        planQuery.data &&
        hasFooterAction(planQuery.data, nowMs) && <PlanFooter plan={planQuery.data} nowMs={nowMs} />
      }
      onRefresh={planQuery.refetch}
    >
      <QueryContent query={planQuery} skeleton={<PlanSkeleton />}>
        {(plan) => (
          <>
            {plan.isOutdated ? (
              <OutdatedPlanBanner />
            ) : (
              <>
                <PlanSummaryCard plan={plan} />
                <PlanRequirements plan={plan} />
                <PlanStatusNotice plan={plan} />
                <PlanTimeline plan={plan} />
              </>
            )}
            <PlanLinks plan={plan} />
            <PlanZones plan={plan} />
            <FlightSection plan={plan} />
            <CancelPlanButton plan={plan} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
