import {
  DEFAULT_TIME_SELECTION,
  resolveTimeWindow,
  type TimeSelection,
} from '../../domain/flight/timeWindow';
import type { TemporaryZoneRequest } from '../../types/api';
import type { Position } from '../../types/geometry';
import { createZoneCircle } from './zoneArea';

const DEFAULT_UPPER_M = 150;

export interface ZoneFormValues
  extends Pick<TemporaryZoneRequest, 'area' | 'name' | 'reason' | 'restriction'>, TimeSelection {
  lowerM: string;
  upperM: string;
}

/** Closes the airspace around `center` to every drone, from now. */
export function buildNewZoneValues(center: Position): ZoneFormValues {
  return {
    name: '',
    area: createZoneCircle(center),
    lowerM: '0',
    upperM: String(DEFAULT_UPPER_M),
    restriction: 'prohibited',
    reason: '',
    ...DEFAULT_TIME_SELECTION,
  };
}

export function buildZoneRequest(
  { startMs, durationMs, ...fields }: ZoneFormValues,
  nowMs: number,
): TemporaryZoneRequest {
  const timeWindow = resolveTimeWindow({ startMs, durationMs }, nowMs);

  return {
    ...fields,
    name: fields.name.trim(),
    reason: fields.reason.trim(),
    lowerM: Number(fields.lowerM),
    upperM: Number(fields.upperM),
    start: new Date(timeWindow.startMs).toISOString(),
    end: new Date(timeWindow.endMs).toISOString(),
  };
}
