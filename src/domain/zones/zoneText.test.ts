import { buildZone } from '../../../dev/fakes/zoneFactory';
import { getZoneName, getZoneText } from './zoneText';

const zone = buildZone({
  name: 'Airport',
  ruleText: 'No flights.',
  schedule: 'Daily',
  translations: {
    fr: { name: 'Aéroport', ruleText: 'Vols interdits.', schedule: null },
    de: { name: null, ruleText: null, schedule: 'Täglich' },
  },
});

test.each([
  ['fr', 'Aéroport'],
  ['de', 'Airport'],
  ['en', 'Airport'],
] as const)('the name in %s is "%s"', (language, expectedName) => {
  expect(getZoneName(zone, language)).toBe(expectedName);
});

test.each([
  ['fr', 'Vols interdits.', 'Daily'],
  ['de', 'No flights.', 'Täglich'],
  ['en', 'No flights.', 'Daily'],
] as const)(
  'each text in %s is the translation or else the default',
  (language, ruleText, schedule) => {
    expect(getZoneText(zone, language)).toEqual({ ruleText, schedule });
  },
);
