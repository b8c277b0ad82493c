import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorDecisionButtons } from '../../components/approver/OperatorDecisionButtons';
import { OperatorDecisionDialog } from '../../components/approver/OperatorDecisionDialog';
import { OperatorDetails } from '../../components/approver/OperatorDetails';
import { QueryContent } from '../../components/query/QueryContent';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import {
  isStaleDecisionError,
  type OperatorDecision,
  useOperatorDecisionMutation,
  useOperatorReviewQuery,
} from '../../hooks/operatorReviewQueries';
import { hasErrorCode } from '../../services/api/ApiError';
import { showSuccessToast } from '../../services/toasts';
import type { RootScreenProps } from '../../types/navigation';

/** Holds the version on screen when the dialog opened; a refetch behind it must not replace that. */
type PendingDecision = Pick<OperatorDecision, 'action' | 'expectedVersion'>;

export function OperatorReviewScreen({
  navigation,
  route,
}: RootScreenProps<'OperatorReview'>): ReactElement {
  const { t } = useTranslation();
  const operatorQuery = useOperatorReviewQuery(route.params.operatorId);
  const decisionMutation = useOperatorDecisionMutation(route.params.operatorId);
  const [pendingDecision, setPendingDecision] = useState<PendingDecision | null>(null);
  const operator = operatorQuery.data;

  function openDialog(decision: PendingDecision): void {
    decisionMutation.reset();
    setPendingDecision(decision);
  }

  function sendDecision(decision: OperatorDecision): void {
    decisionMutation.mutate(decision, {
      onSuccess: () => {
        setPendingDecision(null);
        showSuccessToast(t(`approver.decisions.${decision.action}.done`));
        navigation.goBack();
      },
      onError: (error) => {
        if (isStaleDecisionError(error)) setPendingDecision(null);
      },
    });
  }

  if (hasErrorCode(operatorQuery.error, 'notFound')) {
    return (
      <StackScreen title={t('approver.review.title')}>
        <EmptyState
          icon="arrow-undo"
          {...t('approver.review.unavailable', { returnObjects: true })}
        />
      </StackScreen>
    );
  }

  const hasConflict = isStaleDecisionError(decisionMutation.error);
  const footer = operator && (operator.availableActions.length > 0 || hasConflict) && (
    <>
      {hasConflict && (
        <Banner
          severity="warning"
          icon="sync"
          {...t('approver.review.conflict', { returnObjects: true })}
        />
      )}
      <OperatorDecisionButtons
        operator={operator}
        isDisabled={decisionMutation.isPending}
        onSelect={(action) => openDialog({ action, expectedVersion: operator.version })}
      />
    </>
  );

  return (
    <StackScreen
      title={t('approver.review.title')}
      footer={footer}
      onRefresh={operatorQuery.refetch}
    >
      <QueryContent
        query={operatorQuery}
        skeleton={
          <>
            <Skeleton className="h-36 rounded-card" />
            <ListSkeleton />
          </>
        }
      >
        {(loadedOperator) => <OperatorDetails operator={loadedOperator} />}
      </QueryContent>
      {operator && pendingDecision && (
        <OperatorDecisionDialog
          {...pendingDecision}
          operatorName={operator.legalName}
          mutation={decisionMutation}
          onConfirm={sendDecision}
          onCancel={() => setPendingDecision(null)}
        />
      )}
    </StackScreen>
  );
}
