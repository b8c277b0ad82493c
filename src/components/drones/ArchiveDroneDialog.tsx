import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useArchiveDroneMutation } from '../../hooks/droneQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Drone } from '../../types/api';
import { ConfirmDialog } from '../ui/ConfirmDialog';

interface ArchiveDroneDialogProps {
  drone: Drone;
  onArchived: () => void;
  onCancel: () => void;
}

export function ArchiveDroneDialog({
  drone,
  onArchived,
  onCancel,
}: ArchiveDroneDialogProps): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useArchiveDroneMutation(drone.id);

  return (
    <ConfirmDialog
      title={t('drones.archive.title', { name: drone.name })}
      message={t('drones.archive.message')}
      confirmLabel={t('drones.archive.confirm')}
      isLoading={isPending}
      errorMessage={error && getErrorMessage(error)}
      onConfirm={() => mutate(undefined, { onSuccess: onArchived })}
      onCancel={onCancel}
    />
  );
}
