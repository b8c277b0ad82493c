import { StackActions } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { MAX_HEIGHT_M } from '../../constants/limits';
import { resolveTimeWindow } from '../../domain/flight/timeWindow';
import { usePublishZoneMutation } from '../../hooks/temporaryZoneQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useServerMinuteMs } from '../../hooks/useServerClock';
import { showSuccessToast } from '../../services/toasts';
import type { Area, TemporaryZoneRequest } from '../../types/api';
import type { Position } from '../../types/geometry';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { StackScreen } from '../ui/StackScreen';
import { PublishZoneDialog } from './PublishZoneDialog';
import { ZoneAreaCard } from './ZoneAreaCard';
import { ZoneAreaEditor } from './ZoneAreaEditor';
import { ZoneFields } from './ZoneFields';
import { buildNewZoneValues, buildZoneRequest, type ZoneFormValues } from './zoneFormValues';

export function TemporaryZoneForm({ initialCenter }: { initialCenter: Position }): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  // A device clock that runs fast would delay a zone that starts now.
  const nowMs = useServerMinuteMs();
  const form = useForm({ defaultValues: buildNewZoneValues(initialCenter) });
  const values = useWatch({ control: form.control, compute: (current: ZoneFormValues) => current });
  const publishMutation = usePublishZoneMutation();
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);
  const [isEditingArea, setIsEditingArea] = useState(false);
  const [requestToConfirm, setRequestToConfirm] = useState<TemporaryZoneRequest | null>(null);
  const limits = { maxHeightM: MAX_HEIGHT_M, ...resolveTimeWindow(values, nowMs) };

  function applyArea(area: Area): void {
    form.setValue('area', area, { shouldDirty: true });
    setIsEditingArea(false);
  }

  function openConfirmation(): void {
    Keyboard.dismiss();
    publishMutation.reset();
    setRequestToConfirm(buildZoneRequest(values, nowMs));
  }

  function closeConfirmation(): void {
    // The dialog shows the outcome of a running request.
    if (!publishMutation.isPending) setRequestToConfirm(null);
  }

  function handlePublished(): void {
    setRequestToConfirm(null);
    showSuccessToast(t('temporaryZones.publish.done'));
    leaveForm(StackActions.popTo('Tabs', { screen: 'Live' }));
  }

  if (isEditingArea) {
    return (
      <>
        <ZoneAreaEditor
          initialArea={values.area}
          limits={limits}
          onConfirm={applyArea}
          onClose={() => setIsEditingArea(false)}
        />
        {discardDialog}
      </>
    );
  }
  return (
    <StackScreen
      title={t('temporaryZones.new')}
      leaveAction="close"
      footer={
        <>
          {!isConnected && (
            <Banner
              severity="info"
              icon="cloud-offline"
              {...t('temporaryZones.offline', { returnObjects: true })}
            />
          )}
          <Button
            label={t('temporaryZones.review')}
            isDisabled={!isConnected}
            onPress={() => void form.handleSubmit(openConfirmation)()}
          />
        </>
      }
    >
      <ZoneAreaCard
        area={values.area}
        restriction={values.restriction}
        limits={limits}
        onEditOnMap={() => setIsEditingArea(true)}
        onChange={applyArea}
      />
      <ZoneFields form={form} values={values} nowMs={nowMs} />
      {requestToConfirm && (
        <PublishZoneDialog
          request={requestToConfirm}
          mutation={publishMutation}
          onConfirm={() => publishMutation.mutate(requestToConfirm, { onSuccess: handlePublished })}
          onClose={closeConfirmation}
        />
      )}
      {discardDialog}
    </StackScreen>
  );
}
