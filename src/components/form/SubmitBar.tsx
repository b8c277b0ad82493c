import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isRetryableError } from '../../services/api/ApiError';
import { getErrorMessage } from '../../services/api/errorMessage';
import { Button } from '../ui/Button';
import { FieldError } from '../ui/FieldError';
import type { IconName } from '../ui/Icon';

interface SubmitBarProps extends PropsWithChildren {
  label: string;
  icon?: IconName;
  mutation: { error: Error | null; isPending: boolean };
  onSubmit: () => unknown;
}

/** A footer's primary action with its progress, error and Retry. `children` stand before it. */
export function SubmitBar({
  label,
  icon,
  mutation,
  onSubmit,
  children,
}: SubmitBarProps): ReactElement {
  const { t } = useTranslation();
  const canRetry = isRetryableError(mutation.error);

  return (
    <>
      {mutation.error && <FieldError message={getErrorMessage(mutation.error)} />}
      <View className="flex-row gap-2.5">
        {children}
        <Button
          label={canRetry ? t('common.retry') : label}
          icon={canRetry ? 'refresh' : icon}
          isLoading={mutation.isPending}
          onPress={() => void onSubmit()}
          className="shrink grow"
        />
      </View>
    </>
  );
}
