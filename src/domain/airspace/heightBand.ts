import type { Volume } from '../../types/api';

/**
 * Whether `volume` overlaps the band from the ground to `maxHeightM`. A floor equal to `maxHeightM`
 * does not: Swiss control zones start at exactly 120 m so that a flight at 120 m is free.
 */
export function overlapsHeightBand({ lowerM, upperM }: Volume, maxHeightM: number): boolean {
  return lowerM < maxHeightM && (upperM === null || upperM >= 0);
}
