import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmRemovalsDialog } from '../../components/feeds/ConfirmRemovalsDialog';
import { FeedCard } from '../../components/feeds/FeedCard';
import { HeldRemovalsCard } from '../../components/feeds/HeldRemovalsCard';
import { QueryContent } from '../../components/query/QueryContent';
import { Banner } from '../../components/ui/Banner';
import { EmptyState } from '../../components/ui/EmptyState';
import { Skeleton } from '../../components/ui/Skeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useConfirmRemovalsMutation, useFeedsQuery } from '../../hooks/feedQueries';
import { hasErrorCode } from '../../services/api/ApiError';
import { showSuccessToast } from '../../services/toasts';
import type { FeedReport, HeldRemovals } from '../../types/api';

interface FeedHold {
  feedId: string;
  hold: HeldRemovals;
}

function listHolds(feeds: FeedReport[]): FeedHold[] {
  return feeds.flatMap(({ id, heldRemovals }) =>
    heldRemovals ? { feedId: id, hold: heldRemovals } : [],
  );
}

export function FeedListScreen(): ReactElement {
  const { t } = useTranslation();
  const feedsQuery = useFeedsQuery();
  const confirmMutation = useConfirmRemovalsMutation();
  // The hold on screen when the dialog opened; a refetch behind the dialog must not replace it.
  const [selectedHold, setSelectedHold] = useState<FeedHold | null>(null);

  function openDialog(feedHold: FeedHold): void {
    confirmMutation.reset();
    setSelectedHold(feedHold);
  }

  function confirmRemovals({ feedId, hold }: FeedHold): void {
    confirmMutation.mutate(
      { feedId, holdId: hold.id },
      {
        onSuccess: () => {
          setSelectedHold(null);
          showSuccessToast(t('feeds.confirm.done', { count: hold.zones.length }));
        },
        onError: (error) => {
          if (hasErrorCode(error, 'versionConflict')) setSelectedHold(null);
        },
      },
    );
  }

  const footer = hasErrorCode(confirmMutation.error, 'versionConflict') && (
    <Banner severity="warning" icon="sync" {...t('feeds.conflict', { returnObjects: true })} />
  );

  return (
    <StackScreen title={t('feeds.title')} footer={footer} onRefresh={feedsQuery.refetch}>
      <QueryContent
        query={feedsQuery}
        offlineMessage={t('feeds.offline')}
        skeleton={
          <>
            <Skeleton className="h-44 rounded-card" />
            <Skeleton className="h-44 rounded-card" />
          </>
        }
      >
        {(feeds) => (
          <>
            {listHolds(feeds).map((feedHold) => (
              <HeldRemovalsCard
                key={feedHold.hold.id}
                {...feedHold}
                onRemove={() => openDialog(feedHold)}
              />
            ))}
            {feeds.map((feed) => (
              <FeedCard key={feed.id} feed={feed} />
            ))}
            {feeds.length === 0 && (
              <EmptyState
                icon="cloud-download-outline"
                {...t('feeds.empty', { returnObjects: true })}
              />
            )}
          </>
        )}
      </QueryContent>
      {selectedHold && (
        <ConfirmRemovalsDialog
          zones={selectedHold.hold.zones}
          mutation={confirmMutation}
          onConfirm={() => confirmRemovals(selectedHold)}
          onCancel={() => setSelectedHold(null)}
        />
      )}
    </StackScreen>
  );
}
