import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { Notification } from '../../types/api';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';
import { NotificationSummary } from './NotificationSummary';

interface NotificationRowProps {
  notification: Notification;
  onPress: () => void;
}

export function NotificationRow({ notification, onPress }: NotificationRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();

  return (
    <Pressable role="button" onPress={onPress} className="active:bg-surfaceRaised">
      <NotificationSummary
        notification={notification}
        isRead={notification.read}
        titleAccessory={
          <View className="flex-row items-center gap-1.5 pt-0.5">
            <Text
              maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              variant="data"
              color={notification.read ? 'textTertiary' : 'accent'}
            >
              {formatTime(Date.parse(notification.sentAt))}
            </Text>
            {!notification.read && (
              <View
                role="img"
                aria-label={t('notifications.unread')}
                className="h-2 w-2 rounded-full bg-accent"
              />
            )}
          </View>
        }
      />
    </Pressable>
  );
}
