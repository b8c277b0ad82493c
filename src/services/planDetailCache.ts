import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import {
  applyChangeNotice,
  type CachedPlan,
  reconcilePlanDetail,
} from '../domain/plans/cachedPlan';
import type { PushNotification } from '../platform/push';
import type { NotificationPage, Plan } from '../types/api';
import { getPlanDetailKey, NOTIFICATIONS_KEY, PLAN_DETAILS_KEY } from './queryKeys';

/** Stores `detail` before its refetch, which may fail, so that no plan stays valid wrongly. */
function replaceDetail(queryClient: QueryClient, detail: CachedPlan): void {
  const queryKey = getPlanDetailKey(detail.id);
  const updatedAt = queryClient.getQueryState(queryKey)?.dataUpdatedAt;
  // A running request may predate the change.
  void queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, detail, { updatedAt });
  void queryClient.invalidateQueries({ queryKey });
}

export function reconcileDetails(queryClient: QueryClient, listedPlans: Plan[]): void {
  const plansById = new Map(listedPlans.map((plan) => [plan.id, plan]));
  for (const [, detail] of queryClient.getQueriesData<CachedPlan>({ queryKey: PLAN_DETAILS_KEY })) {
    if (detail === undefined) continue;
    const reconciledDetail = reconcilePlanDetail(detail, plansById.get(detail.id));
    if (reconciledDetail !== detail) replaceDetail(queryClient, reconciledDetail);
  }
}

function findCachedSentAt(queryClient: QueryClient, notificationId: string): string | undefined {
  return queryClient
    .getQueryData<InfiniteData<NotificationPage>>(NOTIFICATIONS_KEY)
    ?.pages.flatMap(({ items }) => items)
    .find(({ id }) => id === notificationId)?.sentAt;
}

/** Marks the cached plan as outdated if `notification` reports a change that it may lack. */
export function applyPlanNotification(
  queryClient: QueryClient,
  notification: PushNotification & { sentAt?: string },
): void {
  const { id, kind, targetId, targetType } = notification;
  if (targetType !== 'plan' || (kind !== 'planStatus' && kind !== 'clearance')) return;
  const detail = queryClient.getQueryData<CachedPlan>(getPlanDetailKey(targetId));
  if (detail === undefined) return;
  // A push has no time, and can be opened days after it arrived.
  const sentAt = notification.sentAt ?? findCachedSentAt(queryClient, id);
  const updatedDetail = applyChangeNotice(detail, sentAt);
  if (updatedDetail !== detail) replaceDetail(queryClient, updatedDetail);
}

/** A finished plan leaves the offline cache once no screen shows it. */
export function removeFinishedDetails(queryClient: QueryClient, unfinishedPlans: Plan[]): void {
  const planIds = new Set<unknown>(unfinishedPlans.map((plan) => plan.id));

  queryClient.removeQueries({
    queryKey: PLAN_DETAILS_KEY,
    type: 'inactive',
    predicate: ({ queryKey }) => !planIds.has(queryKey.at(-1)),
  });
}
