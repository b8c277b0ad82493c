import type { Volume } from '../../types/api';

export type HeightBand = Pick<Volume, 'lowerM' | 'upperM'>;

/** Returns the smallest band that contains every volume. */
export function getEnclosingBand(volumes: Volume[]): HeightBand {
  const upperM = Math.max(...volumes.map((volume) => volume.upperM ?? Infinity));

  return {
    lowerM: Math.min(...volumes.map((volume) => volume.lowerM)),
    upperM: Number.isFinite(upperM) ? upperM : null,
  };
}

/** True when a limit was published above sea level, so its height above ground is an estimate. */
export function hasEstimatedLimit({ publishedLower, publishedUpper }: Volume): boolean {
  return [publishedLower, publishedUpper].some((limit) => limit && limit.reference !== 'ground');
}

/** True when a limit was published in another unit or reference than metres above ground. */
export function hasConvertedLimit(volume: Volume): boolean {
  const limits = [volume.publishedLower, volume.publishedUpper];
  return hasEstimatedLimit(volume) || limits.some((limit) => limit && limit.unit !== 'm');
}
