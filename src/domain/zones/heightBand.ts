import type { HeightUnit, PublishedLimit, Volume } from '../../types/api';

export type HeightBand = Pick<Volume, 'lowerM' | 'upperM'>;

const METRES_PER_UNIT: Record<HeightUnit, number> = { m: 1, ft: 0.3048, fl: 30.48 };
const WHOLE_METRES_THRESHOLD_M = 1000;

/** Converts only the unit; the result is relative to `limit.reference`. */
export function convertLimitToMetres(limit: PublishedLimit): number {
  return limit.value * METRES_PER_UNIT[limit.unit];
}

/** For display only: a fraction of a metre matters near the ground, not at a flight level. */
export function roundHeight(heightM: number): number {
  return heightM < WHOLE_METRES_THRESHOLD_M ? heightM : Math.round(heightM);
}

/** Returns the smallest band that contains every volume. */
export function getEnclosingBand(volumes: Volume[]): HeightBand {
  const upperM = Math.max(...volumes.map((volume) => volume.upperM ?? Infinity));

  return {
    lowerM: Math.min(...volumes.map((volume) => volume.lowerM)),
    upperM: Number.isFinite(upperM) ? upperM : null,
  };
}

/** True when a limit was not published above ground, so its height above ground is an estimate. */
export function hasEstimatedLimit({ publishedLower, publishedUpper }: Volume): boolean {
  return [publishedLower, publishedUpper].some((limit) => limit && limit.reference !== 'ground');
}

/** True when a limit was published in another unit or reference than metres above ground. */
export function hasConvertedLimit(volume: Volume): boolean {
  const limits = [volume.publishedLower, volume.publishedUpper];
  return hasEstimatedLimit(volume) || limits.some((limit) => limit && limit.unit !== 'm');
}
