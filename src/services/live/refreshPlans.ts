import { matchQuery, type Query, type QueryClient } from '@tanstack/react-query';

import { PLAN_DETAILS_KEY, PLANS_KEY } from '../queryKeys';
import { refreshQueries } from './refreshQueries';

function isIdleDetail(query: Query): boolean {
  return matchQuery({ queryKey: PLAN_DETAILS_KEY, type: 'inactive', fetchStatus: 'idle' }, query);
}

/**
 * Refreshes the plan queries after a change to `planId`, which is null if several plans changed.
 * Skips the offline details of other plans, each of which takes a request. `reconcileDetails`
 * invalidates those that differ from the refreshed lists.
 */
export function refreshPlans(queryClient: QueryClient, planId: string | null): Promise<void> {
  return refreshQueries(
    queryClient,
    PLANS_KEY,
    (query) => !isIdleDetail(query) || query.queryKey.at(-1) === planId,
  );
}
