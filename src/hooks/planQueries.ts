// The responses are cast because openapi-fetch widens the tuple type of a position to number[].
import {
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { addDays, parseISO } from 'date-fns';
import { useEffect, useMemo } from 'react';

import { type ApiClient, sendRequest } from '../services/api/client';
import { refreshQueries } from '../services/live/refreshQueries';
import { PLANS_KEY } from '../services/queryKeys';
import { useIsSignedIn } from '../store/sessionStore';
import type { Plan, PlanDetail, PlanPage, PlanTab } from '../types/api';
import type { DateRange } from '../types/dates';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { recordServerTime } from './useServerClock';
import { useServices } from './useServices';

export const PLAN_DETAILS_KEY = [...PLANS_KEY, 'detail'];

export const FLIGHT_POLL_INTERVAL_MS = 10_000;

interface PlanList {
  plans: Plan[];
  pendingCount: number;
}

function selectPlanList(data: InfiniteData<PlanPage>): PlanList {
  return { plans: flattenPages(data), pendingCount: data.pages[0]?.counts.pending ?? 0 };
}

export function convertToTimeFilter({ firstDate, lastDate }: DateRange): {
  from: string;
  to: string;
} {
  return {
    from: parseISO(firstDate).toISOString(),
    to: addDays(parseISO(lastDate), 1).toISOString(),
  };
}

export function usePlansQuery(
  tab: PlanTab,
  dateRange: DateRange | null = null,
): UseInfiniteQueryResult<PlanList> {
  const { api } = useServices();
  const filter = { tab, ...(dateRange && convertToTimeFilter(dateRange)) };

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...PLANS_KEY, 'list', filter],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) =>
        api.GET('/plans', { params: { query: { ...filter, cursor } }, signal }),
      ) as Promise<PlanPage>,
    select: selectPlanList,
    enabled: useIsSignedIn(),
    meta: { isPersisted: tab !== 'past' && dateRange === null },
  });
}

function getPlanQueryOptions(api: ApiClient, planId: string): UseQueryOptions<PlanDetail> {
  return {
    queryKey: [...PLAN_DETAILS_KEY, planId],
    queryFn: async () => {
      const requestStartMs = Date.now();
      const plan = await sendRequest((signal) =>
        api.GET('/plans/{id}', { params: { path: { id: planId } }, signal }),
      );
      recordServerTime(plan.serverTime, requestStartMs);
      return plan as PlanDetail;
    },
    meta: { isPersisted: true },
  };
}

export function usePlanQuery(
  planId: string,
  { isPolling = false } = {},
): UseQueryResult<PlanDetail> {
  return useQuery({
    ...getPlanQueryOptions(useServices().api, planId),
    refetchInterval: isPolling && FLIGHT_POLL_INTERVAL_MS,
  });
}

/** Loads every page of `tab`. */
function useCompleteTab(tab: PlanTab): { plans: Plan[] | undefined; isCurrent: boolean } {
  const { data, fetchNextPage, hasNextPage, isFetching, isSuccess } = usePlansQuery(tab);
  const isLoaded = isSuccess && !isFetching;

  useEffect(() => {
    if (isLoaded && hasNextPage) void fetchNextPage();
  }, [data, fetchNextPage, hasNextPage, isLoaded]);

  return { plans: data?.plans, isCurrent: isLoaded && !hasNextPage };
}

/** A clearance or a landing order can change without a new `version`. */
function getRevisionKey({ version, clearance, landingOrder }: Plan): string {
  return [version, clearance?.id, clearance?.status, landingOrder?.id].join();
}

/** Keeps the data during the refetch, so that an open screen does not lose its state. */
async function refetchOrResetQuery(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  await queryClient.refetchQueries({ queryKey });
  await queryClient.resetQueries({ queryKey, predicate: ({ state }) => state.status === 'error' });
}

/** Without this, a plan that was rejected since its last visit would open offline as approved. */
function removeOutdatedDetails(queryClient: QueryClient, plans: Plan[]): void {
  const revisionKeysByPlanId = new Map(plans.map((plan) => [plan.id, getRevisionKey(plan)]));

  for (const query of queryClient.getQueryCache().findAll({ queryKey: PLAN_DETAILS_KEY })) {
    const { queryKey } = query;
    const detail = queryClient.getQueryData<PlanDetail>(queryKey);
    if (!detail || getRevisionKey(detail) === revisionKeysByPlanId.get(detail.id)) continue;

    if (!query.isActive()) {
      queryClient.removeQueries({ queryKey });
    } else if (detail.status === 'approved' || detail.status === 'active') {
      void refetchOrResetQuery(queryClient, queryKey);
    }
  }
}

/** Sends one request at a time, so that a long list does not delay the user's own requests. */
async function fetchMissingDetails(
  queryClient: QueryClient,
  api: ApiClient,
  plans: Plan[],
  signal: AbortSignal,
): Promise<void> {
  for (const plan of plans) {
    if (signal.aborted) return;
    await queryClient.prefetchQuery({ ...getPlanQueryOptions(api, plan.id), staleTime: 'static' });
  }
}

/** Returns the user's unfinished plans, and keeps them and their details available offline. */
export function useUnfinishedPlans(): Plan[] {
  const { api, queryClient } = useServices();
  const isSignedIn = useIsSignedIn();
  const upcoming = useCompleteTab('upcoming');
  const pending = useCompleteTab('pending');
  const isCurrent = upcoming.isCurrent && pending.isCurrent;
  const plans = useMemo(
    () => (isSignedIn ? [...(upcoming.plans ?? []), ...(pending.plans ?? [])] : []),
    [isSignedIn, pending.plans, upcoming.plans],
  );

  useEffect(() => {
    if (!isCurrent) return;
    const controller = new AbortController();
    removeOutdatedDetails(queryClient, plans);
    void fetchMissingDetails(queryClient, api, plans, controller.signal);
    return () => controller.abort();
  }, [api, isCurrent, plans, queryClient]);

  return plans;
}

export function useCancelPlanMutation(planId: string): UseMutationResult<PlanDetail, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.POST('/plans/{id}/cancel', { params: { path: { id: planId } }, signal }),
      ) as Promise<PlanDetail>,
    onSuccess: (plan) => queryClient.setQueryData([...PLAN_DETAILS_KEY, planId], plan),
    // After a refusal, the plan on screen is outdated too.
    onSettled: () => void refreshQueries(queryClient, PLANS_KEY),
  });
}
