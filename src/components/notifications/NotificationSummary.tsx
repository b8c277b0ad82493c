import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { PushNotification } from '../../platform/push';
import type { NotificationKind } from '../../types/api';
import type { IconName } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';

const ICONS: Record<NotificationKind | 'profile', { icon: IconName; tone: Tone }> = {
  planStatus: { icon: 'paper-plane', tone: 'plan' },
  clearance: { icon: 'radio', tone: 'approvalRequired' },
  zoneCritical: { icon: 'warning', tone: 'prohibited' },
  message: { icon: 'chatbubbles', tone: 'accent' },
  reminder: { icon: 'alarm', tone: 'approvalRequired' },
  profile: { icon: 'person', tone: 'notice' },
};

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
  const { kind, targetType } = notification;

  return (
    <View className="flex-row gap-3 px-3.5 py-3">
      <IconTile {...ICONS[targetType === 'profile' && kind !== 'reminder' ? 'profile' : kind]} />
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
