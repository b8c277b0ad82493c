import {
  type InfiniteData,
  onlineManager,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { ApiError } from '../services/api/ApiError';
import { sendRequest } from '../services/api/client';
import { refreshPlans } from '../services/live/refreshPlans';
import { refreshQueries } from '../services/live/refreshQueries';
import { NOTIFICATIONS_KEY } from '../services/queryKeys';
import type { Message, MessagePage, MessageRequest } from '../types/api';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { useServices } from './useServices';

export const MESSAGES_KEY = ['messages'];

type Thread = InfiniteData<MessagePage>;

function prependMessage(thread: Thread, message: Message): Thread {
  if (flattenPages(thread).some(({ id }) => id === message.id)) return thread;
  const pages = thread.pages.map((page, index) =>
    index === 0 ? { ...page, items: [message, ...page.items] } : page,
  );
  return { ...thread, pages };
}

/** Newest first. */
export function useMessagesQuery(planId: string): UseInfiniteQueryResult<Message[]> {
  const { api } = useServices();

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...MESSAGES_KEY, planId],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) =>
        api.GET('/plans/{id}/messages', {
          params: { path: { id: planId }, query: { cursor } },
          signal,
        }),
      ),
    select: flattenPages<Message>,
    meta: { isPersisted: true },
  });
}

export function useSendMessageMutation(
  planId: string,
): UseMutationResult<Message, Error, MessageRequest> {
  const { api, queryClient } = useServices();
  const threadKey = [...MESSAGES_KEY, planId];

  return useMutation({
    mutationFn: async (body) => {
      if (!onlineManager.isOnline()) throw new ApiError('network', 'isOnline=false', true);
      return sendRequest((signal) =>
        api.POST('/plans/{id}/messages', { params: { path: { id: planId } }, body, signal }),
      );
    },
    onSuccess: (message) => {
      queryClient.setQueryData<Thread>(
        threadKey,
        (thread) => thread && prependMessage(thread, message),
      );
      void queryClient.invalidateQueries({ queryKey: threadKey });
      void refreshPlans(queryClient, planId);
    },
  });
}

export function useMarkThreadReadMutation(planId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.POST('/plans/{id}/messages/read', { params: { path: { id: planId } }, signal }),
      ),
    onSuccess: () => {
      void refreshPlans(queryClient, planId);
      void refreshQueries(queryClient, NOTIFICATIONS_KEY);
    },
  });
}
