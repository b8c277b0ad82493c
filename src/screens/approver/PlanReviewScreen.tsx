import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PlanDecisionButtons } from '../../components/approver/PlanDecisionButtons';
import { PlanDecisionDialog } from '../../components/approver/PlanDecisionDialog';
import { PlanReviewDetails } from '../../components/approver/PlanReviewDetails';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { getPlanTitle } from '../../components/plans/planTitle';
import { QueryContent } from '../../components/query/QueryContent';
import { Banner } from '../../components/ui/Banner';
import { StackScreen } from '../../components/ui/StackScreen';
import {
  isPlanConflictError,
  type PlanDecision,
  usePlanDecisionMutation,
  usePlanReviewQuery,
} from '../../hooks/planReviewQueries';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function PlanReviewScreen({
  navigation,
  route,
}: RootScreenProps<'PlanReview'>): ReactElement {
  const { t } = useTranslation();
  const reviewQuery = usePlanReviewQuery(route.params.planId);
  const decisionMutation = usePlanDecisionMutation(route.params.planId);
  // Holds the version on screen when the dialog opened; a live update must not replace it.
  const [pendingDecision, setPendingDecision] = useState<PlanDecision | null>(null);
  const plan = reviewQuery.data?.plan;

  function openDialog(action: PlanDecision['action'], expectedVersion: number): void {
    const refusedDecision = isPlanConflictError(decisionMutation.error)
      ? decisionMutation.variables
      : undefined;
    const text = refusedDecision?.action === action ? refusedDecision.text : '';
    decisionMutation.reset();
    setPendingDecision({ action, expectedVersion, text });
  }

  function sendDecision(decision: PlanDecision): void {
    decisionMutation.mutate(decision, {
      onSuccess: () => {
        setPendingDecision(null);
        showSuccessToast(t(`approver.decisions.${decision.action}.done`));
        navigation.goBack();
      },
      onError: (error) => {
        if (isPlanConflictError(error)) setPendingDecision(null);
      },
    });
  }

  const hasConflict = isPlanConflictError(decisionMutation.error);
  const canDecide = plan?.availableActions.some(
    (action) => action === 'approve' || action === 'reject',
  );
  const footer = plan && (canDecide || hasConflict) && (
    <>
      {hasConflict && (
        <Banner
          severity="warning"
          icon="sync"
          {...t('approver.planReview.conflict', { returnObjects: true })}
        />
      )}
      {canDecide && (
        <PlanDecisionButtons plan={plan} onSelect={(action) => openDialog(action, plan.version)} />
      )}
    </>
  );

  return (
    <StackScreen
      title={plan ? getPlanTitle(plan, t) : t('plans.title')}
      footer={footer}
      onRefresh={reviewQuery.refetch}
    >
      <QueryContent query={reviewQuery} skeleton={<PlanSkeleton />}>
        {(review) => <PlanReviewDetails review={review} />}
      </QueryContent>
      {plan && pendingDecision && (
        <PlanDecisionDialog
          decision={pendingDecision}
          operatorName={plan.operatorName}
          mutation={decisionMutation}
          onConfirm={sendDecision}
          onCancel={() => setPendingDecision(null)}
        />
      )}
    </StackScreen>
  );
}
