import { StackActions } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useSaveFlightLogsMutation } from '../../hooks/useRecordedFlights';
import { showSuccessToast } from '../../services/toasts';
import { FormTextField } from '../form/FormTextField';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { Banner } from '../ui/Banner';
import { FieldError } from '../ui/FieldError';
import { StackScreen } from '../ui/StackScreen';
import { Text } from '../ui/Text';
import { FleetFields } from './FleetFields';
import { LegList } from './LegList';
import { buildLogRecords, type LogFormValues } from './logFormValues';

interface LogFormProps {
  initialValues: LogFormValues;
  isCorrection?: boolean;
  /** The reason for which the server refused the unsent log. */
  rejectionMessage?: string | null;
}

export function LogForm({
  initialValues,
  isCorrection = false,
  rejectionMessage,
}: LogFormProps): ReactElement {
  const { t } = useTranslation();
  const isConnected = useIsConnected();
  const form = useForm({ defaultValues: initialValues });
  const legCount = useWatch({ control: form.control, name: 'legs' }).length;
  const saveMutation = useSaveFlightLogsMutation();
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);

  function closeForm(): void {
    showSuccessToast(t('flightLog.form.saved', { count: legCount }));
    leaveForm(isCorrection ? undefined : StackActions.popTo('Tabs', { screen: 'Logbook' }));
  }

  function saveLogs(values: LogFormValues): void {
    saveMutation.mutate(
      { records: buildLogRecords(values), recordedPlanId: isCorrection ? null : values.planId },
      { onSuccess: closeForm },
    );
  }

  return (
    <StackScreen
      title={t(isCorrection ? 'flightLog.form.editTitle' : 'flightLog.form.newTitle')}
      leaveAction="close"
      footer={
        <>
          {Object.keys(form.formState.errors).length > 0 && (
            <FieldError message={t('errors.codes.validationFailed')} />
          )}
          <SubmitBar
            label={t('flightLog.form.save', { count: legCount })}
            icon="checkmark"
            mutation={saveMutation}
            onSubmit={form.handleSubmit(saveLogs)}
          />
        </>
      }
    >
      {!isConnected && (
        <Banner
          severity="info"
          icon="cloud-offline"
          {...t('flightLog.form.offline', { returnObjects: true })}
        />
      )}
      {rejectionMessage && (
        <Banner
          severity="error"
          icon="alert-circle"
          title={t('flightLog.form.rejected')}
          message={rejectionMessage}
        />
      )}
      {initialValues.planId === null ? (
        <FormTextField
          control={form.control}
          name="purpose"
          label={t('planForm.labels.purpose')}
          placeholder={t('planForm.purposePlaceholder')}
          maxLength={FIELD_LIMITS.FlightLogRequest.purpose.maxLength}
          autoComplete="off"
          enterKeyHint="done"
          isOptional
        />
      ) : (
        <View className="gap-1">
          <Text variant="cardTitle">{initialValues.purpose}</Text>
          {!isCorrection && (
            <Text variant="caption" color="textSecondary">
              {t('flightLog.form.prefilled')}
            </Text>
          )}
        </View>
      )}
      <FleetFields form={form} />
      <LegList form={form} canAddLeg={!isCorrection} />
      {discardDialog}
    </StackScreen>
  );
}
