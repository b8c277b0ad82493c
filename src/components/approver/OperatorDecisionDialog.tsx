import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import type { OperatorDecision } from '../../hooks/operatorReviewQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { ReviewAction } from '../../types/api';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { ReasonDialog } from './ReasonDialog';

interface OperatorDecisionDialogProps {
  action: ReviewAction;
  expectedVersion: number;
  operatorName: string;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: (decision: OperatorDecision) => void;
  onCancel: () => void;
}

export function OperatorDecisionDialog({
  action,
  expectedVersion,
  operatorName,
  mutation,
  onConfirm,
  onCancel,
}: OperatorDecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const dialogProps = {
    title: t(`approver.decisions.${action}.dialog.title`),
    message: t(`approver.decisions.${action}.dialog.message`, { name: operatorName }),
    confirmLabel: t(`approver.decisions.${action}.dialog.confirmLabel`),
    onCancel,
  };

  if (action === 'return' || action === 'suspend') {
    return (
      <ReasonDialog
        {...dialogProps}
        suggestions={Object.values(
          t(`approver.decisions.${action}.suggestions`, { returnObjects: true }),
        )}
        maxLength={FIELD_LIMITS.OperatorDecisionRequest.reason.maxLength}
        mutation={mutation}
        onConfirm={(reason) => onConfirm({ action, expectedVersion, reason })}
      />
    );
  }
  return (
    <ConfirmDialog
      {...dialogProps}
      isDestructive={false}
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => onConfirm({ action, expectedVersion })}
    />
  );
}
