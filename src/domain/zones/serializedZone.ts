import type { Volume, Zone } from '../../types/api';
import {
  deserializePolygon,
  type SerializedPolygon,
  serializePolygon,
} from '../geometry/lazyPolygon';

interface SerializedVolume extends Omit<Volume, 'geometry'> {
  geometry: SerializedPolygon;
}

/** A zone in the cache file. */
export interface SerializedZone extends Omit<Zone, 'volumes'> {
  volumes: SerializedVolume[];
}

export function serializeZone(zone: Zone): SerializedZone {
  const volumes = zone.volumes.map((volume) => ({
    ...volume,
    geometry: serializePolygon(volume.geometry),
  }));
  return { ...zone, volumes };
}

export function deserializeZone(zone: SerializedZone, onCorrupt: () => void): Zone {
  const volumes = zone.volumes.map((volume) => ({
    ...volume,
    geometry: deserializePolygon(volume.geometry, onCorrupt),
  }));
  return { ...zone, volumes };
}
