import {
  type Coords,
  type DoneCallback,
  GridLayer,
  layerGroup,
  type Map as LeafletMap,
} from 'leaflet';
import { useEffect, useState } from 'react';

import { HIDE_CHART_STORAGE_KEY } from '../previewApi';
import { type ChartData, loadChartData } from './chartData';
import { drawTile } from './drawTile';
import type { ChartPalette } from './palettes';
import { createTile, TILE_SIZE_PX } from './tile';
import { createTownLabels, LABEL_PANE } from './townLabels';

class ChartTileLayer extends GridLayer {
  constructor(
    private readonly chart: ChartData,
    private readonly palette: ChartPalette,
  ) {
    super({ tileSize: TILE_SIZE_PX, updateWhenIdle: false, updateWhenZooming: false });
  }

  protected override createTile(coords: Coords, done: DoneCallback): HTMLElement {
    const tile = createTile(coords);
    const { canvas } = tile.context;
    // One task per tile keeps the app responsive and skips tiles that have left the viewport.
    setTimeout(() => {
      if (!canvas.isConnected) return;
      drawTile(tile, this.chart, this.palette);
      done(undefined, canvas);
    });
    return canvas;
  }
}

interface ChartProps {
  map: LeafletMap;
  palette: ChartPalette;
  attributionOffsetPx: number;
}

/** The base map. Coasts, borders and towns are real; roads, streets and fields are generated. */
export function Chart({ map, palette, attributionOffsetPx }: ChartProps) {
  const [chart, setChart] = useState<ChartData | null>(null);

  useEffect(() => {
    if (localStorage.getItem(HIDE_CHART_STORAGE_KEY) === null) void loadChartData().then(setChart);
  }, []);

  useEffect(() => {
    if (chart === null) return;
    const tileLayer = new ChartTileLayer(chart, palette).addTo(map);
    return () => {
      tileLayer.remove();
    };
  }, [map, chart, palette]);

  useEffect(() => {
    if (chart === null) return;
    const labelPane = map.createPane(LABEL_PANE);
    const labelLayer = layerGroup().addTo(map);
    const updateLabels = () => {
      labelLayer.clearLayers();
      const labels = createTownLabels(map, chart, palette.label, attributionOffsetPx);
      for (const label of labels) label.addTo(labelLayer);
    };

    updateLabels();
    map.on('moveend', updateLabels);
    return () => {
      map.off('moveend', updateLabels);
      labelLayer.remove();
      labelPane.remove();
    };
  }, [map, chart, palette, attributionOffsetPx]);

  return null;
}
