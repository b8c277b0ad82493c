import { type RefObject, useEffect, useState } from 'react';
import type MapView from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';

import type { Bounds } from '../../../types/geometry';
import type { EdgePadding } from '../../map';
import { convertToCorners } from './coordinates';

interface CameraTarget {
  bounds: Bounds;
  paddingPx: EdgePadding;
}

/**
 * Returns a setter for the bounds that the camera shows once `isReady`. Until it is cleared, the
 * target is fitted again when `insetsPx` changes, because on Android that change moves the camera
 * and cancels its animation.
 */
export function useCameraTarget(
  mapRef: RefObject<MapView | null>,
  isReady: boolean,
  insetsPx: EdgePadding,
): (target: CameraTarget | null) => void {
  const [target, setTarget] = useState<CameraTarget | null>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isReady || target === null) return;
    const corners = convertToCorners(target.bounds);
    // The native map adds `insetsPx` to `edgePadding`.
    const edgePadding = {
      ...target.paddingPx,
      top: Math.max(0, target.paddingPx.top - insetsPx.top),
      bottom: Math.max(0, target.paddingPx.bottom - insetsPx.bottom),
    };

    // Within one frame, Android runs view commands before it applies a new `mapPadding`.
    const frameId = requestAnimationFrame(() =>
      mapRef.current?.fitToCoordinates(corners, { edgePadding, animated: !isMotionReduced }),
    );
    return () => cancelAnimationFrame(frameId);
  }, [mapRef, isReady, insetsPx, target, isMotionReduced]);

  return setTarget;
}
