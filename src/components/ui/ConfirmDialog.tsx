import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { Dialog } from './Dialog';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { TextButton } from './TextButton';

interface ConfirmDialogProps extends PropsWithChildren {
  title: string;
  /** Names the consequences. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  errorMessage?: string | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** `children` are fields that the action needs, such as a reason. */
export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isLoading,
  errorMessage,
  onConfirm,
  onCancel,
  children,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Dialog title={title} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      {children}
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <View className="gap-1">
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <TextButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
      </View>
    </Dialog>
  );
}
