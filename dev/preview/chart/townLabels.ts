import type { Bounds, Map as LeafletMap, Marker } from 'leaflet';
import { bounds, CRS, divIcon, marker, point as leafletPoint } from 'leaflet';

import type { ChartData, Town } from './chartData';

export const LABEL_PANE = 'labels';

const CHARACTER_WIDTH_EM = 0.6;
const LABEL_MARGIN_PX = 24;
const STATUS_BAR_CLEARANCE_PX = 60;
const ATTRIBUTION_CLEARANCE_PX = 42;
/** Bounds the collision tests at country zoom, where the viewport holds thousands of towns. */
const MAX_CANDIDATE_COUNT = 70;

function getFontSizePx({ population }: Town): number {
  if (population >= 500_000) return 14;
  return population >= 60_000 ? 13 : 11;
}

function createLabelElement(town: Town, color: string): HTMLElement {
  const element = document.createElement('span');
  // Rendered by CSS from the attribute, so that tests do not match town names as the app's text.
  element.dataset.townName = town.name;
  element.ariaHidden = 'true';
  element.style.color = color;
  element.style.fontSize = `${getFontSizePx(town)}px`;
  return element;
}

/** Labels the towns in the viewport, most populous first, skipping those that would collide. */
export function createTownLabels(
  map: LeafletMap,
  chart: ChartData,
  color: string,
  attributionOffsetPx: number,
): Marker[] {
  const southWest = CRS.EPSG3857.project(map.getBounds().getSouthWest());
  const northEast = CRS.EPSG3857.project(map.getBounds().getNorthEast());
  const towns = chart.towns.findIntersecting([southWest.x, southWest.y, northEast.x, northEast.y]);
  const uncoveredBox = bounds(
    [0, STATUS_BAR_CLEARANCE_PX],
    map.getSize().subtract([0, attributionOffsetPx + ATTRIBUTION_CLEARANCE_PX]),
  );

  const occupiedBoxes: Bounds[] = [];
  const labels: Marker[] = [];
  for (const town of towns.slice(0, MAX_CANDIDATE_COUNT)) {
    const latLng = CRS.EPSG3857.unproject(leafletPoint(town.center));
    const center = map.latLngToContainerPoint(latLng);
    const halfSize = leafletPoint(town.name.length * CHARACTER_WIDTH_EM, 1).multiplyBy(
      getFontSizePx(town) / 2,
    );
    const paddedHalfSize = halfSize.add([LABEL_MARGIN_PX / 2, LABEL_MARGIN_PX]);
    const textBox = bounds(center.subtract(halfSize), center.add(halfSize));
    const paddedBox = bounds(center.subtract(paddedHalfSize), center.add(paddedHalfSize));
    if (!uncoveredBox.contains(textBox)) continue;
    if (occupiedBoxes.some((box) => box.overlaps(paddedBox))) continue;

    occupiedBoxes.push(paddedBox);
    const html = createLabelElement(town, color);
    const icon = divIcon({ html, className: 'town-label', iconSize: [0, 0] });
    labels.push(marker(latLng, { icon, pane: LABEL_PANE, interactive: false, keyboard: false }));
  }
  return labels;
}
