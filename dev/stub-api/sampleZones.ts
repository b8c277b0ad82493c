import type { Zone } from '../../src/types/api';
import { buildRectangle, buildVolume, buildZone } from '../fakes/zoneFactory';

export const SAMPLE_ZONES: Zone[] = [
  buildZone({ name: 'Sample city centre', ruleText: 'Drone flights are prohibited.' }),
  buildZone({
    name: 'Sample airport',
    restriction: 'approvalRequired',
    ruleText: 'Flights need an approval.',
    atsCoordination: true,
    critical: false,
    volumes: [buildVolume({ geometry: buildRectangle([6.16, 49.6, 6.27, 49.66]) })],
  }),
  buildZone({
    name: 'Sample nature reserve',
    restriction: 'conditional',
    ruleText: 'Stay at least 50 m above the ground.',
    critical: false,
    volumes: [buildVolume({ geometry: buildRectangle([6.06, 49.65, 6.09, 49.67]) })],
  }),
];
