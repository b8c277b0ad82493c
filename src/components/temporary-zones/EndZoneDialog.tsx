import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useEndZoneMutation } from '../../hooks/temporaryZoneQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { TemporaryZone } from '../../types/api';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface EndZoneDialogProps {
  zone: TemporaryZone;
  onClose: () => void;
}

export function EndZoneDialog({ zone, onClose }: EndZoneDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useEndZoneMutation();

  function handleSuccess(): void {
    showSuccessToast(t('temporaryZones.end.done'));
    onClose();
  }

  return (
    <ConfirmDialog
      title={t('temporaryZones.end.title')}
      message={t('temporaryZones.end.message', { name: zone.name })}
      confirmLabel={t('temporaryZones.end.confirmLabel')}
      isLoading={mutation.isPending}
      errorMessage={mutation.error && getErrorMessage(mutation.error)}
      onConfirm={() => mutation.mutate(zone.id, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
