import { buildZone } from '../../../dev/fakes/zoneFactory';
import { getZoneLayer } from './zoneLayer';

test.each([
  ['geozone', 'prohibited', 'prohibited'],
  ['notam', 'prohibited', 'prohibited'],
  ['geozone', 'approvalRequired', 'approvalRequired'],
  ['temporary', 'conditional', 'approvalRequired'],
  ['notam', 'approvalRequired', 'notice'],
  ['permanent', 'info', 'notice'],
] as const)('kind %s with restriction %s is in layer %s', (kind, restriction, expectedLayer) => {
  expect(getZoneLayer(buildZone({ kind, restriction }))).toBe(expectedLayer);
});
