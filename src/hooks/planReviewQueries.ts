// The responses are cast because openapi-fetch widens the tuple type of a position to number[].
import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { hasErrorCode } from '../services/api/ApiError';
import { sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { PLANS_KEY } from '../services/queryKeys';
import type { Category, PlanDetail, PlanReview, QueuePage, QueuePlan } from '../types/api';
import { type CachedPages, CURSOR_PAGINATION, flattenPages, removeFromPages } from './pagination';
import { recordServerTime } from './useServerClock';
import { useServices } from './useServices';

export const QUEUE_KEY = ['queue'];
const PLAN_QUEUE_KEY = [...QUEUE_KEY, 'plans'];

/** An absent field matches every plan. */
export interface PlanQueueFilter {
  category?: Category;
  atsCoordination?: true;
  needsClearance?: true;
}

interface PlanQueue {
  plans: QueuePlan[];
  totalCount: number;
}

export interface PlanDecision {
  action: 'approve' | 'reject';
  expectedVersion: number;
  /** The conditions of an approval, or the reason for a rejection. */
  text: string;
}

function selectPlanQueue(data: InfiniteData<QueuePage>): PlanQueue {
  return { plans: flattenPages(data), totalCount: data.pages[0]?.totalCount ?? 0 };
}

/** Fetches only while `isEnabled`, and at once when it becomes true again. */
export function usePlanQueueQuery(
  filter: PlanQueueFilter & { search?: string },
  isEnabled: boolean,
): UseInfiniteQueryResult<PlanQueue> {
  const { api } = useServices();

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...PLAN_QUEUE_KEY, filter],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) =>
        api.GET('/queue/plans', { params: { query: { ...filter, cursor } }, signal }),
      ) as Promise<QueuePage>,
    select: selectPlanQueue,
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

export function usePlanReviewQuery(planId: string): UseQueryResult<PlanReview> {
  const { api } = useServices();

  return useQuery({
    queryKey: [...PLANS_KEY, 'review', planId],
    queryFn: async () => {
      const requestStartMs = Date.now();
      const review = await sendRequest((signal) =>
        api.GET('/plans/{id}/review', { params: { path: { id: planId } }, signal }),
      );
      recordServerTime(review.plan.serverTime, requestStartMs);
      return review as PlanReview;
    },
  });
}

/** True when the plan changed after the version that the decision was based on. */
export function isPlanConflictError(error: unknown): boolean {
  return hasErrorCode(error, 'versionConflict') || hasErrorCode(error, 'invalidStatus');
}

export function usePlanDecisionMutation(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanDecision> {
  const { api, queryClient } = useServices();
  const params = { path: { id: planId } };

  return useMutation({
    mutationFn: ({ action, expectedVersion, text }) =>
      sendRequest((signal) =>
        action === 'approve'
          ? api.POST('/plans/{id}/approve', {
              params,
              body: { expectedVersion, conditions: text || null },
              signal,
            })
          : api.POST('/plans/{id}/reject', {
              params,
              body: { expectedVersion, reason: text },
              signal,
            }),
      ) as Promise<PlanDetail>,
    onSuccess: () => {
      // Until its refetch, the queue would list the plan, and then shift every row below it.
      queryClient.setQueriesData<CachedPages>({ queryKey: PLAN_QUEUE_KEY }, (data) =>
        removeFromPages(data, planId),
      );
      void refreshQueries(queryClient, PLANS_KEY);
    },
    onError: async (error) => {
      if (isPlanConflictError(error)) await refreshQueries(queryClient, PLANS_KEY);
    },
  });
}
