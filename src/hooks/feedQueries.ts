import { useIsFocused } from '@react-navigation/native';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { hasErrorCode } from '../services/api/ApiError';
import { sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { AIRSPACE_SYNC_KEY } from '../services/queryKeys';
import type { ConfirmRemovalsRequest, FeedReport } from '../types/api';
import { QUEUE_KEY } from './planReviewQueries';
import { useServices } from './useServices';

/** The server announces a feed's changes as changes of the queue. */
const FEEDS_KEY = [...QUEUE_KEY, 'feeds'];

interface RemovalConfirmation extends ConfirmRemovalsRequest {
  feedId: string;
}

/** Fetches only while the calling screen is focused. */
export function useFeedsQuery(): UseQueryResult<FeedReport[]> {
  const { api } = useServices();
  const isFocused = useIsFocused();

  return useQuery({
    queryKey: FEEDS_KEY,
    queryFn: () => sendRequest((signal) => api.GET('/feeds', { signal })),
    select: ({ items }) => items,
    enabled: isFocused,
    refetchInterval: millisecondsInMinute,
  });
}

/** The zones, of all feeds, whose removal waits for a confirmation. */
export function useHeldZoneCount(): number {
  const { data: feeds = [] } = useFeedsQuery();
  return feeds.flatMap((feed) => feed.heldRemovals?.zones ?? []).length;
}

export function useConfirmRemovalsMutation(): UseMutationResult<
  FeedReport,
  Error,
  RemovalConfirmation
> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: ({ feedId, ...body }) =>
      sendRequest((signal) =>
        api.POST('/feeds/{id}/confirm-removals', {
          params: { path: { id: feedId } },
          body,
          signal,
        }),
      ),
    onSuccess: async () => {
      void refreshQueries(queryClient, AIRSPACE_SYNC_KEY);
      await refreshQueries(queryClient, FEEDS_KEY);
    },
    onError: async (error) => {
      if (hasErrorCode(error, 'versionConflict')) await refreshQueries(queryClient, FEEDS_KEY);
    },
  });
}
