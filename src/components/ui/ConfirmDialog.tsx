import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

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
  // The keyboard leaves too little height for Cancel, which the close button duplicates.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);

  const footer = (
    <>
      {errorMessage ? <FieldError message={errorMessage} /> : null}
      <View className="gap-1">
        <Button
          variant={isDestructive ? 'destructive' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        {!isKeyboardVisible && (
          <TextButton label={cancelLabel ?? t('common.cancel')} onPress={onCancel} />
        )}
      </View>
    </>
  );

  return (
    <Dialog title={title} footer={footer} onClose={onCancel}>
      <Text color="textSecondary">{message}</Text>
      {children}
    </Dialog>
  );
}
