import { setImmediate } from 'node:timers/promises';

import { createFakeAdapters } from '../../../dev/fakes/createFakeAdapters';
import { buildZone } from '../../../dev/fakes/zoneFactory';
import { buildZoneDelta } from '../../../dev/stub-api/records';
import { createStubApi } from '../../../dev/stub-api/stubApi';
import { clearAirspaceData, useAirspaceStore } from '../../store/airspaceStore';
import { createServices } from '../services';
import { discardAirspace, syncAirspace } from './airspaceSync';

beforeEach(clearAirspaceData);

function createTestServices() {
  const api = createStubApi({ zoneDelta: buildZoneDelta({ zones: [buildZone()] }) });
  const { adapters } = createFakeAdapters({ fetch: api.fetch });
  return { api, services: createServices(adapters, 'https://api.example.org') };
}

test.each(['/country', '/zones'])('a sync changes nothing if GET %s fails', async (path) => {
  const { api, services } = createTestServices();
  api.failNextRequest('GET', path, 'network');

  await expect(syncAirspace(services)).rejects.toThrow('code=network');

  expect(useAirspaceStore.getState().data).toBeNull();
});

test('a discard deletes the cached zones', async () => {
  const { services } = createTestServices();
  await syncAirspace(services);

  discardAirspace(services);
  await setImmediate();

  expect(await services.airspaceCache.loadData()).toBeNull();
});

test('a discard turns a running sync into a full download', async () => {
  const { api, services } = createTestServices();
  await syncAirspace(services);
  const sync = syncAirspace(services);

  discardAirspace(services);
  await sync;

  expect(api.requests.findLast(({ path }) => path === '/zones')?.query).toEqual({});
});
