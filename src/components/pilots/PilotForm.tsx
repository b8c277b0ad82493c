import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useSavePilotMutation } from '../../hooks/pilotQueries';
import { showSuccessToast } from '../../services/toasts';
import type { Pilot } from '../../types/api';
import { FormDateField } from '../form/FormDateField';
import { FormTextField } from '../form/FormTextField';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { StackScreen } from '../ui/StackScreen';

const LIMITS = FIELD_LIMITS.PilotRequest;

interface PilotFormValues {
  name: string;
  phone: string;
  certNo: string;
  certExpires: string | null;
}

interface PilotFormProps {
  pilot: Pilot;
  /** The device's autofill offers its owner's details, which suit only their own record. */
  isCurrentUser: boolean;
}

export function PilotForm({ pilot, isCurrentUser }: PilotFormProps): ReactElement {
  const { t } = useTranslation();
  const saveMutation = useSavePilotMutation(pilot.id);
  const form = useForm<PilotFormValues>({
    values: {
      name: pilot.name ?? '',
      phone: pilot.phone ?? '',
      certNo: pilot.certNo ?? '',
      certExpires: pilot.certExpires,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const { discardDialog, leaveForm } = useDiscardGuard(
    Object.keys(form.formState.dirtyFields).length > 0,
  );
  const [certNo, certExpires] = useWatch({
    control: form.control,
    name: ['certNo', 'certExpires'],
  });
  // A certificate counts only with both its number and its expiry date.
  const isCertificateBlank = certNo.trim() === '' && certExpires === null;

  function savePilot(values: PilotFormValues): void {
    saveMutation.mutate(values, {
      onSuccess: () => {
        showSuccessToast(t('pilots.form.saved'));
        leaveForm();
      },
      onError: (error) => showFieldErrors(form, error),
    });
  }

  return (
    <StackScreen
      title={t('pilots.form.title')}
      leaveAction="close"
      footer={
        <SubmitBar
          label={t('common.save')}
          mutation={saveMutation}
          onSubmit={form.handleSubmit(savePilot)}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={t('pilots.fields.name')}
        isOptional
        autoCapitalize="words"
        autoComplete={isCurrentUser ? 'name' : 'off'}
        autoCorrect={false}
        maxLength={LIMITS.name.maxLength}
      />
      <FormTextField
        control={form.control}
        name="phone"
        label={t('pilots.fields.phone')}
        hint={t('pilots.fields.phoneHint')}
        isOptional
        isData
        autoComplete={isCurrentUser ? 'tel' : 'off'}
        inputMode="tel"
        maxLength={LIMITS.phone.maxLength}
      />
      <FormTextField
        control={form.control}
        name="certNo"
        label={t('pilots.fields.certNo')}
        hint={t('pilots.fields.certNoHint')}
        isOptional={isCertificateBlank}
        isData
        autoCapitalize="none"
        autoComplete="off"
        enterKeyHint="done"
        maxLength={LIMITS.certNo.maxLength}
      />
      <FormDateField
        control={form.control}
        name="certExpires"
        label={t('pilots.fields.certExpires')}
        hint={t('pilots.fields.certExpiresHint')}
        isOptional={isCertificateBlank}
      />
      {discardDialog}
    </StackScreen>
  );
}
