import { parseHeight } from '../../domain/flight-log/height';
import { type Leg, type RecordedFlight, resolveLegs } from '../../domain/flight-log/recordedFlight';
import type { OutboxRecord } from '../../store/outboxStore';
import type { FlightLogRequest } from '../../types/api';

interface LegValues extends Leg {
  /** As typed, with an optional unit. */
  maxHeightM: string;
  incident: boolean;
  notes: string;
}

/** Each leg becomes one log. */
export interface LogFormValues {
  planId: string | null;
  purpose: string;
  droneId: string | null;
  pilotId: string | null;
  legs: LegValues[];
}

export function buildLegValues(leg: Leg, maxHeightM = ''): LegValues {
  return { ...leg, maxHeightM, incident: false, notes: '' };
}

export function buildPlanLogValues(flight: RecordedFlight, nowMs: number): LogFormValues {
  const { id, purpose, droneId, pilotId, maxHeightM } = flight.plan;
  const legs = resolveLegs(flight, nowMs).map((leg) => buildLegValues(leg, String(maxHeightM)));

  return { planId: id, purpose, droneId, pilotId, legs };
}

export function buildCorrectionValues(id: string, log: FlightLogRequest): LogFormValues {
  const { planId = null, droneId, pilotId, incident = false, notes = '' } = log;
  const times = { startMs: Date.parse(log.actualStart), endMs: Date.parse(log.actualEnd) };
  const leg = { id, ...times, maxHeightM: String(log.maxHeightM), incident, notes };

  return { planId, purpose: log.purpose ?? '', droneId, pilotId, legs: [leg] };
}

/** Requires `values` that have passed the form's validation. */
export function buildLogRecords(values: LogFormValues): OutboxRecord<'flightLog'>[] {
  const { planId, purpose, droneId, pilotId, legs } = values;

  return legs.map(({ id, startMs, endMs, maxHeightM, incident, notes }) => {
    const { heightM } = parseHeight(maxHeightM);
    if (droneId === null || pilotId === null || heightM === null) {
      throw new Error(
        `droneId=${droneId}, pilotId=${pilotId} or maxHeightM=${maxHeightM} is invalid`,
      );
    }
    const body = {
      planId,
      purpose: purpose.trim(),
      droneId,
      pilotId,
      actualStart: new Date(startMs).toISOString(),
      actualEnd: new Date(endMs).toISOString(),
      maxHeightM: heightM,
      incident,
      notes: notes.trim(),
    };
    return { kind: 'flightLog', id, body };
  });
}
