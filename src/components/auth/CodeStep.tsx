import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type TextInput, View } from 'react-native';

import { useSendCodeMutation, useVerifyCodeMutation } from '../../hooks/sessionQueries';
import { hasErrorCode } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showSuccessToast } from '../../services/toasts';
import type { Account } from '../../types/api';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { CodeInput } from './CodeInput';
import { ResendButton } from './ResendButton';
import { CODE_LENGTH } from './signInCode';
import { SignInHeading } from './SignInHeading';

interface CodeStepProps {
  email: string;
  onChangeEmail: () => void;
  onSignedIn: (account: Account) => void;
}

export function CodeStep({ email, onChangeEmail, onSignedIn }: CodeStepProps): ReactElement {
  const { t } = useTranslation();
  const verifyMutation = useVerifyCodeMutation(email);
  const resendMutation = useSendCodeMutation();
  const inputRef = useRef<TextInput>(null);
  const [digits, setDigits] = useState('');
  const [resendCount, setResendCount] = useState(0);
  const error = resendMutation.error ?? verifyMutation.error;

  function verifyCode(code: string): void {
    if (resendMutation.isError) resendMutation.reset();
    verifyMutation.mutate(code, { onSuccess: onSignedIn });
  }

  function changeDigits(newDigits: string): void {
    // A code has few attempts, and a keystroke that changes nothing must not use one.
    if (newDigits === digits || verifyMutation.isPending) return;
    setDigits(newDigits);
    if (newDigits.length === CODE_LENGTH) verifyCode(newDigits);
    else verifyMutation.reset();
  }

  function resendCode(): void {
    resendMutation.mutate(email, {
      onSuccess: () => {
        setDigits('');
        setResendCount(resendCount + 1);
        inputRef.current?.focus();
        showSuccessToast(t('auth.code.resent'));
      },
    });
    if (verifyMutation.isError) verifyMutation.reset();
  }

  return (
    <>
      <SignInHeading title={t('auth.code.title')} message={t('auth.code.message')}>
        <Text variant="bodyStrong">{email}</Text>
      </SignInHeading>
      <View className="mb-2 gap-3 narrow:mb-0">
        <CodeInput
          ref={inputRef}
          digits={digits}
          isInvalid={hasErrorCode(error, 'invalidCode')}
          onChange={changeDigits}
        />
        {error && <FieldError message={getErrorMessage(error)} />}
      </View>
      <View>
        <Button
          label={t('common.signIn')}
          isDisabled={digits.length < CODE_LENGTH}
          isLoading={verifyMutation.isPending || verifyMutation.isSuccess}
          onPress={() => verifyCode(digits)}
          className="mb-2"
        />
        <ResendButton key={resendCount} isLoading={resendMutation.isPending} onPress={resendCode} />
        <TextButton label={t('auth.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}
