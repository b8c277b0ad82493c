import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FlightPass } from '../../components/flight-pass/FlightPass';
import { SharePassButton } from '../../components/flight-pass/SharePassButton';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { hasLostAccess, QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePlanQuery } from '../../hooks/planQueries';
import type { RootScreenProps } from '../../types/navigation';

export function FlightPassScreen({ route }: RootScreenProps<'FlightPass'>): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(route.params.planId, { isPolling: true });
  const footerPlan = hasLostAccess(planQuery.error) ? undefined : planQuery.data;

  return (
    <StackScreen
      title={t('flightPass.title')}
      footer={footerPlan && <SharePassButton plan={footerPlan} />}
      onRefresh={planQuery.refetch}
    >
      <QueryContent
        query={planQuery}
        skeleton={<PlanSkeleton />}
        offlineMessage={t('flightPass.offline')}
      >
        {(plan) => <FlightPass plan={plan} />}
      </QueryContent>
    </StackScreen>
  );
}
