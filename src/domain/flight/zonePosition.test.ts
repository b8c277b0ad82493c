import { buildRectangle, buildVolume } from '../../../dev/fakes/zoneFactory';
import { findPositionInVolumes } from './zonePosition';

const VOLUMES_WITH_HOLE = [buildVolume({ geometry: buildRectangle([0, 0, 10, 10], [1, 2, 6, 8]) })];

test('keeps a preferred position that is inside a volume', () => {
  expect(findPositionInVolumes(VOLUMES_WITH_HOLE, [9, 9])).toEqual([9, 9]);
});

test('replaces a preferred position that is in a hole', () => {
  expect(findPositionInVolumes(VOLUMES_WITH_HOLE, [3, 3])).toEqual([8, 5]);
});

test('avoids a hole at the center of the bounds', () => {
  expect(findPositionInVolumes(VOLUMES_WITH_HOLE)).toEqual([8, 5]);
});
