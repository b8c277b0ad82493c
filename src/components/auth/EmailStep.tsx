import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useSendCodeMutation } from '../../hooks/sessionQueries';
import { useSessionStore } from '../../store/sessionStore';
import { FormTextField } from '../form/FormTextField';
import { showFieldErrors } from '../form/showFieldErrors';
import { SubmitBar } from '../form/SubmitBar';
import { Text } from '../ui/Text';
import { SignInHeading } from './SignInHeading';

interface EmailStepProps {
  defaultEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ defaultEmail, onCodeSent }: EmailStepProps): ReactElement {
  const { t } = useTranslation();
  const textKey = useSessionStore((state) => (state.isExpired ? 'expired' : 'guest'));
  const form = useForm({ defaultValues: { email: defaultEmail } });
  const sendMutation = useSendCodeMutation();

  const sendCode = form.handleSubmit((values) => {
    if (sendMutation.isPending) return;
    const email = values.email.trim();
    sendMutation.mutate(email, {
      onSuccess: () => onCodeSent(email),
      onError: (error) => showFieldErrors(form, error),
    });
  });

  return (
    <>
      <SignInHeading title={t(`auth.${textKey}.title`)} message={t(`auth.${textKey}.message`)} />
      <FormTextField
        control={form.control}
        name="email"
        label={t('auth.email.label')}
        placeholder={t('auth.email.placeholder')}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
        submitBehavior="submit"
        onSubmitEditing={() => void sendCode()}
      />
      <SubmitBar label={t('auth.email.send')} mutation={sendMutation} onSubmit={sendCode} />
      <Text variant="caption" color="textSecondary" className="text-center">
        {t(`auth.${textKey}.note`)}
      </Text>
    </>
  );
}
