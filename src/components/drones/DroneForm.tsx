import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSaveDroneMutation } from '../../hooks/droneQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { showSuccessToast } from '../../services/toasts';
import type { Drone } from '../../types/api';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Button } from '../ui/Button';
import { StackScreen } from '../ui/StackScreen';
import { ArchiveDroneDialog } from './ArchiveDroneDialog';
import { DroneFields } from './DroneFields';
import { buildDroneFormValues, buildDroneRequest, type DroneFormValues } from './droneFormValues';

/** Edits `drone`, or adds a drone without it. */
export function DroneForm({ drone }: { drone?: Drone }): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSaveDroneMutation(useRecordId(drone?.id));
  const form = useForm<DroneFormValues>({
    values: buildDroneFormValues(drone),
    resetOptions: { keepDirtyValues: true },
  });
  const { discardDialog, leaveForm } = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const [isArchiveDialogOpen, setIsArchiveDialogOpen] = useState(false);

  function closeForm(toastTitle: string): void {
    setIsArchiveDialogOpen(false);
    showSuccessToast(toastTitle);
    leaveForm();
  }

  function saveDrone(values: DroneFormValues): void {
    saveMutation.mutate(buildDroneRequest(values), {
      onSuccess: () => closeForm(t('drones.saved')),
      onError: (error) => showFieldErrors(form, error),
    });
  }

  return (
    <StackScreen
      title={t(drone ? 'drones.edit' : 'drones.add')}
      leaveAction="close"
      footer={
        <SubmitBar
          label={t('common.save')}
          mutation={saveMutation}
          onSubmit={form.handleSubmit(saveDrone)}
        />
      }
    >
      <DroneFields control={form.control} />
      {drone?.availableActions.includes('archive') && (
        <Button
          variant="destructive"
          icon="archive-outline"
          label={t('drones.archive.action')}
          onPress={() => setIsArchiveDialogOpen(true)}
        />
      )}
      {drone && isArchiveDialogOpen && (
        <ArchiveDroneDialog
          drone={drone}
          onArchived={() => closeForm(t('drones.archive.done'))}
          onCancel={() => setIsArchiveDialogOpen(false)}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
