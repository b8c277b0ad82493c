// The responses are cast because openapi-fetch widens the tuple type of a position to number[].
import {
  type InfiniteData,
  type QueryClient,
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

import { type CachedPlan, reconcilePlanDetail } from '../domain/plans/cachedPlan';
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

function getPlanQueryOptions(api: ApiClient, planId: string): UseQueryOptions<CachedPlan> {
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
): UseQueryResult<CachedPlan> {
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

/** Updates each detail before its refetch, which may fail, so that none stays valid wrongly. */
function reconcileDetails(queryClient: QueryClient, listedPlans: Plan[]): void {
  const plansById = new Map(listedPlans.map((plan) => [plan.id, plan]));
  const entries = queryClient.getQueriesData<CachedPlan>({ queryKey: PLAN_DETAILS_KEY });

  for (const [queryKey, detail] of entries) {
    const reconciledDetail = detail && reconcilePlanDetail(detail, plansById.get(detail.id));
    if (reconciledDetail === detail) continue;

    const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
    // A running request may predate the change.
    void queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, reconciledDetail, { updatedAt });
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** A finished plan leaves the offline cache once no screen shows it. */
function removeFinishedDetails(queryClient: QueryClient, unfinishedPlans: Plan[]): void {
  const planIds = new Set<unknown>(unfinishedPlans.map((plan) => plan.id));

  queryClient.removeQueries({
    queryKey: PLAN_DETAILS_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !planIds.has(queryKey.at(-1)),
  });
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
    await queryClient.prefetchQuery({ ...getPlanQueryOptions(api, plan.id), staleTime: Infinity });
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

  // The upcoming tab alone shows that an approval has ended, even if the pending tab fails to load.
  useEffect(() => {
    if (upcoming.isCurrent) reconcileDetails(queryClient, upcoming.plans ?? []);
  }, [queryClient, upcoming.isCurrent, upcoming.plans]);

  useEffect(() => {
    if (!isCurrent) return;
    const controller = new AbortController();
    removeFinishedDetails(queryClient, plans);
    reconcileDetails(queryClient, plans);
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
