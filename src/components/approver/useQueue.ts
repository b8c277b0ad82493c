import { useIsFocused } from '@react-navigation/native';

import { useClearanceQueueQuery } from '../../hooks/clearanceReviewQueries';
import { useHeldZoneCount } from '../../hooks/feedQueries';
import { useOperatorsQuery } from '../../hooks/operatorReviewQueries';
import { type PlanQueueFilter, usePlanQueueQuery } from '../../hooks/planReviewQueries';
import type { Operator, Plan, QueuePlan } from '../../types/api';
import type { PagedQuery } from '../query/PagedList';
import { concatenateQueries } from './concatenateQueries';

export type QueueItem =
  | { id: string; section: 'clearances'; plans: Plan[] }
  | { id: string; section: 'plans'; plan: QueuePlan }
  | { id: string; section: 'operators'; operator: Operator };

export type QueueSection = 'all' | QueueItem['section'];

/**
 * The list anchors its scroll position to the first visible item. Without a constant first item, a
 * new clearance request would be inserted above the visible area.
 */
function ensureClearancesItem(items: QueueItem[]): QueueItem[] {
  if (items[0] === undefined || items[0].section === 'clearances') return items;
  return [{ id: 'clearances', section: 'clearances', plans: [] }, ...items];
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

  const all = concatenateQueries(clearances, concatenateQueries(plans, operators));
  const isLoaded = [clearances, plans, operators].every(({ data }) => data !== undefined);

  return {
    all: {
      query:
        search === undefined ? { ...all, data: all.data && ensureClearancesItem(all.data) } : all,
      countText: formatCount(
        isLoaded ? clearanceCount + planCount + operatorCount + holdCount : 0,
        operators.hasNextPage,
      ),
    },
    clearances: { query: clearances, countText: formatCount(clearanceCount) },
    plans: { query: plans, countText: formatCount(planCount) },
    operators: { query: operators, countText: formatCount(operatorCount, operators.hasNextPage) },
  };
}
