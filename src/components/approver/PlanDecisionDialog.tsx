import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import type { PlanDecision } from '../../hooks/planReviewQueries';
import { ReasonDialog } from './ReasonDialog';

const MAX_TEXT_LENGTHS = {
  approve: FIELD_LIMITS.ApprovalRequest.conditions.maxLength,
  reject: FIELD_LIMITS.RejectionRequest.reason.maxLength,
};

interface PlanDecisionDialogProps {
  /** Its `text` is the initial value of the field. */
  decision: PlanDecision;
  operatorName: string;
  mutation: { error: Error | null; isPending: boolean };
  onConfirm: (decision: PlanDecision) => void;
  onCancel: () => void;
}

export function PlanDecisionDialog({
  decision,
  operatorName,
  mutation,
  onConfirm,
  onCancel,
}: PlanDecisionDialogProps): ReactElement {
  const { t } = useTranslation();
  const { action } = decision;

  return (
    <ReasonDialog
      title={t(`approver.decisions.${action}.dialog.title`)}
      message={t(`approver.decisions.${action}.dialog.message`, { name: operatorName })}
      confirmLabel={t(`approver.decisions.${action}.dialog.confirmLabel`)}
      suggestions={Object.values(
        t(`approver.decisions.${action}.suggestions`, { returnObjects: true }),
      )}
      field={
        action === 'approve' ? { label: t('approver.conditions'), isOptional: true } : undefined
      }
      initialText={decision.text}
      isDestructive={action === 'reject'}
      maxLength={MAX_TEXT_LENGTHS[action]}
      mutation={mutation}
      onConfirm={(text) => onConfirm({ ...decision, text })}
      onCancel={onCancel}
    />
  );
}
