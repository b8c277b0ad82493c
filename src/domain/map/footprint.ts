import type { Volume, Zone } from '../../types/api';
import type { Bounds, Ring } from '../../types/geometry';
import { getVolumeBounds } from '../airspace/airspace';
import { memoizeByIdentity } from '../memoize';

/** A horizontal shape of a zone, shared by one or more of its volumes. */
export interface Footprint {
  key: string;
  zone: Zone;
  volumes: Volume[];
  rings: Ring[];
  bounds: Bounds;
}

export const getFootprints = memoizeByIdentity((zone: Zone): Footprint[] => {
  const footprints: Footprint[] = [];
  zone.volumes.forEach((volume, volumeIndex) => {
    const rings = volume.geometry.coordinates;
    const equalFootprint = footprints.find((footprint) => arePolygonsEqual(footprint.rings, rings));
    if (equalFootprint) {
      equalFootprint.volumes.push(volume);
    } else {
      const key = `${zone.id}:${zone.revision}:${volumeIndex}`;
      footprints.push({ key, zone, volumes: [volume], rings, bounds: getVolumeBounds(volume) });
    }
  });
  return footprints;
});

function arePolygonsEqual(a: Ring[], b: Ring[]): boolean {
  return a.length === b.length && a.every((ring, index) => areRingsEqual(ring, b[index] ?? []));
}

function areRingsEqual(a: Ring, b: Ring): boolean {
  return (
    a.length === b.length &&
    a.every((position, index) => position[0] === b[index]?.[0] && position[1] === b[index]?.[1])
  );
}
