import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useUnreadNotificationCount } from '../../hooks/notificationQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { IconButton } from '../ui/IconButton';

export function NotificationBell(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const unreadCount = useUnreadNotificationCount();

  return (
    <View>
      <IconButton
        icon="notifications-outline"
        accessibilityLabel={
          unreadCount > 0
            ? t('notifications.bellUnread', { count: unreadCount })
            : t('notifications.title')
        }
        onPress={() => navigation.navigate('Notifications')}
      />
      {unreadCount > 0 && (
        <View className="pointer-events-none absolute right-2 top-2 h-[13px] w-[13px] rounded-full border-2 border-surface bg-accent" />
      )}
    </View>
  );
}
