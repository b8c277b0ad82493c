import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getClearanceAction, getLogAction } from '../../domain/clearance/planActions';
import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';
import { OpenClearanceButton } from './OpenClearanceButton';
import { PlanLogButton } from './PlanLogButton';

export function hasFooterAction(plan: Plan, nowMs: number): boolean {
  return (
    plan.availableActions.includes('edit') ||
    getClearanceAction(plan) !== null ||
    getLogAction(plan, nowMs) !== null
  );
}

export function PlanFooter({ plan, nowMs }: { plan: CachedPlan; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <>
      {plan.availableActions.includes('edit') && (
        <Button
          icon="create-outline"
          label={t('plans.edit')}
          onPress={() => navigation.navigate('PlanForm', { planId: plan.id })}
        />
      )}
      <OpenClearanceButton
        plan={plan}
        variant={getLogAction(plan, nowMs) ? 'secondary' : 'primary'}
      />
      <PlanLogButton plan={plan} nowMs={nowMs} />
    </>
  );
}
