import { buildZone } from '../../../dev/fakes/zoneFactory';
import { searchZones } from './zoneSearch';

const NOW_MS = Date.parse('2026-06-15T10:00:00Z');

function searchNames(names: string[], query: string) {
  const zones = names.map((name) => buildZone({ name, sourceId: '1' }));
  return searchZones(zones, query, NOW_MS).map(({ name }) => name);
}

test.each([
  ['HOPITAL', 'Hôpital du Nord'],
  ['hôpital', 'HOPITAL DU NORD'],
  ['ho\u0302pital', 'Hôpital du Nord'],
  ['  nord   hopital ', 'Hôpital du Nord'],
  ['du nord', 'Hôpital du\u00a0Nord'],
  ["d'arlon", 'Route d’Arlon'],
  ['d’arlon', "Route d'Arlon"],
  ['d´arlon', "Route d'Arlon"],
  ['darlon', "Route d'Arlon"],
  ['strasse', 'Hauptstraße'],
  ['STRAẞE', 'Hauptstrasse'],
  ['coeur', 'Sacré-Cœur'],
  ['Œuvre', 'Oeuvre'],
  ['lodz', 'Łódź'],
  ['esch sur alzette', 'Esch-sur-Alzette'],
  ['[r 12]', '[XX][R 12] Range'],
  ['летище', 'Летище'],
])('%j finds %j', (query, name) => {
  expect(searchNames([name, 'Other'], query)).toEqual([name]);
});

test.each(['', '   ', '.*', 'airport south'])('%j finds nothing', (query) => {
  expect(searchNames(['Airport north'], query)).toEqual([]);
});

test.each(['abcd-07', 'ABCD07', 'abcd 07'])('%j finds the identifier ABCD-07', (query) => {
  const zone = buildZone({ sourceId: 'ABCD-07' });

  expect(searchZones([buildZone(), zone], query, NOW_MS)).toEqual([zone]);
});

test('results are ordered by exact name, whole word, word prefix and substring', () => {
  const expectedNames = ['Port', 'Port authority', 'Old port', 'Portal', 'Old portal', 'Airport'];

  expect(searchNames([...expectedNames].reverse(), 'port')).toEqual(expectedNames);
});

test('the shorter name comes first among equal matches', () => {
  expect(searchNames(['Port authority', 'Port east'], 'port')).toEqual([
    'Port east',
    'Port authority',
  ]);
});

test('an expired zone is not found', () => {
  expect(searchZones([buildZone({ validTo: '2026-06-15T10:00:00Z' })], 'sample', NOW_MS)).toEqual(
    [],
  );
});

test('a future zone is found', () => {
  const zone = buildZone({ validFrom: '2026-07-01T00:00:00Z' });

  expect(searchZones([zone], 'sample', NOW_MS)).toEqual([zone]);
});

test.each(['airport', 'flughafen'])('a translated zone is found by %s', (query) => {
  const zone = buildZone({
    name: 'Airport',
    translations: { de: { name: 'Flughafen', ruleText: null, schedule: null } },
  });

  expect(searchZones([zone], query, NOW_MS)).toEqual([zone]);
});
