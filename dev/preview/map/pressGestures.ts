import type { LeafletMouseEvent, Map as LeafletMap } from 'leaflet';

import type { Unsubscribe } from '../../../src/platform/adapters';
import type { MapViewProps } from '../../../src/platform/map';
import { LONG_PRESS_DURATION_MS } from '../previewApi';
import { convertToPosition } from './coordinates';

/** Reports each press once, as either a press or a long press, for both mouse and touch. */
export function watchPressGestures(
  map: LeafletMap,
  { onPress, onLongPress }: Required<Pick<MapViewProps, 'onPress' | 'onLongPress'>>,
): Unsubscribe {
  let timeoutId: number | undefined;
  let isLongPress = false;

  function cancelLongPress(): void {
    window.clearTimeout(timeoutId);
  }

  function scheduleLongPress(event: PointerEvent): void {
    cancelLongPress();
    isLongPress = false;
    const isMarkerDrag = (event.target as Element).closest('.leaflet-marker-draggable') !== null;
    if (!event.isPrimary || event.button !== 0 || isMarkerDrag) return;

    timeoutId = window.setTimeout(() => {
      isLongPress = true;
      onLongPress(convertToPosition(map.mouseEventToLatLng(event)));
    }, LONG_PRESS_DURATION_MS);
  }

  function suppressClickAfterLongPress(event: MouseEvent): void {
    if (isLongPress) event.stopPropagation();
  }

  function handleClick(event: LeafletMouseEvent): void {
    onPress(convertToPosition(event.latlng));
  }

  const abortController = new AbortController();
  const options = { signal: abortController.signal, capture: true };
  const mapHandlers = { click: handleClick, dragstart: cancelLongPress };
  map.getContainer().addEventListener('pointerdown', scheduleLongPress, options);
  map.getContainer().addEventListener('click', suppressClickAfterLongPress, options);
  map.getContainer().addEventListener('contextmenu', (event) => event.preventDefault(), options);
  window.addEventListener('pointerup', cancelLongPress, options);
  window.addEventListener('pointercancel', cancelLongPress, options);
  map.on(mapHandlers);

  return () => {
    cancelLongPress();
    abortController.abort();
    map.off(mapHandlers);
  };
}
