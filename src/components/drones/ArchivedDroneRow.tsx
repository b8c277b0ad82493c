import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { COLORS } from '../../constants/theme';
import { useRestoreDroneMutation } from '../../hooks/droneQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showErrorToast, showSuccessToast } from '../../services/toasts';
import type { Drone } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { TextButton } from '../ui/TextButton';

export function ArchivedDroneRow({ drone }: { drone: Drone }): ReactElement {
  const { t } = useTranslation();
  const restoreMutation = useRestoreDroneMutation(drone.id);

  function restoreDrone(): void {
    restoreMutation.mutate(undefined, {
      onSuccess: () => showSuccessToast(t('drones.restore.done')),
      onError: (error) => showErrorToast(t('drones.restore.failed'), getErrorMessage(error)),
    });
  }

  const restoreControl = restoreMutation.isPending ? (
    <ActivityIndicator aria-label={t('common.loading')} color={COLORS.accent} />
  ) : (
    <TextButton
      label={t('drones.restore.action')}
      accessibilityLabel={t('drones.restore.actionFor', { name: drone.name })}
      onPress={restoreDrone}
    />
  );

  return (
    <ListRow
      icon="archive"
      iconTone="textSecondary"
      title={drone.name}
      subtitle={`${drone.manufacturer} ${drone.model}`}
      trailing={drone.availableActions.includes('restore') && restoreControl}
    />
  );
}
