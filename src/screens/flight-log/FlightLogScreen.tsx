import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LogDetails } from '../../components/flight-log/LogDetails';
import { QueryContent } from '../../components/query/QueryContent';
import { Button } from '../../components/ui/Button';
import { DashedBanner } from '../../components/ui/DashedBanner';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useFlightLogQuery } from '../../hooks/flightLogQueries';
import { useOutboxItems } from '../../store/outboxStore';
import type { RootScreenProps } from '../../types/navigation';

export function FlightLogScreen({ route, navigation }: RootScreenProps<'FlightLog'>): ReactElement {
  const { t } = useTranslation();
  const { logId } = route.params;
  const logQuery = useFlightLogQuery(logId);
  const hasUnsentCorrection = useOutboxItems('flightLog').some(({ id }) => id === logId);

  return (
    <StackScreen
      title={t('flightLog.detail.title')}
      onRefresh={logQuery.refetch}
      footer={
        logQuery.data?.availableActions.includes('edit') && (
          <Button
            variant="secondary"
            icon="create-outline"
            label={t('flightLog.detail.correct')}
            onPress={() => navigation.navigate('FlightLogForm', { logId })}
          />
        )
      }
    >
      {hasUnsentCorrection && (
        <DashedBanner {...t('flightLog.detail.unsentCorrection', { returnObjects: true })} />
      )}
      <QueryContent
        query={logQuery}
        offlineMessage={t('flightLog.offline')}
        skeleton={
          <>
            <Skeleton className="h-[188px] rounded-card" />
            <ListSkeleton rowCount={3} />
          </>
        }
      >
        {(log) => <LogDetails log={log} />}
      </QueryContent>
    </StackScreen>
  );
}
