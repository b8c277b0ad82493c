import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemovePilotMutation } from '../../hooks/pilotQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { Pilot } from '../../types/api';
import { Button } from '../ui/Button';
import { ConfirmDialog } from '../ui/ConfirmDialog';
import { getPilotName } from './pilotName';

export function RemovePilotButton({ pilot }: { pilot: Pilot }): ReactElement {
  const { t } = useTranslation();
  const { mutate, reset, isPending, error } = useRemovePilotMutation(pilot.id);
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const messageKey =
    pilot.status === 'invited' ? 'pilots.remove.invitedMessage' : 'pilots.remove.activeMessage';

  function openDialog(): void {
    reset();
    setIsDialogOpen(true);
  }

  function removePilot(): void {
    mutate(undefined, {
      onSuccess: () => {
        setIsDialogOpen(false);
        showSuccessToast(t('pilots.remove.done'));
      },
    });
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="person-remove-outline"
        label={t('pilots.remove.action')}
        onPress={openDialog}
      />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('pilots.remove.title')}
          message={t(messageKey, { name: getPilotName(pilot) })}
          confirmLabel={t('pilots.remove.confirm')}
          isLoading={isPending}
          errorMessage={error && getErrorMessage(error)}
          onConfirm={removePilot}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
