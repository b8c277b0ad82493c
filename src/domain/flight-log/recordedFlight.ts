import { millisecondsInMinute } from 'date-fns/constants';

import type { Plan } from '../../types/api';
import { truncateToMinute } from '../truncateTime';

/** One take-off and its landing. */
export interface Leg {
  /** Becomes the id of the leg's log, so saving a leg twice cannot create two logs. */
  id: string;
  startMs: number;
  endMs: number;
}

/** `endMs` is null while the drone is airborne. */
type RecordedLeg = Omit<Leg, 'endMs'> & { endMs: number | null };

/** Holds what the log form needs of the plan, which leaves the offline cache when it ends. */
export interface RecordedFlight {
  plan: Pick<Plan, 'id' | 'purpose' | 'droneId' | 'pilotId' | 'maxHeightM' | 'end'>;
  legs: RecordedLeg[];
}

/** The first take-off is not recorded. It defaults to the earliest time at which it was allowed. */
export function createRecordedFlight(plan: Plan, legId: string): RecordedFlight {
  const { id, purpose, droneId, pilotId, maxHeightM, start, end, clearance } = plan;

  return {
    plan: { id, purpose, droneId, pilotId, maxHeightM, end },
    legs: [{ id: legId, startMs: Date.parse(clearance?.validFrom ?? start), endMs: null }],
  };
}

export function addTakeOff(flight: RecordedFlight, legId: string, nowMs: number): RecordedFlight {
  return { ...flight, legs: [...flight.legs, { id: legId, startMs: nowMs, endMs: null }] };
}

/** Sets the end of the last leg. A null `endMs` reverts its landing. */
export function setLanding(flight: RecordedFlight, endMs: number | null): RecordedFlight {
  const lastLeg = flight.legs.at(-1);
  return { ...flight, legs: flight.legs.map((leg) => (leg === lastLeg ? { ...leg, endMs } : leg)) };
}

export function isAirborne({ legs }: RecordedFlight): boolean {
  return legs.some(({ endMs }) => endMs === null);
}

/**
 * Truncates the times to whole minutes, so that the displayed times and durations agree. A leg
 * lasts at least 1 min, and the next one starts no earlier than its end.
 */
function alignToMinutes(legs: Leg[]): Leg[] {
  const alignedLegs: Leg[] = [];
  for (const leg of legs) {
    const startMs = Math.max(truncateToMinute(leg.startMs), alignedLegs.at(-1)?.endMs ?? 0);
    const endMs = Math.max(truncateToMinute(leg.endMs), startMs + millisecondsInMinute);
    alignedLegs.push({ id: leg.id, startMs, endMs });
  }
  return alignedLegs;
}

/** A leg without a landing ends at `nowMs`, or at the plan's end if that came during the leg. */
export function resolveLegs({ plan, legs }: RecordedFlight, nowMs: number): Leg[] {
  const planEndMs = Date.parse(plan.end);

  return alignToMinutes(
    legs.map((leg) => ({
      ...leg,
      endMs: leg.endMs ?? (leg.startMs < planEndMs ? Math.min(planEndMs, nowMs) : nowMs),
    })),
  );
}

export function sumFlightTimeMs(legs: Leg[]): number {
  return legs.reduce((totalMs, { startMs, endMs }) => totalMs + Math.max(0, endMs - startMs), 0);
}
