import { useMutation, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect } from 'react';

import { type ApiClient, sendRequest } from '../services/api/client';
import { refreshPlans } from '../services/live/refreshPlans';
import { getPlanDetailKey, PLANS_KEY } from '../services/queryKeys';
import { setAcknowledgedOrderIds, useLandingOrderStore } from '../store/landingOrderStore';
import { useIsSignedIn } from '../store/sessionStore';
import type { LandingOrder, Plan, PlanDetail } from '../types/api';
import { FLIGHT_POLL_INTERVAL_MS, usePlansQuery } from './planQueries';
import { useServerMinuteMs } from './useServerClock';
import { useServices } from './useServices';

function getOrdersQueryOptions(api: ApiClient): UseQueryOptions<LandingOrder[]> {
  return {
    queryKey: [...PLANS_KEY, 'landingOrders'],
    queryFn: async () =>
      (await sendRequest((signal) => api.GET('/landing-orders', { signal }))).items,
    meta: { isPersisted: true },
  };
}

/** Includes an approved plan that has started, whose activation the device may have missed. */
function isInFlight({ status, start }: Plan, nowMs: number): boolean {
  return status === 'active' || (status === 'approved' && Date.parse(start) <= nowMs);
}

/** The order in force for an approved or active plan, acknowledged or not. Sends no request. */
export function useLandingOrder({ id, landingOrder, status }: Plan): LandingOrder | null {
  const { data } = useQuery({ ...getOrdersQueryOptions(useServices().api), enabled: false });

  if (status !== 'approved' && status !== 'active') return null;
  // An order can reach the device before the plan that contains it.
  return data?.find((order) => order.planId === id) ?? landingOrder;
}

function useSendAcknowledgement(): (order: LandingOrder) => void {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: ({ id }: LandingOrder) =>
      sendRequest((signal) =>
        api.POST('/landing-orders/{id}/acknowledge', { params: { path: { id } }, signal }),
      ),
    onSuccess: (_response, order) => {
      // The cached plan must contain the order before the list drops it.
      queryClient.setQueryData<PlanDetail>(
        getPlanDetailKey(order.planId),
        (plan) => plan && { ...plan, landingOrder: plan.landingOrder ?? order },
      );
      void refreshPlans(queryClient, order.planId);
    },
  }).mutate;
}

interface LandingOrderAlertState {
  /** The first order that the pilot has not acknowledged. */
  order: LandingOrder | undefined;
  acknowledgeOrder: (orderId: string) => void;
}

/** Polls for orders in case the socket and the push both fail, and delivers acknowledgements. */
export function useLandingOrderAlert(): LandingOrderAlertState {
  const { api } = useServices();
  const isSignedIn = useIsSignedIn();
  const nowMs = useServerMinuteMs();
  const hasFlight = usePlansQuery('upcoming').data?.plans.some((plan) => isInFlight(plan, nowMs));
  const acknowledgedIds = useLandingOrderStore((state) => state.acknowledgedIds);
  const sendAcknowledgement = useSendAcknowledgement();
  const { data: orders, dataUpdatedAt } = useQuery({
    ...getOrdersQueryOptions(api),
    enabled: isSignedIn,
    refetchInterval: ({ state }) =>
      hasFlight || state.data?.length ? FLIGHT_POLL_INTERVAL_MS : false,
  });

  // Repeats after every response that still lists an order acknowledged on this device.
  useEffect(() => {
    for (const order of orders ?? []) {
      if (acknowledgedIds.includes(order.id)) sendAcknowledgement(order);
    }
  }, [acknowledgedIds, dataUpdatedAt, orders, sendAcknowledgement]);

  function acknowledgeOrder(orderId: string): void {
    const undeliveredIds = acknowledgedIds.filter((id) => orders?.some((order) => order.id === id));
    setAcknowledgedOrderIds([...undeliveredIds, orderId]);
  }

  return {
    order: isSignedIn ? orders?.find(({ id }) => !acknowledgedIds.includes(id)) : undefined,
    acknowledgeOrder,
  };
}
