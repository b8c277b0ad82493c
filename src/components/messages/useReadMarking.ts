import { useIsFocused } from '@react-navigation/native';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useMarkThreadReadMutation } from '../../hooks/messageQueries';
import { useIsInForeground } from '../../hooks/useDeviceStatus';
import type { Message } from '../../types/api';

/** Marks the thread read for each incoming message on screen. The next refetch retries a failure. */
export function useReadMarking(
  planId: string,
  { data, dataUpdatedAt, isFetching, isSuccess }: UseInfiniteQueryResult<Message[]>,
): void {
  const { mutate: markRead } = useMarkThreadReadMutation(planId);
  const isFocused = useIsFocused();
  const isInForeground = useIsInForeground();
  const markedIdRef = useRef<string>(undefined);
  const newestIncomingId = data?.find((message) => !message.isOwn)?.id;
  // A cached thread can lack messages that the request would mark.
  const isThreadShown = isFocused && isInForeground && isSuccess && !isFetching;

  useEffect(() => {
    if (!isThreadShown || newestIncomingId === markedIdRef.current) return;
    markedIdRef.current = newestIncomingId;
    markRead(undefined, {
      onError: () => {
        markedIdRef.current = undefined;
      },
    });
  }, [dataUpdatedAt, isThreadShown, markRead, newestIncomingId]);
}
