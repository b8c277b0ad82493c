/** Pseudorandom values that depend only on position, so that adjacent tiles agree. */
import { createNoise2D } from 'simplex-noise';

import type { Point } from './planarGeometry';

/** Returns a value in [0, 1). */
export function hashIntegers(...integers: number[]): number {
  let hash = 0x9e3779b9;
  for (const integer of integers) {
    hash = Math.imul(hash ^ integer, 0x85ebca6b);
    hash = Math.imul(hash ^ (hash >>> 13), 0xc2b2ae35);
    hash ^= hash >>> 16;
  }
  return (hash >>> 0) / 2 ** 32;
}

let seedIndex = 0;
const simplexNoise = createNoise2D(() => hashIntegers(seedIndex++));

/** Returns a value in [-1, 1] that varies smoothly over `wavelengthM`. */
export function sampleNoise([x, y]: Point, wavelengthM: number): number {
  return simplexNoise(x / wavelengthM, y / wavelengthM);
}

/** Moves `point` by up to `amplitudeM` on each axis, which turns straight lines into curves. */
export function displacePoint([x, y]: Point, wavelengthM: number, amplitudeM: number): Point {
  return [
    x + amplitudeM * sampleNoise([x, y], wavelengthM),
    y + amplitudeM * sampleNoise([y, -x], wavelengthM),
  ];
}
