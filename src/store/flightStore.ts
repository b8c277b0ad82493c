import { create } from 'zustand';

import { MAX_HEIGHT_M } from '../constants/limits';
import type { AreaDraft } from '../domain/flight/areaDraft';
import { DEFAULT_TIME_SELECTION, type TimeSelection } from '../domain/flight/timeWindow';
import type { Area } from '../types/api';
import type { CheckedFlight } from '../types/navigation';

/** The flight that the user is considering. The map's filters and the quick check share it. */
interface FlightState {
  /** Null unless a quick check is open. */
  areaDraft: AreaDraft | null;
  maxHeightM: number;
  timeSelection: TimeSelection;
}

export const useFlightStore = create<FlightState>(() => ({
  areaDraft: null,
  maxHeightM: MAX_HEIGHT_M,
  timeSelection: DEFAULT_TIME_SELECTION,
}));

/** A flight over `area` at the height and time that the map is set to. */
export function getFlightOverArea(area: Area): CheckedFlight {
  const { maxHeightM, timeSelection } = useFlightStore.getState();
  return { area, maxHeightM, ...timeSelection };
}

export function setAreaDraft(areaDraft: AreaDraft | null): void {
  useFlightStore.setState({ areaDraft });
}

export function updateAreaDraft(applyEdit: (draft: AreaDraft) => AreaDraft): void {
  useFlightStore.setState(({ areaDraft }) => ({ areaDraft: areaDraft && applyEdit(areaDraft) }));
}

export function setMaxHeight(maxHeightM: number): void {
  useFlightStore.setState({ maxHeightM });
}

export function setTimeSelection(timeSelection: TimeSelection): void {
  useFlightStore.setState({ timeSelection });
}

/** Keeps the duration. A null `startMs` means now. */
export function setStartTime(startMs: number | null): void {
  setTimeSelection({ ...useFlightStore.getState().timeSelection, startMs });
}
