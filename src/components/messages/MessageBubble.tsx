import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { Message } from '../../types/api';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { TINT_CLASSES } from '../ui/tones';

interface MessageBubbleProps {
  message: Message;
  /** False for a message that follows one from the same sender. */
  hasSenderLabel: boolean;
}

export function MessageBubble({ message, hasSenderLabel }: MessageBubbleProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { body, isFromAuthority, isOwn, readAt, senderName, sentAt } = message;

  function getSenderLabel(): string {
    if (isOwn) return t('messages.senders.own');
    if (isFromAuthority) return t('messages.senders.authority');
    return senderName || t('messages.senders.operator');
  }

  return (
    <View
      className={clsx(
        'gap-1',
        isOwn ? 'items-end' : 'items-start',
        hasSenderLabel ? 'pt-3' : 'pt-1',
      )}
    >
      {hasSenderLabel && (
        <View className="max-w-[86%] flex-row items-center gap-1 px-1">
          {isFromAuthority && <Icon name="shield-checkmark" color="accent" sizePx={12} />}
          <Text
            variant="label"
            color={isFromAuthority ? 'accent' : 'textTertiary'}
            className="shrink"
          >
            {getSenderLabel()}
          </Text>
        </View>
      )}
      <View
        accessible
        className={clsx(
          'max-w-[86%] gap-1 rounded-card border px-3.5 pb-2 pt-2.5',
          isOwn
            ? [TINT_CLASSES.accent, 'rounded-tr-badge']
            : 'rounded-tl-badge border-border bg-surface',
        )}
      >
        <Text selectable>{body}</Text>
        <View className="flex-row items-center justify-end gap-1">
          <Text variant="axis" color="textSecondary">
            {formatTime(Date.parse(sentAt))}
          </Text>
          {isOwn && (
            <View role="img" aria-label={readAt ? t('messages.read') : t('messages.sent')}>
              <Icon
                name={readAt ? 'checkmark-done' : 'checkmark'}
                color={readAt ? 'accent' : 'textSecondary'}
                sizePx={14}
              />
            </View>
          )}
        </View>
      </View>
    </View>
  );
}
