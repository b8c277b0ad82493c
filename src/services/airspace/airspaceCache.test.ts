import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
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

  await fileStore.writeText(
    'airspace-metadata-v1.2.json',
    JSON.stringify({ cursor: 'second', dataAsOf: NOON }),
  );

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
