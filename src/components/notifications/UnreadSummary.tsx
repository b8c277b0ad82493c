import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { COLORS } from '../../constants/theme';
import {
  useMarkAllNotificationsReadMutation,
  useUnreadNotificationCount,
} from '../../hooks/notificationQueries';
import { getErrorMessage } from '../../services/api/errorMessage';
import { showErrorToast } from '../../services/toasts';
import { Badge } from '../ui/Badge';
import { TextButton } from '../ui/TextButton';

export function UnreadSummary(): ReactElement | null {
  const { t } = useTranslation();
  const unreadCount = useUnreadNotificationCount();
  const markAllMutation = useMarkAllNotificationsReadMutation();

  function markAllRead(): void {
    markAllMutation.mutate(undefined, {
      onError: (error) => showErrorToast(getErrorMessage(error)),
    });
  }

  if (unreadCount === 0) return null;
  return (
    <View className="-my-1 min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="min-h-11 justify-center">
        <Badge tone="accent" label={t('notifications.unreadCount', { count: unreadCount })} />
      </View>
      {markAllMutation.isPending ? (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={COLORS.accent}
          className="h-11"
        />
      ) : (
        <TextButton label={t('notifications.markAllRead')} onPress={markAllRead} />
      )}
    </View>
  );
}
