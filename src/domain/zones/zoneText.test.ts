import { buildZone } from '../../../dev/fakes/zoneFactory';
import { getZoneText } from './zoneText';

const zone = buildZone({
  name: 'Airport',
  ruleText: 'No flights.',
  translations: {
    fr: { name: 'Aéroport', ruleText: 'Vols interdits.' },
    de: { name: 'Flughafen', ruleText: null },
  },
});

test.each([
  ['fr', 'Aéroport', 'Vols interdits.'],
  ['de', 'Flughafen', 'No flights.'],
  ['en', 'Airport', 'No flights.'],
] as const)(
  'each text in %s is the translation or else the default',
  (language, name, ruleText) => {
    expect(getZoneText(zone, language)).toEqual({ name, ruleText });
  },
);
