import { useIsFocused } from '@react-navigation/native';

import { useClearanceQueueQuery } from '../../hooks/clearanceReviewQueries';
import { useHeldZoneCount } from '../../hooks/feedQueries';
import { useOperatorsQuery } from '../../hooks/operatorReviewQueries';
import { type PlanQueueFilter, usePlanQueueQuery } from '../../hooks/planReviewQueries';
import type { Operator, Plan, QueuePlan } from '../../types/api';
import type { PagedQuery } from '../query/PagedList';

export type QueueItem =
  | { id: string; section: 'clearances'; plans: Plan[] }
  | { id: string; section: 'plans'; plan: QueuePlan }
  | { id: string; section: 'operators'; operator: Operator };

export type QueueSection = 'all' | QueueItem['section'];

/** Appends the items of `second` once `first` has no more pages. */
function concatenateQueries<Item>(
  first: PagedQuery<Item>,
  second: PagedQuery<Item>,
): PagedQuery<Item> {
  return {
    data:
      first.data &&
      second.data &&
      (first.hasNextPage ? first.data : [...first.data, ...second.data]),
    error: first.error ?? second.error,
    isFetching: first.isFetching || second.isFetching,
    isFetchingNextPage: first.isFetchingNextPage || second.isFetchingNextPage,
    hasNextPage: first.hasNextPage || second.hasNextPage,
    fetchNextPage: first.hasNextPage ? first.fetchNextPage : second.fetchNextPage,
    refetch: () => Promise.all([first.refetch(), second.refetch()]),
  };
}

function formatCount(count: number, isLowerBound = false): string {
  if (count === 0) return '';
  return isLowerBound ? `${count}+` : String(count);
}

function matchesSearch({ operatorName, pilot, purpose, reference }: Plan, search = ''): boolean {
  return [operatorName, pilot?.name, purpose, reference].some((text) =>
    text?.toLowerCase().includes(search.toLowerCase()),
  );
}

/** The items that wait for a decision and match the filters, by section. */
export function useQueue(
  search: string | undefined,
  planFilter: PlanQueueFilter,
): Record<QueueSection, { query: PagedQuery<QueueItem>; countText: string }> {
  const isFocused = useIsFocused();
  const clearancesQuery = useClearanceQueueQuery(isFocused);
  const plansQuery = usePlanQueueQuery({ ...planFilter, search }, isFocused);
  const operatorsQuery = useOperatorsQuery({ status: 'submitted', search }, isFocused);
  const clearancePlans = clearancesQuery.data?.filter((plan) => matchesSearch(plan, search));
  const clearanceCount = clearancePlans?.length ?? 0;
  const planCount = plansQuery.data?.totalCount ?? 0;
  const operatorCount = operatorsQuery.data?.length ?? 0;
  // The held removals are one row, which matches no search or filter.
  const isFiltered = search !== undefined || Object.values(planFilter).some(Boolean);
  const holdCount = useHeldZoneCount() > 0 && !isFiltered ? 1 : 0;

  const clearances: PagedQuery<QueueItem> = {
    ...clearancesQuery,
    data:
      clearancePlans &&
      (clearanceCount > 0
        ? [{ id: 'clearances', section: 'clearances', plans: clearancePlans }]
        : []),
    hasNextPage: false,
    isFetchingNextPage: false,
    fetchNextPage: () => Promise.resolve(),
  };
  const plans: PagedQuery<QueueItem> = {
    ...plansQuery,
    data: plansQuery.data?.plans.map((plan) => ({ id: plan.id, section: 'plans', plan })),
  };
  const operators: PagedQuery<QueueItem> = {
    ...operatorsQuery,
    data: operatorsQuery.data?.map((operator) => ({
      id: operator.id,
      section: 'operators',
      operator,
    })),
  };

  return {
    all: {
      query: concatenateQueries(clearances, concatenateQueries(plans, operators)),
      countText: formatCount(
        clearanceCount + planCount + operatorCount + holdCount,
        operators.hasNextPage,
      ),
    },
    clearances: { query: clearances, countText: formatCount(clearanceCount) },
    plans: { query: plans, countText: formatCount(planCount) },
    operators: { query: operators, countText: formatCount(operatorCount, operators.hasNextPage) },
  };
}
