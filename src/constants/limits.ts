// server/clearway/checks/limits.py holds the same values for the server.
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

export const MIN_RADIUS_M = 50;
export const MAX_RADIUS_M = 5_000;

export const MIN_HEIGHT_M = 1;
export const MAX_HEIGHT_M = 120;

export const MAX_FLIGHT_DURATION_MS = 12 * millisecondsInHour;
export const MAX_START_LEAD_TIME_MS = 90 * millisecondsInDay;

export const MIN_POLYGON_VERTEX_COUNT = 3;
export const MAX_POLYGON_VERTEX_COUNT = 100;
/** Rounding gives collinear vertices a small non-zero area. */
export const MIN_POLYGON_AREA_M2 = 1;
/** The longer side of the bounding box. */
export const MAX_POLYGON_EXTENT_M = 20_000;
