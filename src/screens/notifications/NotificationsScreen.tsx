import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NotificationList } from '../../components/notifications/NotificationList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { StackScreen } from '../../components/ui/StackScreen';
import { useIsSignedIn } from '../../store/sessionStore';
import type { RootScreenProps } from '../../types/navigation';

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const isSignedIn = useIsSignedIn();

  return (
    <StackScreen title={t('notifications.title')} isScrollable={!isSignedIn}>
      {isSignedIn ? (
        <NotificationList />
      ) : (
        <EmptyState
          icon="notifications-outline"
          {...t('notifications.guest', { returnObjects: true })}
        >
          <Button label={t('common.signIn')} onPress={() => navigation.navigate('SignIn')} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
