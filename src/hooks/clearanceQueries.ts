import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { millisecondsInSecond } from 'date-fns/constants';

import { findPositionBlocker, type PositionBlocker } from '../domain/clearance/position';
import { useAdapters } from '../platform/AdaptersContext';
import { sendRequest } from '../services/api/client';
import { refreshPlans } from '../services/live/refreshPlans';
import { getPlanDetailKey } from '../services/queryKeys';
import type { Plan } from '../types/api';
import { getFreshFix } from './useLocation';
import { useServices } from './useServices';

/** Resolves to null once the request is sent, or to the blocker for which nothing was sent. */
export function useRequestClearanceMutation(
  plan: Plan,
): UseMutationResult<PositionBlocker | null, Error, void> {
  const { location, system } = useAdapters();
  const { api, queryClient } = useServices();

  async function requestClearance(): Promise<PositionBlocker | null> {
    const fix = await getFreshFix(location);
    const blocker = findPositionBlocker(plan.area, fix);
    if (blocker !== null || fix === null || fix.accuracyM === null) return blocker;

    const body = {
      id: system.createUuid(),
      lng: fix.position[0],
      lat: fix.position[1],
      accuracyM: fix.accuracyM,
      positionAgeS: Math.max(0, Date.now() - fix.timestampMs) / millisecondsInSecond,
    };
    const updatedPlan = await sendRequest((signal) =>
      api.POST('/plans/{id}/clearance', { params: { path: { id: plan.id } }, body, signal }),
    );
    // A running poll may predate the request.
    await queryClient.cancelQueries({ queryKey: getPlanDetailKey(plan.id) });
    queryClient.setQueryData(getPlanDetailKey(plan.id), updatedPlan);
    return null;
  }

  return useMutation({
    mutationFn: requestClearance,
    // After a lost response, the server may hold the request.
    onSettled: () => void refreshPlans(queryClient, plan.id),
  });
}
