import { setImmediate } from 'node:timers/promises';

import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { createKillableFileStore } from '../../../dev/fakes/storageFaults';
import { buildCountry, buildZone } from '../../../dev/fakes/zoneFactory';
import { createAirspaceCache } from './airspaceCache';

const MORNING_DATA = {
  country: buildCountry(),
  zones: [buildZone()],
  cursor: 'first',
  dataAsOf: '2027-01-09T08:00:00Z',
  feedDefect: null,
};
const NOON = '2027-01-09T12:00:00Z';
const CHANGED_DATA = { ...MORNING_DATA, zones: [], cursor: 'second', dataAsOf: NOON };

test('a sync without zone changes advances dataAsOf without rewriting the snapshot', async () => {
  const fileStore = createMemoryFileStore();
  const cache = createAirspaceCache(fileStore);
  await cache.saveData(MORNING_DATA);

  await cache.saveData({ ...MORNING_DATA, dataAsOf: NOON });

  expect(await fileStore.listFileNames()).toContain('airspace-snapshot-v1.1.json');
  expect(await createAirspaceCache(fileStore).loadData()).toEqual({
    ...MORNING_DATA,
    dataAsOf: NOON,
  });
});

test('metadata of another cursor is ignored', async () => {
  const fileStore = createMemoryFileStore();
  await createAirspaceCache(fileStore).saveData(MORNING_DATA);

  await fileStore.writeText('airspace-metadata-v1.2.json', JSON.stringify(CHANGED_DATA));

  expect(await createAirspaceCache(fileStore).loadData()).toEqual(MORNING_DATA);
});

test('a snapshot that failed to save is written with the next sync', async () => {
  const fileStore = createMemoryFileStore();
  const cache = createAirspaceCache(fileStore);
  await cache.saveData(MORNING_DATA);
  jest.spyOn(fileStore, 'writeText').mockRejectedValueOnce(new Error('Disk full'));
  await expect(cache.saveData(CHANGED_DATA)).rejects.toThrow('Disk full');

  await cache.saveData(CHANGED_DATA);

  expect(await createAirspaceCache(fileStore).loadData()).toEqual(CHANGED_DATA);
});

test.each([
  [0, 'old', MORNING_DATA],
  [1, 'old', MORNING_DATA],
  [2, 'old', MORNING_DATA],
  [3, 'new', CHANGED_DATA],
  [4, 'new', CHANGED_DATA],
  [5, 'new', CHANGED_DATA],
  [6, 'new', CHANGED_DATA],
  [7, 'new', CHANGED_DATA],
])('a kill after %i steps of a save leaves wholly %s data', async (stepCount, _age, expected) => {
  const fileStore = createMemoryFileStore();
  const killableFileStore = createKillableFileStore(fileStore);
  const cache = createAirspaceCache(killableFileStore);
  await cache.saveData(MORNING_DATA);
  killableFileStore.killAfter(stepCount);

  void cache.saveData(CHANGED_DATA);
  await setImmediate();

  expect(killableFileStore.isKilled()).toBe(true);
  expect(await createAirspaceCache(fileStore).loadData()).toEqual(expected);
});
