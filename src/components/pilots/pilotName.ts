import type { Pilot } from '../../types/api';

/** A pilot without a name is known by the invited address. */
export function getPilotName(pilot: Pilot): string {
  return pilot.name || pilot.inviteEmail;
}
