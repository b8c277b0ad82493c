import Flatbush from 'flatbush';
import type { Position } from 'geojson';
import { CRS, latLng } from 'leaflet';
import { feature, mesh } from 'topojson-client';

import { CHART_FILE_NAME, type ChartFile, type TownRow } from './chartFile';
import { type Box, expandBox, getBoundingBox, type Point } from './planarGeometry';

const MIN_CITY_POPULATION = 20_000;
const MIN_TOWN_POPULATION = 1_200;
const BUILT_UP_AREA_PER_PERSON_M2 = 750;

export interface Town {
  name: string;
  center: Point;
  population: number;
  radiusM: number;
}

export interface SpatialIndex<Item> {
  /** Returns the items in the order in which they were indexed. */
  findIntersecting(box: Box): Item[];
  findNearest(point: Point, count: number): Item[];
}

export interface ChartData {
  landRings: SpatialIndex<Point[]>;
  borders: SpatialIndex<Point[]>;
  /** Indexed by their built-up area, in descending order of population. */
  towns: SpatialIndex<Town>;
  /** The towns of at least MIN_CITY_POPULATION. */
  cities: SpatialIndex<Town>;
}

function createSpatialIndex<Item>(items: Item[], getBox: (item: Item) => Box): SpatialIndex<Item> {
  const flatbush = new Flatbush(items.length);
  for (const item of items) flatbush.add(...getBox(item));
  flatbush.finish();

  const getItems = (indexes: number[]) => indexes.map((index) => items[index]!);
  return {
    findIntersecting: (box) => getItems(flatbush.search(...box).sort((a, b) => a - b)),
    findNearest: (point, count) => getItems(flatbush.neighbors(...point, count)),
  };
}

function projectPosition([longitude, latitude]: Position): Point {
  const { x, y } = CRS.EPSG3857.project(latLng(latitude!, longitude!));
  return [x, y];
}

/** Shifts longitudes by 360° where needed to keep a line that crosses the antimeridian continuous. */
function projectLine(positions: Position[]): Point[] {
  let previousLongitude = positions[0]![0]!;
  return positions.map(([longitude, latitude]) => {
    previousLongitude = longitude! + 360 * Math.round((previousLongitude - longitude!) / 360);
    return projectPosition([previousLongitude, latitude!]);
  });
}

function parseTown([name, longitude, latitude, population]: TownRow): Town {
  const areaM2 = Math.max(population, MIN_TOWN_POPULATION) * BUILT_UP_AREA_PER_PERSON_M2;
  const center = projectPosition([longitude, latitude]);
  return { name, center, population, radiusM: Math.sqrt(areaM2 / Math.PI) };
}

function getTownBox({ center, radiusM }: Town): Box {
  return expandBox([...center, ...center], 2 * radiusM);
}

async function fetchChartData(): Promise<ChartData> {
  const response = await fetch(`/${CHART_FILE_NAME}`);
  const { world, towns: townRows }: ChartFile = await response.json();

  const landRings = feature(world, world.objects.countries).features.flatMap(({ geometry }) => {
    if (geometry.type === 'Polygon') return geometry.coordinates;
    return geometry.type === 'MultiPolygon' ? geometry.coordinates.flat() : [];
  });
  const borders = mesh(world, world.objects.countries, (first, second) => first !== second);
  const towns = townRows.map(parseTown);
  const cities = towns.filter((town) => town.population >= MIN_CITY_POPULATION);

  return {
    landRings: createSpatialIndex(landRings.map(projectLine), getBoundingBox),
    borders: createSpatialIndex(borders.coordinates.map(projectLine), getBoundingBox),
    towns: createSpatialIndex(towns, getTownBox),
    cities: createSpatialIndex(cities, getTownBox),
  };
}

let chartDataPromise: Promise<ChartData> | undefined;

export function loadChartData(): Promise<ChartData> {
  chartDataPromise ??= fetchChartData();
  return chartDataPromise;
}
