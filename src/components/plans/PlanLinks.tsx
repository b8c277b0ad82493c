import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getClearanceAction, getLogAction } from '../../domain/clearance/planActions';
import { hasFlightPass } from '../../domain/plans/passStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { PlanDetail } from '../../types/api';
import { MessagesRow } from '../messages/MessagesRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';

export function PlanLinks({ plan, nowMs }: { plan: PlanDetail; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  // Before the flight, the footer links to the clearance.
  const hasClearanceRow = getClearanceAction(plan) !== null && getLogAction(plan, nowMs) !== null;

  return (
    <ListGroup>
      {hasClearanceRow && (
        <ListRow
          icon="radio"
          title={t('clearance.title')}
          onPress={() => navigation.navigate('Clearance', { planId: plan.id }, { pop: true })}
        />
      )}
      {plan.availableActions.includes('message') && <MessagesRow plan={plan} />}
      {hasFlightPass(plan) && (
        <ListRow
          icon="id-card"
          title={t('flightPass.title')}
          subtitle={t('flightPass.hint')}
          onPress={() => navigation.navigate('FlightPass', { planId: plan.id })}
        />
      )}
      <ListRow
        icon="copy"
        title={t('plans.copy')}
        onPress={() => navigation.navigate('PlanForm', { copyOfPlanId: plan.id })}
      />
    </ListGroup>
  );
}
