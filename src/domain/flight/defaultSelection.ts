import type { Drone, Pilot } from '../../types/api';

/**
 * The first active pilot of `preferredIds`, or else of `pilots`. One without a certificate, such as
 * an admin who does not fly, is considered only when nobody has one.
 */
export function findDefaultPilot(
  pilots: Pilot[],
  preferredIds: (string | null | undefined)[],
): Pilot | undefined {
  const activePilots = pilots.filter(({ status }) => status === 'active');
  const certifiedPilots = activePilots.filter(({ certStatus }) => certStatus !== null);
  const candidates = certifiedPilots.length > 0 ? certifiedPilots : activePilots;
  const preferredPilots = preferredIds.flatMap((preferredId) =>
    candidates.filter(({ id }) => id === preferredId),
  );
  return preferredPilots[0] ?? candidates[0];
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
