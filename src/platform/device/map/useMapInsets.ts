import { useMemo } from 'react';
import { Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { EdgePadding } from '../../map';

const NO_PADDING: EdgePadding = { top: 0, right: 0, bottom: 0, left: 0 };

interface MapInsets {
  /** The `mapPadding` prop that puts the attribution above `attributionOffsetPx`. */
  mapPaddingPx: EdgePadding;
  /** The edges that the native map excludes when it fits or reports bounds. */
  insetsPx: EdgePadding;
}

/** On iOS, `mapPadding` sets layout margins, which add to the safe area. */
export function useMapInsets(
  attributionOffsetPx: number,
  { isFullScreen }: { isFullScreen: boolean },
): MapInsets {
  const safeAreaInsets = useSafeAreaInsets();
  const { top, bottom } = isFullScreen && Platform.OS === 'ios' ? safeAreaInsets : NO_PADDING;

  return useMemo(() => {
    const bottomInsetPx = Math.max(attributionOffsetPx, bottom);
    return {
      mapPaddingPx: { ...NO_PADDING, bottom: bottomInsetPx - bottom },
      insetsPx: { ...NO_PADDING, top, bottom: bottomInsetPx },
    };
  }, [attributionOffsetPx, top, bottom]);
}
