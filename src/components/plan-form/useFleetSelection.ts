import { findDefaultDrone, findDefaultPilot } from '../../domain/flight/defaultSelection';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useFleetQueries } from '../../hooks/planFormQueries';
import { usePlanDefaultsStore } from '../../store/planDefaultsStore';
import type { PlanFormMode, PlanFormValues } from './planFormValues';

/**
 * Fills in the default drone and pilot. A copy gets no default, so that an archived drone or a
 * removed pilot is left unselected and never replaced unnoticed.
 */
export function useFleetSelection(values: PlanFormValues, mode: PlanFormMode): PlanFormValues {
  const ownPilotId = useAccountQuery().data?.pilot?.id;
  const { dronesQuery, pilotsQuery } = useFleetQueries();
  const defaults = usePlanDefaultsStore();
  const pilots = pilotsQuery.data ?? [];

  if (mode === 'copy') {
    const isDroneUnavailable = dronesQuery.data?.every(
      ({ id, archived }) => id !== values.droneId || archived,
    );
    const isPilotUnavailable = pilotsQuery.data?.every(
      ({ id, status }) => id !== values.pilotId || status !== 'active',
    );
    return {
      ...values,
      droneId: isDroneUnavailable ? null : values.droneId,
      pilotId: isPilotUnavailable ? null : values.pilotId,
    };
  }
  const defaultPilot = findDefaultPilot(pilots, [defaults.pilotId, ownPilotId]);
  const pilotId = values.pilotId ?? defaultPilot?.id ?? null;
  const defaultDrone = findDefaultDrone(dronesQuery.data ?? [], pilots, pilotId, defaults.droneId);

  return { ...values, pilotId, droneId: values.droneId ?? defaultDrone?.id ?? null };
}
