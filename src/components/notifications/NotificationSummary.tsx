import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PushNotification } from '../../platform/push';
import { Text } from '../ui/Text';
import { NotificationIcon } from './NotificationIcon';

interface NotificationSummaryProps {
  notification: PushNotification;
  isRead?: boolean;
  maxBodyLineCount?: number;
  titleAccessory: ReactNode;
}

export function NotificationSummary({
  notification,
  isRead = false,
  maxBodyLineCount,
  titleAccessory,
}: NotificationSummaryProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <NotificationIcon category={notification.category} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text variant="bodyStrong" color={isRead ? 'textSecondary' : 'text'} className="flex-1">
            {notification.title}
          </Text>
          {titleAccessory}
        </View>
        <Text variant="caption" color="textSecondary" numberOfLines={maxBodyLineCount}>
          {notification.body}
        </Text>
      </View>
    </View>
  );
}
