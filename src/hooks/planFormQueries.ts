import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDebounce } from 'use-debounce';

import { sendRequest } from '../services/api/client';
import { refreshPlans } from '../services/live/refreshPlans';
import { getPlanDetailKey } from '../services/queryKeys';
import { showStorageErrorToast } from '../services/toasts';
import type {
  Drone,
  Pilot,
  PlanDetail,
  PlanRequest,
  Preflight,
  PreflightRequest,
} from '../types/api';
import { ACCOUNT_KEY, useAccountQuery } from './accountQueries';
import { useDronesQuery } from './droneQueries';
import { usePilotsQuery } from './pilotQueries';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { useServices } from './useServices';

/** Each change to the operator, a document, a drone or a pilot invalidates the account's prefix. */
const PREFLIGHT_KEY = [...ACCOUNT_KEY, 'preflight'];
const PREFLIGHT_DEBOUNCE_MS = 300;

interface FleetQueries {
  dronesQuery: UseQueryResult<Drone[]>;
  pilotsQuery: UseQueryResult<Pilot[]>;
}

/** Have no data for a user without an operator. */
export function useFleetQueries(): FleetQueries {
  const isEnabled = Boolean(useAccountQuery().data?.operator);

  return { dronesQuery: useDronesQuery({ isEnabled }), pilotsQuery: usePilotsQuery({ isEnabled }) };
}

/** Keeps the previous result as placeholder data while `body` changes. */
export function usePreflightQuery(
  body: PreflightRequest,
  isEnabled: boolean,
): UseQueryResult<Preflight> {
  const { api, queryClient } = useServices();
  const bodyJson = JSON.stringify(body);
  const [debouncedBodyJson] = useDebounce(bodyJson, PREFLIGHT_DEBOUNCE_MS, { leading: true });
  useRefetchOnFocus(
    useCallback(() => queryClient.invalidateQueries({ queryKey: PREFLIGHT_KEY }), [queryClient]),
  );

  return useQuery({
    queryKey: [...PREFLIGHT_KEY, body],
    queryFn: () => sendRequest((signal) => api.POST('/plans/preflight', { body, signal })),
    enabled: isEnabled && bodyJson === debouncedBodyJson,
    placeholderData: keepPreviousData,
    gcTime: 0,
  });
}

export function useSubmitPlanMutation(
  planId: string,
): UseMutationResult<PlanDetail, Error, PlanRequest> {
  const { api, outbox, queryClient } = useServices();

  return useMutation({
    mutationFn: (body) =>
      sendRequest((signal) =>
        api.POST('/plans/{id}/submit', { params: { path: { id: planId } }, body, signal }),
      ) as Promise<PlanDetail>,
    onSuccess: async (plan) => {
      queryClient.setQueryData(getPlanDetailKey(planId), plan);
      await outbox.removeItem(planId).catch(showStorageErrorToast);
    },
    onError: () => void queryClient.invalidateQueries({ queryKey: PREFLIGHT_KEY }),
    // A request whose response was lost has created the plan too.
    onSettled: () => void refreshPlans(queryClient, planId),
  });
}
