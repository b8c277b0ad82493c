import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useSubmitOperatorMutation } from '../../hooks/operatorQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { ConfirmDialog } from '../ui/ConfirmDialog';

export function SubmitRegistrationDialog({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useSubmitOperatorMutation();

  return (
    <ConfirmDialog
      {...t('profile.submission', { returnObjects: true })}
      isDestructive={false}
      isLoading={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => mutate(undefined, { onSuccess: onClose })}
      onCancel={onClose}
    />
  );
}
