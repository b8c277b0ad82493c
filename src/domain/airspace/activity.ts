import type { Zone } from '../../types/api';
import { memoizeByIdentity } from '../memoize';

/** The half-open interval [startMs, endMs). */
export interface TimeWindow {
  startMs: number;
  endMs: number;
}

interface ZoneActivity {
  isActive: boolean;
  /** When `isActive` next changes; null if it never does. */
  nextChangeMs: number | null;
}

const getValidity = memoizeByIdentity(({ validFrom, validTo }: Zone): TimeWindow => ({
  startMs: validFrom === null ? -Infinity : Date.parse(validFrom),
  endMs: validTo === null ? Infinity : Date.parse(validTo),
}));

/** The server sends them sorted, and they neither overlap nor touch. */
const getInactiveWindows = memoizeByIdentity((zone: Zone): TimeWindow[] =>
  zone.inactiveIntervals.map(({ start, end }) => ({
    startMs: Date.parse(start),
    endMs: Date.parse(end),
  })),
);

/** Whether `zone` is active at `startMs` or at any later time before `endMs`. */
export function isZoneActive(zone: Zone, { startMs, endMs }: TimeWindow): boolean {
  const activeMs = findFirstActiveMs(zone, startMs);
  return activeMs !== null && (activeMs === startMs || activeMs < endMs);
}

export function isZoneExpired(zone: Zone, atMs: number): boolean {
  return zone.validTo !== null && getValidity(zone).endMs <= atMs;
}

export function getZoneActivity(zone: Zone, atMs: number): ZoneActivity {
  const activeWindow = findNextActiveWindow(zone, atMs);
  if (activeWindow === null) return { isActive: false, nextChangeMs: null };

  const { startMs, endMs } = activeWindow;
  if (startMs > atMs) return { isActive: false, nextChangeMs: startMs };
  return { isActive: true, nextChangeMs: Number.isFinite(endMs) ? endMs : null };
}

/** The first period of activity from `fromMs` on. Its `endMs` is Infinity if it never ends. */
export function findNextActiveWindow(zone: Zone, fromMs: number): TimeWindow | null {
  const startMs = findFirstActiveMs(zone, fromMs);
  if (startMs === null) return null;

  const endMs = Math.min(
    findInactiveWindowEndingAfter(zone, startMs)?.startMs ?? Infinity,
    getValidity(zone).endMs,
  );
  return { startMs, endMs };
}

function findFirstActiveMs(zone: Zone, startMs: number): number | null {
  const validMs = Math.max(startMs, getValidity(zone).startMs);
  const inactiveWindow = findInactiveWindowEndingAfter(zone, validMs);
  const activeMs =
    inactiveWindow !== undefined && inactiveWindow.startMs <= validMs
      ? inactiveWindow.endMs
      : validMs;
  return isZoneExpired(zone, activeMs) ? null : activeMs;
}

function findInactiveWindowEndingAfter(zone: Zone, timeMs: number): TimeWindow | undefined {
  return getInactiveWindows(zone).find(({ endMs }) => endMs > timeMs);
}
