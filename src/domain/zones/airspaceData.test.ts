import { buildZone } from '../../../dev/fakes/zoneFactory';
import { applyZoneDelta } from './airspaceData';

const PRISON = buildZone({ name: 'Prison' });
const CRANE = buildZone({ name: 'Crane' });
const EMPTY_DELTA = { reset: false, zones: [], removedIds: [] };

test('adds a new zone', () => {
  expect(applyZoneDelta([PRISON], { ...EMPTY_DELTA, zones: [CRANE] })).toEqual([PRISON, CRANE]);
});

test('replaces a changed zone', () => {
  const changedZone = { ...PRISON, revision: 2 };

  expect(applyZoneDelta([PRISON], { ...EMPTY_DELTA, zones: [changedZone] })).toEqual([changedZone]);
});

test('drops a removed zone', () => {
  expect(applyZoneDelta([PRISON, CRANE], { ...EMPTY_DELTA, removedIds: [CRANE.id] })).toEqual([
    PRISON,
  ]);
});

test('a reset drops every zone that it does not contain', () => {
  expect(applyZoneDelta([PRISON], { ...EMPTY_DELTA, reset: true, zones: [CRANE] })).toEqual([
    CRANE,
  ]);
});

test('an empty delta keeps the identity of the list', () => {
  const zones = [PRISON];

  expect(applyZoneDelta(zones, EMPTY_DELTA)).toBe(zones);
});
