import { type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import { usePositionCheck } from '../../hooks/usePositionCheck';
import type { MapHandle } from '../../platform/map';
import { getSurroundingBounds, showBounds, useCameraStore } from '../../store/cameraStore';
import { showSheetSubject, useMapSheetStore } from '../../store/mapSheetStore';
import type { Bounds } from '../../types/geometry';
import { useSheetHeights } from '../ui/Sheet';
import { useScreenInsets } from '../ui/useScreenInsets';

const TOP_CONTROLS_HEIGHT_PX = 44;
/** Fits a card of three lines, so that a new verdict does not move the map. */
const MIN_POSITION_CARD_HEIGHT_PX = 92;
const MARGIN_PX = 12;
const SIDE_MARGIN_PX = 32;

/** The height at the bottom of the map that a sheet, or the tab bar and position card, cover. */
export function useCoveredMapHeightPx(): number {
  const { sheets, isExpanded, zoneListHeightPx } = useMapSheetStore();
  const contentHeightPx = sheets.at(-1)?.type === 'zoneList' ? zoneListHeightPx : undefined;
  const { collapsedPx, expandedPx } = useSheetHeights(contentHeightPx);
  const { aboveTabBarPx } = useScreenInsets();
  const cardHeightPx = useCameraStore((state) =>
    Math.max(state.positionCardHeightPx, MIN_POSITION_CARD_HEIGHT_PX),
  );

  if (sheets.length === 0) return aboveTabBarPx + cardHeightPx;
  return isExpanded ? expandedPx : collapsedPx;
}

/** Fits each camera target into the uncovered part of the map that receives the returned ref. */
export function useCameraTarget(
  target: { bounds: Bounds } | null,
  coveredHeightPx: number,
): RefObject<MapHandle | null> {
  const mapRef = useRef<MapHandle>(null);
  const { topPx } = useScreenInsets();

  const fitBounds = useEffectEvent((bounds: Bounds) => {
    mapRef.current?.fitBounds(bounds, {
      top: topPx + TOP_CONTROLS_HEIGHT_PX + MARGIN_PX,
      right: SIDE_MARGIN_PX,
      bottom: coveredHeightPx + MARGIN_PX,
      left: SIDE_MARGIN_PX,
    });
  });

  useEffect(() => {
    if (target !== null) fitBounds(target.bounds);
  }, [target]);

  return mapRef;
}

export function useMapCamera(): RefObject<MapHandle | null> {
  const target = useCameraStore((state) => state.target);
  const { height: windowHeightPx } = useWindowDimensions();

  // Unfolding a phone or splitting its screen changes the part of the map that a sheet covers.
  useEffect(() => showSheetSubject(), [windowHeightPx]);

  return useCameraTarget(target, useCoveredMapHeightPx());
}

/** Moves from the capital to the user's first fix inside the country, unless a target was set. */
export function useInitialCentering(): void {
  const positionCheck = usePositionCheck();

  useEffect(() => {
    if (positionCheck === null || useCameraStore.getState().target !== null) return;
    if (positionCheck.result.unavailableReason === 'outsideCoverage') return;
    showBounds(getSurroundingBounds(positionCheck.center));
  }, [positionCheck]);
}
