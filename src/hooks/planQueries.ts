// The responses are cast because openapi-fetch widens the tuple type of a position to number[].
import {
  type InfiniteData,
  notifyManager,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

import { type CachedPlan, isPlanOutdated } from '../domain/plans/cachedPlan';
import { convertToTimeFilter } from '../domain/timeFilter';
import { type ApiClient, sendRequest } from '../services/api/client';
import { refreshPlans } from '../services/live/refreshPlans';
import { getPlanDetailKey, PLANS_KEY } from '../services/queryKeys';
import { useIsSignedIn } from '../store/sessionStore';
import type { Plan, PlanDetail, PlanPage, PlanTab } from '../types/api';
import type { DateRange } from '../types/dates';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { recordServerTime } from './useServerClock';
import { useServices } from './useServices';

export const FLIGHT_POLL_INTERVAL_MS = 10_000;

interface PlanList {
  plans: Plan[];
  pendingCount: number;
}

function selectPlanList(data: InfiniteData<PlanPage>): PlanList {
  return { plans: flattenPages(data), pendingCount: data.pages[0]?.pendingCount ?? 0 };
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

export function getPlanQueryOptions(api: ApiClient, planId: string): UseQueryOptions<CachedPlan> {
  return {
    queryKey: getPlanDetailKey(planId),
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
): UseQueryResult<CachedPlan> {
  return useQuery({
    ...getPlanQueryOptions(useServices().api, planId),
    refetchInterval: isPolling && FLIGHT_POLL_INTERVAL_MS,
  });
}

/** Every row of a list subscribes, so an event of another query must cost almost nothing. */
function subscribeToDetail(
  queryClient: QueryClient,
  planId: string,
  onChange: () => void,
): () => void {
  return queryClient.getQueryCache().subscribe(({ query }) => {
    if (query.queryKey.at(-1) === planId) notifyManager.schedule(onChange);
  });
}

/** True if the cached detail of `plan` shows that it has since changed on the server. */
export function useIsPlanOutdated(plan: Plan): boolean {
  const { queryClient } = useServices();

  return useSyncExternalStore(
    (onChange) => subscribeToDetail(queryClient, plan.id, onChange),
    () => {
      const detail = queryClient.getQueryData<CachedPlan>(getPlanDetailKey(plan.id));
      return detail !== undefined && isPlanOutdated(plan, detail);
    },
  );
}

export function useCancelPlanMutation(planId: string): UseMutationResult<PlanDetail, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.POST('/plans/{id}/cancel', { params: { path: { id: planId } }, signal }),
      ) as Promise<PlanDetail>,
    onSuccess: (plan) => queryClient.setQueryData(getPlanDetailKey(planId), plan),
    // After a refusal, the plan on screen is outdated too.
    onSettled: () => void refreshPlans(queryClient, planId),
  });
}
