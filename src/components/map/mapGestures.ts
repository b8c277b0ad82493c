import { applyMapTap } from '../../domain/flight/areaDraft';
import { getBoundsCenter } from '../../domain/geometry/bounds';
import { getDistanceM } from '../../domain/geometry/distance';
import { findZonesAtPosition } from '../../domain/map/hitTest';
import type { ZoneScene } from '../../domain/map/zoneScene';
import { useCameraStore } from '../../store/cameraStore';
import { updateAreaDraft } from '../../store/flightStore';
import {
  closeSheets,
  isQuickCheckOpen,
  openQuickCheck,
  openSheet,
  popSheet,
  useMapSheetStore,
} from '../../store/mapSheetStore';
import type { Position, Viewport } from '../../types/geometry';

const TAP_TOLERANCE_PX = 8;

function getTapToleranceM({ bounds, widthPx }: Viewport): number {
  const [west, , east] = bounds;
  const [, latitude] = getBoundsCenter(bounds);
  return (getDistanceM([west, latitude], [east, latitude]) / widthPx) * TAP_TOLERANCE_PX;
}

function editAreaAt(position: Position): void {
  updateAreaDraft((draft) => applyMapTap(draft, position));
}

function selectZonesAt(scene: ZoneScene, position: Position): void {
  const { viewport } = useCameraStore.getState();
  const toleranceM = viewport ? getTapToleranceM(viewport) : 0;
  const matches = findZonesAtPosition(scene, position, toleranceM);
  const [firstMatch] = matches;

  if (firstMatch === undefined) closeSheets();
  else if (matches.length === 1) openSheet({ type: 'zoneDetail', match: firstMatch, position });
  else openSheet({ type: 'zoneList', position, toleranceM });
}

/** A gesture never discards an open quick check: it edits the area, or returns to it. */
function continueQuickCheck(position: Position): void {
  if (useMapSheetStore.getState().sheets.length > 1) popSheet();
  else editAreaAt(position);
}

export function handleMapPress(scene: ZoneScene, position: Position): void {
  if (isQuickCheckOpen(useMapSheetStore.getState())) continueQuickCheck(position);
  else selectZonesAt(scene, position);
}

export function handleMapLongPress(position: Position): void {
  if (isQuickCheckOpen(useMapSheetStore.getState())) continueQuickCheck(position);
  else openQuickCheck(position);
}
