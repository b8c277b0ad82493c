import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../components/form/FormTextField';
import { showFieldErrors } from '../../components/form/showFieldErrors';
import { SubmitBar } from '../../components/form/SubmitBar';
import { useDiscardGuard } from '../../components/form/useDiscardGuard';
import { StackScreen } from '../../components/ui/StackScreen';
import { Text } from '../../components/ui/Text';
import { TintedCard } from '../../components/ui/TintedCard';
import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { useInvitePilotMutation } from '../../hooks/pilotQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { showSuccessToast } from '../../services/toasts';

const LIMITS = FIELD_LIMITS.InvitationRequest;

interface InviteFormValues {
  inviteEmail: string;
  name: string;
}

export function PilotInviteScreen(): ReactElement {
  const { t } = useTranslation();
  const pilotId = useRecordId();
  const inviteMutation = useInvitePilotMutation();
  const form = useForm<InviteFormValues>({ defaultValues: { inviteEmail: '', name: '' } });
  const { discardDialog, leaveForm } = useDiscardGuard(form.formState.isDirty);

  function invitePilot(values: InviteFormValues): void {
    inviteMutation.mutate(
      { id: pilotId, ...values },
      {
        onSuccess: () => {
          showSuccessToast(t('pilots.invite.sent'));
          leaveForm();
        },
        onError: (error) => showFieldErrors(form, error),
      },
    );
  }

  return (
    <StackScreen
      title={t('pilots.invite.title')}
      leaveAction="close"
      footer={
        <SubmitBar
          icon="paper-plane"
          label={t('pilots.invite.send')}
          mutation={inviteMutation}
          onSubmit={form.handleSubmit(invitePilot)}
        />
      }
    >
      <TintedCard tone="accent" className="gap-1 p-3.5">
        <Text variant="cardTitle">{t('pilots.invite.heading')}</Text>
        <Text variant="caption">{t('pilots.invite.message')}</Text>
      </TintedCard>
      <FormTextField
        control={form.control}
        name="inviteEmail"
        label={t('pilots.fields.email')}
        placeholder={t('pilots.invite.emailPlaceholder')}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        inputMode="email"
        maxLength={LIMITS.inviteEmail.maxLength}
      />
      <FormTextField
        control={form.control}
        name="name"
        label={t('pilots.fields.name')}
        isOptional
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
        maxLength={LIMITS.name.maxLength}
      />
      {discardDialog}
    </StackScreen>
  );
}
