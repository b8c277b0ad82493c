import type { QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { ApiClient } from '../services/api/client';
import { reconcileDetails, removeFinishedDetails } from '../services/planDetailCache';
import { useIsSignedIn } from '../store/sessionStore';
import type { Plan, PlanTab } from '../types/api';
import { getPlanQueryOptions, usePlansQuery } from './planQueries';
import { useServices } from './useServices';

interface CompleteTab {
  plans: Plan[] | undefined;
  isCurrent: boolean;
  updatedAtMs: number;
}

/** Loads every page of `tab`. */
function useCompleteTab(tab: PlanTab): CompleteTab {
  const { data, dataUpdatedAt, fetchNextPage, hasNextPage, isFetching, isSuccess } =
    usePlansQuery(tab);
  const isLoaded = isSuccess && !isFetching;

  useEffect(() => {
    if (isLoaded && hasNextPage) void fetchNextPage();
  }, [data, fetchNextPage, hasNextPage, isLoaded]);

  return { plans: data?.plans, isCurrent: isLoaded && !hasNextPage, updatedAtMs: dataUpdatedAt };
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

  // Repeats after every refetch, because a detail can be invalidated while the lists stay equal.
  useEffect(() => {
    if (!isCurrent) return;
    const controller = new AbortController();
    removeFinishedDetails(queryClient, plans);
    reconcileDetails(queryClient, plans);
    void fetchMissingDetails(queryClient, api, plans, controller.signal);
    return () => controller.abort();
  }, [api, isCurrent, pending.updatedAtMs, plans, queryClient, upcoming.updatedAtMs]);

  return plans;
}
