import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelPlanMutation } from '../../hooks/planQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';

/** The dialog outlives the button, so that it can report a refusal after a status change. */
export function CancelPlanButton({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const cancelMutation = useCancelPlanMutation(plan.id);
  const [isConfirming, setIsConfirming] = useState(false);

  function openDialog(): void {
    cancelMutation.reset();
    setIsConfirming(true);
  }

  function cancelPlan(): void {
    cancelMutation.mutate(undefined, {
      onSuccess: () => {
        setIsConfirming(false);
        showSuccessToast(t('plans.cancel.done'));
      },
    });
  }

  return (
    <>
      {plan.availableActions.includes('cancel') && (
        <Button variant="destructive" label={t('plans.cancel.action')} onPress={openDialog} />
      )}
      {isConfirming && (
        <ConfirmDialog
          title={t('plans.cancel.title')}
          message={t(plan.submittedAt ? 'plans.cancel.message' : 'plans.cancel.draftMessage')}
          confirmLabel={t('plans.cancel.confirm')}
          cancelLabel={t('plans.cancel.keep')}
          isLoading={cancelMutation.isPending}
          errorMessage={cancelMutation.error && getErrorMessage(cancelMutation.error)}
          onConfirm={cancelPlan}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
