import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClearanceReviewDetails } from '../../components/approver/ClearanceReviewDetails';
import { ReasonDialog } from '../../components/approver/ReasonDialog';
import { PlanSkeleton } from '../../components/plans/PlanSkeleton';
import { QueryContent } from '../../components/query/QueryContent';
import { Button } from '../../components/ui/Button';
import { FieldError } from '../../components/ui/FieldError';
import { StackScreen } from '../../components/ui/StackScreen';
import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { getClearanceStatus } from '../../domain/clearance/clearanceState';
import {
  type ClearanceDecision,
  useClearanceDecisionMutation,
} from '../../hooks/clearanceReviewQueries';
import { usePlanReviewQuery } from '../../hooks/planReviewQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useServerNowMs } from '../../hooks/useServerClock';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

export function ClearanceReviewScreen({
  navigation,
  route,
}: RootScreenProps<'ClearanceReview'>): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const nowMs = useServerNowMs();
  const reviewQuery = usePlanReviewQuery(route.params.planId);
  const mutation = useClearanceDecisionMutation();
  // Holds the request on screen when the dialog opened; a newer request must not replace it.
  const [clearanceIdToRefuse, setClearanceIdToRefuse] = useState<string | null>(null);
  const clearance = reviewQuery.data?.plan.clearance;
  const status = clearance ? getClearanceStatus(clearance, nowMs) : 'none';
  const canDecide = status === 'pending' && !reviewQuery.data?.isOwnOperator;
  const isRefusing = canDecide && clearanceIdToRefuse === clearance?.id;
  const error = !isRefusing && mutation.variables?.clearanceId === clearance?.id && mutation.error;

  function sendDecision(decision: ClearanceDecision): void {
    mutation.mutate(decision, {
      onSuccess: () => {
        setClearanceIdToRefuse(null);
        showSuccessToast(t(`approver.decisions.${decision.action}.done`));
        navigation.goBack();
      },
    });
  }

  function openRefusalDialog(clearanceId: string): void {
    mutation.reset();
    setClearanceIdToRefuse(clearanceId);
  }

  const footer = clearance && (canDecide || error) && (
    <>
      {error && <FieldError message={getErrorMessage(error)} />}
      {canDecide && (
        <View className="flex-row flex-wrap gap-2.5">
          <Button
            variant="destructive"
            label={t('approver.decisions.refuse.label')}
            isDisabled={!isConnected || mutation.isPending}
            onPress={() => openRefusalDialog(clearance.id)}
            className="grow"
          />
          <Button
            icon="checkmark"
            label={t('approver.decisions.grant.label')}
            isDisabled={!isConnected}
            isLoading={mutation.isPending}
            onPress={() => sendDecision({ action: 'grant', clearanceId: clearance.id })}
            className="grow"
          />
        </View>
      )}
    </>
  );

  return (
    <StackScreen
      title={t('approver.clearance.title')}
      footer={footer}
      onRefresh={reviewQuery.refetch}
    >
      <QueryContent query={reviewQuery} skeleton={<PlanSkeleton />}>
        {(review) => <ClearanceReviewDetails review={review} status={status} />}
      </QueryContent>
      {isRefusing && reviewQuery.data && (
        <ReasonDialog
          title={t('approver.decisions.refuse.dialog.title')}
          message={t('approver.decisions.refuse.dialog.message', {
            name: reviewQuery.data.plan.operatorName,
          })}
          confirmLabel={t('approver.decisions.refuse.dialog.confirmLabel')}
          suggestions={Object.values(t('approver.flightReasons', { returnObjects: true }))}
          maxLength={FIELD_LIMITS.ReasonRequest.reason.maxLength}
          mutation={mutation}
          onConfirm={(reason) =>
            sendDecision({ action: 'refuse', clearanceId: clearanceIdToRefuse, reason })
          }
          onCancel={() => setClearanceIdToRefuse(null)}
        />
      )}
    </StackScreen>
  );
}
