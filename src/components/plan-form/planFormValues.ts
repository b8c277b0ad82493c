import { createDefaultArea } from '../../domain/flight/areaDraft';
import { resolveTimeWindow } from '../../domain/flight/timeWindow';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import { getCopyStartMs } from '../../domain/plans/copyStart';
import { useCameraStore } from '../../store/cameraStore';
import { getFlightOverArea } from '../../store/flightStore';
import { useLocationStore } from '../../store/locationStore';
import type { Category, Country, PlanRequest } from '../../types/api';
import type { CheckedFlight } from '../../types/navigation';

export type PlanFormMode = 'new' | 'edit' | 'copy';

export interface PlanFormValues extends CheckedFlight {
  droneId: string | null;
  pilotId: string | null;
  category: Category;
  purpose: string;
  notes: string;
}

/** A flight at the user's position, or else at the center of the map. */
export function getDefaultFlight(country: Country): CheckedFlight {
  const { fix } = useLocationStore.getState();
  const { viewport } = useCameraStore.getState();
  const mapCenter = viewport ? getBoundsCenter(viewport.bounds) : country.capital.position;
  return getFlightOverArea(createDefaultArea(fix?.position ?? mapCenter));
}

export function buildNewPlanValues(flight: CheckedFlight): PlanFormValues {
  return { ...flight, droneId: null, pilotId: null, category: 'open', purpose: '', notes: '' };
}

export function buildDraftValues(draft: PlanRequest): PlanFormValues {
  const startMs = Date.parse(draft.start);

  return {
    area: draft.area,
    maxHeightM: draft.maxHeightM,
    startMs,
    durationMs: Date.parse(draft.end) - startMs,
    droneId: draft.droneId ?? null,
    pilotId: draft.pilotId ?? null,
    category: draft.category ?? 'open',
    purpose: draft.purpose ?? '',
    notes: draft.notes ?? '',
  };
}

export function buildCopyValues(source: PlanRequest, nowMs: number): PlanFormValues {
  return { ...buildDraftValues(source), startMs: getCopyStartMs(Date.parse(source.start), nowMs) };
}

export function buildPlanRequest(values: PlanFormValues, nowMs: number): PlanRequest {
  const { startMs, durationMs, ...fields } = values;
  const timeWindow = resolveTimeWindow({ startMs, durationMs }, nowMs);

  return {
    ...fields,
    purpose: fields.purpose.trim(),
    start: new Date(timeWindow.startMs).toISOString(),
    end: new Date(timeWindow.endMs).toISOString(),
  };
}
