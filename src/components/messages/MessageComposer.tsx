import { clsx } from 'clsx';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable, TextInput, View } from 'react-native';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { COLORS } from '../../constants/theme';
import { useSendMessageMutation } from '../../hooks/messageQueries';
import { useAdapters } from '../../platform/AdaptersContext';
import { getErrorMessage } from '../../services/api/errorMessage';
import { useDiscardGuard } from '../form/useDiscardGuard';
import { useCardClasses } from '../ui/Card';
import { FieldError } from '../ui/FieldError';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

const MAX_LENGTH = FIELD_LIMITS.MessageRequest.body.maxLength;
const COUNTER_MIN_LENGTH = MAX_LENGTH * 0.9;

interface MessageComposerProps {
  planId: string;
  onSent: () => void;
}

export function MessageComposer({ planId, onSent }: MessageComposerProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const { mutate, variables, error, isPending } = useSendMessageMutation(planId);
  const [text, setText] = useState('');
  const body = text.trim();
  // The server counts code points; `body.length` would count UTF-16 units.
  const length = [...body].length;
  const isTooLong = length > MAX_LENGTH;
  const isValid = length > 0 && !isTooLong;
  const failedRequest = error && variables?.body === body ? variables : undefined;
  const cardClasses = useCardClasses({ isInvalid: isTooLong });
  const { discardDialog } = useDiscardGuard(length > 0);

  function sendMessage(): void {
    // A retry repeats the id, because the server may have stored the failed request.
    mutate(failedRequest ?? { id: system.createUuid(), body }, {
      onSuccess: () => {
        // Keeps what was typed during the request.
        setText((current) => (current.startsWith(text) ? current.slice(text.length) : current));
        onSent();
      },
    });
  }

  return (
    <View className="gap-2">
      {error && length > 0 && (
        <FieldError message={t('messages.sendFailed', { reason: getErrorMessage(error) })} />
      )}
      {isTooLong && <FieldError message={t('messages.tooLong', { count: length - MAX_LENGTH })} />}
      <View className="flex-row items-end gap-2.5">
        <TextInput
          aria-label={t('messages.inputLabel')}
          multiline
          autoComplete="off"
          value={text}
          onChangeText={setText}
          placeholder={t('messages.placeholder')}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={2}
          placeholderTextColor={COLORS.textTertiary}
          selectionColor={COLORS.accent}
          className={clsx(
            'max-h-32 min-h-12 flex-1 rounded-input px-3.5 py-3 font-body text-[16px] text-text outline-none',
            cardClasses,
            !isTooLong && 'focus:border-accent',
          )}
        />
        <Pressable
          role="button"
          aria-label={failedRequest ? t('common.retry') : t('messages.send')}
          aria-busy={isPending}
          disabled={!isValid || isPending}
          onPress={sendMessage}
          className={clsx(
            'h-12 w-12 items-center justify-center rounded-button active:opacity-70',
            isValid ? 'bg-accent' : 'bg-surfaceRaised',
          )}
        >
          {isPending ? (
            <ActivityIndicator color={COLORS.background} />
          ) : (
            <Icon
              name={failedRequest ? 'refresh' : 'arrow-up'}
              color={isValid ? 'background' : 'textSecondary'}
              sizePx={22}
            />
          )}
        </Pressable>
      </View>
      {length >= COUNTER_MIN_LENGTH && (
        <Text variant="data" color={isTooLong ? 'prohibitedLight' : 'textSecondary'}>
          {t('messages.counter', { length, maxLength: MAX_LENGTH })}
        </Text>
      )}
      {discardDialog}
    </View>
  );
}
