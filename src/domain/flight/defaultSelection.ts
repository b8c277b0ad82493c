import type { Drone, Pilot } from '../../types/api';

/** The first active pilot of `preferredIds`, or else of `pilots`. */
export function findDefaultPilot(
  pilots: Pilot[],
  preferredIds: (string | null | undefined)[],
): Pilot | undefined {
  const activePilots = pilots.filter(({ status }) => status === 'active');
  const preferredPilots = preferredIds.flatMap((preferredId) =>
    activePilots.filter(({ id }) => id === preferredId),
  );
  return preferredPilots[0] ?? activePilots[0];
}

/** Considers only the drones that are unassigned or assigned to `pilotId`. */
export function findDefaultDrone(
  drones: Drone[],
  pilots: Pilot[],
  pilotId: string | null,
  preferredId: string | null,
): Drone | undefined {
  const usableDrones = drones.filter(({ id, archived }) => {
    const assignees = pilots.filter(({ droneIds }) => droneIds.includes(id));
    return !archived && (assignees.length === 0 || assignees.some((pilot) => pilot.id === pilotId));
  });
  return usableDrones.find(({ id }) => id === preferredId) ?? usableDrones[0];
}
