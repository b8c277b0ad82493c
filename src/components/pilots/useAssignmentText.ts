import { useTranslation } from 'react-i18next';

import { usePilotsQuery } from '../../hooks/pilotQueries';

/** Returns a function that says who may fly a drone, given whether `pilotId` is assigned to it. */
export function useAssignmentText(
  pilotId: string,
): (droneId: string, isAssigned: boolean) => string {
  const { t } = useTranslation();
  const otherPilots = (usePilotsQuery().data ?? []).filter((pilot) => pilot.id !== pilotId);

  return (droneId, isAssigned) => {
    const count = otherPilots.filter((pilot) => pilot.droneIds.includes(droneId)).length;
    if (count === 0)
      return t(isAssigned ? 'pilots.drones.onlyThisPilot' : 'pilots.drones.openToAll');
    return t(isAssigned ? 'pilots.drones.shared' : 'pilots.drones.reserved', { count });
  };
}
