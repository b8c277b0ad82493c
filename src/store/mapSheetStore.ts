import { create } from 'zustand';

import { getZoneBounds } from '../domain/airspace/airspace';
import type { ZoneMatch } from '../domain/airspace/check';
import {
  type AreaShape,
  convertToAreaDraft,
  createAreaDraft,
  createDefaultArea,
  DEFAULT_RADIUS_M,
  getEditingBounds,
  validateAreaDraft,
} from '../domain/flight/areaDraft';
import { getBoundsCenter, getPositionsBounds, intersectsBounds } from '../domain/geometry/bounds';
import type { Area } from '../types/api';
import type { Position } from '../types/geometry';
import { showBounds, useCameraStore } from './cameraStore';
import { setAreaDraft, updateAreaDraft, useFlightStore } from './flightStore';
import { useLocationStore } from './locationStore';

export type MapSheet =
  | { type: 'quickCheck' }
  | { type: 'zoneList'; position: Position; toleranceM: number }
  | { type: 'zoneDetail'; match: ZoneMatch; position?: Position };

interface MapSheetState {
  /** The last sheet is visible; going back reveals the one before it. */
  sheets: MapSheet[];
  isExpanded: boolean;
  /** The measured height of the zone list's content. */
  zoneListHeightPx?: number;
}

export const useMapSheetStore = create<MapSheetState>(() => ({ sheets: [], isExpanded: true }));

/** Also true while a zone's detail covers the check. */
export function isQuickCheckOpen({ sheets }: MapSheetState): boolean {
  return sheets[0]?.type === 'quickCheck';
}

function showAreaDraft(): void {
  const { areaDraft } = useFlightStore.getState();
  const area = areaDraft && validateAreaDraft(areaDraft).area;
  if (area) showBounds(getEditingBounds(area));
}

/** Moves the camera to the area, position or zone that the visible sheet is about. */
export function showSheetSubject(): void {
  const sheet = useMapSheetStore.getState().sheets.at(-1);
  if (sheet?.type === 'quickCheck') showAreaDraft();
  if (sheet?.type === 'zoneList') showBounds(getEditingBounds(createDefaultArea(sheet.position)));
  if (sheet?.type === 'zoneDetail') showBounds(getZoneBounds(sheet.match.zone));
}

/** The position of the tap on the map that opened the sheets, if a tap did. */
export function getTappedPosition(): Position | undefined {
  const [firstSheet] = useMapSheetStore.getState().sheets;
  return firstSheet?.type === 'quickCheck' ? undefined : firstSheet?.position;
}

function setSheets(sheets: MapSheet[], isExpanded = true): void {
  useMapSheetStore.setState({ sheets, isExpanded });
  if (!sheets.some((sheet) => sheet.type === 'quickCheck')) setAreaDraft(null);
  showSheetSubject();
}

export function pushZoneDetail(match: ZoneMatch): void {
  setSheets([...useMapSheetStore.getState().sheets, { type: 'zoneDetail', match }]);
}

export function popSheet(): void {
  setSheets(useMapSheetStore.getState().sheets.slice(0, -1));
}

export function openSheet(sheet: MapSheet): void {
  setSheets([sheet]);
}

export function closeSheets(): void {
  setSheets([]);
}

export function setSheetExpanded(isExpanded: boolean): void {
  if (isExpanded === useMapSheetStore.getState().isExpanded) return;
  useMapSheetStore.setState({ isExpanded });
  if (isExpanded) showSheetSubject();
}

export function setZoneListHeight(zoneListHeightPx: number): void {
  useMapSheetStore.setState({ zoneListHeightPx });
  showSheetSubject();
}

/** A polygon starts with the sheet collapsed, which leaves room to draw. */
export function openQuickCheck(
  center: Position,
  { shape = 'circle', radiusM = DEFAULT_RADIUS_M }: { shape?: AreaShape; radiusM?: number } = {},
): void {
  setAreaDraft(createAreaDraft(shape, center, radiusM));
  setSheets([{ type: 'quickCheck' }], shape === 'circle');
}

export function openAreaCheck(area: Area): void {
  setAreaDraft(convertToAreaDraft(area));
  setSheets([{ type: 'quickCheck' }]);
}

/** Checks the user's position if the map shows it, and otherwise the center of the map. */
export function openQuickCheckInView(): void {
  const { viewport } = useCameraStore.getState();
  if (viewport === null) return;
  const { fix } = useLocationStore.getState();
  const isUserInView = fix && intersectsBounds(viewport.bounds, getPositionsBounds([fix.position]));
  openQuickCheck(isUserInView ? fix.position : getBoundsCenter(viewport.bounds));
}

export function changeAreaShape(shape: AreaShape): void {
  useMapSheetStore.setState({ isExpanded: shape === 'circle' });
  // Until the polygon has an outline, the camera stays on the circle that it replaces.
  showAreaDraft();
  updateAreaDraft((draft) => ({ ...draft, shape }));
  showAreaDraft();
}
