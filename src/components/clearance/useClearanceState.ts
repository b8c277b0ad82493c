import { type ClearanceState, getClearanceState } from '../../domain/clearance/clearanceState';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useLocationStore } from '../../store/locationStore';
import type { Plan } from '../../types/api';

export function useClearanceState(plan: Plan, nowMs: number): ClearanceState {
  const hasLandingOrder = useLandingOrder(plan) !== null;
  const location = useLocationStore();
  const isConnected = useIsConnected();

  return getClearanceState({ plan, hasLandingOrder, location, isConnected, nowMs });
}
