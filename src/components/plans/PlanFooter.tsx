import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findClearanceOpeningMs,
  getClearanceAction,
  getLogAction,
} from '../../domain/clearance/planActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';
import { ClearanceOpeningNote } from './ClearanceOpeningNote';
import { OpenClearanceButton } from './OpenClearanceButton';
import { PlanLogButton } from './PlanLogButton';

function hasUnreadReviewMessages({ status, unreadMessageCount }: Plan): boolean {
  return status === 'submitted' && unreadMessageCount > 0;
}

export function hasFooterAction(plan: Plan, nowMs: number): boolean {
  return (
    plan.availableActions.includes('edit') ||
    hasUnreadReviewMessages(plan) ||
    getClearanceAction(plan) !== null ||
    getLogAction(plan, nowMs) !== null
  );
}

export function PlanFooter({ plan, nowMs }: { plan: Plan; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const opensAtMs = findClearanceOpeningMs(plan, nowMs);

  if (getLogAction(plan, nowMs) !== null) return <PlanLogButton plan={plan} nowMs={nowMs} />;
  return (
    <>
      {plan.availableActions.includes('edit') && (
        <Button
          icon="create-outline"
          label={t('plans.edit')}
          onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
        />
      )}
      {hasUnreadReviewMessages(plan) && (
        <Button
          icon="chatbubbles"
          label={t('messages.readNew', { count: plan.unreadMessageCount })}
          onPress={() => navigation.navigate('Messages', { planId: plan.id })}
        />
      )}
      {opensAtMs !== null && <ClearanceOpeningNote opensAtMs={opensAtMs} nowMs={nowMs} />}
      <OpenClearanceButton plan={plan} variant={opensAtMs === null ? 'primary' : 'secondary'} />
    </>
  );
}
