import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PushNotification } from '../../platform/push';
import type { NotificationKind } from '../../types/api';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';

const KIND_ICONS: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  planStatus: { icon: 'paper-plane', tone: 'plan' },
  clearance: { icon: 'radio', tone: 'approvalRequired' },
  zoneCritical: { icon: 'warning', tone: 'prohibited' },
  message: { icon: 'chatbubbles', tone: 'accent' },
};

interface NotificationSummaryProps {
  notification: PushNotification;
  isRead?: boolean;
  trailing: ReactNode;
}

export function NotificationSummary({
  notification,
  isRead = false,
  trailing,
}: NotificationSummaryProps): ReactElement {
  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <IconTile {...KIND_ICONS[notification.kind]} />
      <View className="flex-1 gap-0.5">
        <Text variant="bodyStrong" color={isRead ? 'textSecondary' : 'text'}>
          {notification.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={3}>
          {notification.body}
        </Text>
      </View>
      {trailing}
    </View>
  );
}
