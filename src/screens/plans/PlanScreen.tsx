import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CancelPlanButton } from '../../components/plans/CancelPlanButton';
import { FlightSection } from '../../components/plans/FlightSection';
import { hasFooterAction, PlanFooter } from '../../components/plans/PlanFooter';
import { PlanLinks } from '../../components/plans/PlanLinks';
import { PlanOverview } from '../../components/plans/PlanOverview';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { getPlanTitle } from '../../components/plans/planTitle';
import { PlanZones } from '../../components/plans/PlanZones';
import { hasLostAccess, QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePlanQuery } from '../../hooks/planQueries';
import { useServerMinuteMs } from '../../hooks/useServerClock';
import type { RootScreenProps } from '../../types/navigation';

export function PlanScreen({ route }: RootScreenProps<'Plan'>): ReactElement {
  const { t } = useTranslation();
  const { planId } = route.params;
  const planQuery = usePlanQuery(planId);
  const footerPlan = hasLostAccess(planQuery.error) ? undefined : planQuery.data;
  const nowMs = useServerMinuteMs();

  return (
    <StackScreen
      title={planQuery.data ? getPlanTitle(planQuery.data, t) : t('plans.title')}
      footer={
        footerPlan &&
        hasFooterAction(footerPlan, nowMs) && <PlanFooter plan={footerPlan} nowMs={nowMs} />
      }
      onRefresh={planQuery.refetch}
    >
      <QueryContent query={planQuery} skeleton={<PlanSkeleton />}>
        {(plan) => (
          <>
            <PlanOverview plan={plan} />
            <PlanLinks plan={plan} nowMs={nowMs} />
            <PlanZones plan={plan} />
            <FlightSection plan={plan} />
            <CancelPlanButton plan={plan} />
          </>
        )}
      </QueryContent>
    </StackScreen>
  );
}
