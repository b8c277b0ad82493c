import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { NOTIFICATIONS_KEY } from '../services/queryKeys';
import { useIsSignedIn } from '../store/sessionStore';
import type { Notification, NotificationPage } from '../types/api';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { useServices } from './useServices';

function useNotificationPages<Data>(
  select: (pages: InfiniteData<NotificationPage>) => Data,
): UseInfiniteQueryResult<Data> {
  const { api } = useServices();

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: NOTIFICATIONS_KEY,
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) => api.GET('/notifications', { params: { query: { cursor } }, signal })),
    select,
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
}

export function useNotificationsQuery(): UseInfiniteQueryResult<Notification[]> {
  return useNotificationPages(flattenPages<Notification>);
}

export function useUnreadNotificationCount(): number {
  return useNotificationPages(({ pages }) => pages[0]?.unreadCount).data ?? 0;
}

export function useMarkNotificationReadMutation(): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (id) =>
      sendRequest((signal) =>
        api.POST('/notifications/{id}/read', { params: { path: { id } }, signal }),
      ),
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_KEY),
  });
}

export function useMarkAllNotificationsReadMutation(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () => sendRequest((signal) => api.POST('/notifications/read', { signal })),
    onSuccess: () => refreshQueries(queryClient, NOTIFICATIONS_KEY),
  });
}
