import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useNotificationsQuery } from '../../hooks/notificationQueries';
import { useOpenNotification } from '../../hooks/useOpenNotification';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { PagedList } from '../query/PagedList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { DayHeading } from './DayHeading';
import { NotificationRow } from './NotificationRow';
import { PushDisabledBanner } from './PushDisabledBanner';
import { UnreadSummary } from './UnreadSummary';

export function NotificationList(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const notificationsQuery = useNotificationsQuery();
  const openNotification = useOpenNotification();

  return (
    <PagedList
      query={notificationsQuery}
      header={
        <>
          <PushDisabledBanner />
          <UnreadSummary />
        </>
      }
      emptyState={
        <EmptyState
          icon="notifications-outline"
          {...t('notifications.empty', { returnObjects: true })}
        >
          <Button
            variant="secondary"
            icon="map"
            label={t('notifications.openMap')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Map' })}
          />
        </EmptyState>
      }
      getGroupKey={({ sentAt }) => new Date(sentAt).toDateString()}
      renderGroupHeader={({ sentAt }) => <DayHeading isoTime={sentAt} />}
      renderRow={(notification) => (
        <NotificationRow
          notification={notification}
          onPress={() => openNotification(notification)}
        />
      )}
    />
  );
}
