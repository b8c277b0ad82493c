import type { GeometryCollection, Topology } from 'topojson-specification';

export const CHART_FILE_NAME = 'chart.json';

export type TownRow = [name: string, longitude: number, latitude: number, population: number];

export interface ChartFile {
  world: Topology<{ countries: GeometryCollection }>;
  /** Sorted by population, descending. */
  towns: TownRow[];
}
