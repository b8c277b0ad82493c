import { differenceInSeconds } from 'date-fns';

import type { FlightLog } from '../../src/types/api';
import { buildDrone, buildPilot, createRecordId } from './accountFactory';

/** A 41-minute flight without a plan, with a unique `id`. */
export function buildFlightLog(overrides: Partial<FlightLog> = {}): FlightLog {
  const { actualStart = '2027-01-07T09:00:00Z', actualEnd = '2027-01-07T09:41:00Z' } = overrides;
  const drone = buildDrone();
  const pilot = buildPilot();

  return {
    id: createRecordId(),
    operatorId: drone.operatorId,
    planId: null,
    planReference: null,
    purpose: 'Facade survey',
    droneId: drone.id,
    pilotId: pilot.id,
    drone,
    pilot: { name: 'Sample Pilot', certNo: pilot.certNo, certExpires: pilot.certExpires },
    actualStart,
    actualEnd,
    durationS: differenceInSeconds(actualEnd, actualStart),
    maxHeightM: 78,
    incident: false,
    notes: '',
    deviations: [],
    createdAt: actualEnd,
    correctedAt: null,
    availableActions: ['edit'],
    ...overrides,
  };
}
