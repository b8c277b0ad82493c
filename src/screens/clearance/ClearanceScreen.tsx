import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ClearanceContent } from '../../components/clearance/ClearanceContent';
import { ClearanceFooter } from '../../components/clearance/ClearanceFooter';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { hasLostAccess, QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePlanQuery } from '../../hooks/planQueries';
import { useSessionStore } from '../../store/sessionStore';
import type { RootScreenProps } from '../../types/navigation';

export function ClearanceScreen({ route }: RootScreenProps<'Clearance'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(route.params.planId, { isPolling: true });
  const footerPlan = hasLostAccess(planQuery.error) ? undefined : planQuery.data;
  const isSessionExpired = useSessionStore((state) => state.isExpired);

  return (
    <StackScreen
      title={t('clearance.title')}
      footer={footerPlan && <ClearanceFooter plan={footerPlan} />}
      onRefresh={planQuery.refetch}
    >
      {/* The content reports a lost connection itself. */}
      <QueryContent query={planQuery} skeleton={<PlanSkeleton />} hasBanner={isSessionExpired}>
        {(plan) => <ClearanceContent plan={plan} />}
      </QueryContent>
    </StackScreen>
  );
}
