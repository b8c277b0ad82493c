import { createApiClient } from '../../src/services/api/client';
import { buildDocument, buildDrone } from '../fakes/accountFactory';
import type { StubRecords } from './records';
import { createStubApi } from './stubApi';

function createClient(records: Partial<StubRecords> = {}) {
  const stubApi = createStubApi(records);
  return { stubApi, api: createApiClient('https://api.example.org', stubApi) };
}

test('a write changes the stored record and not the fixture', async () => {
  const drone = buildDrone();
  const { api, stubApi } = createClient({ drones: [drone] });

  await api.POST('/drones/{id}/archive', { params: { path: { id: drone.id } } });

  expect(stubApi.records.drones).toMatchObject([{ archived: true }]);
  expect(drone.archived).toBe(false);
});

test('an unknown id returns notFound', async () => {
  const { api } = createClient();

  const { error } = await api.GET('/drones/{id}', { params: { path: { id: 'unknown' } } });

  expect(error?.code).toBe('notFound');
});

test('a list continues at its cursor', async () => {
  const { api } = createClient({ drones: [buildDrone(), buildDrone({ name: 'Mini' })] });
  const firstPage = await api.GET('/drones', { params: { query: { limit: 1 } } });

  const { data } = await api.GET('/drones', {
    params: { query: { cursor: firstPage.data?.nextCursor } },
  });

  expect(data).toMatchObject({ items: [{ name: 'Mini' }], nextCursor: null });
});

test('a request is recorded with its parsed body', async () => {
  const { api, stubApi } = createClient();

  await api.PATCH('/account', { body: { language: 'fr' } });

  expect(stubApi.requests).toEqual([
    { method: 'PATCH', path: '/account', query: {}, body: { language: 'fr' } },
  ]);
});

test('a document file is served with its content type', async () => {
  const { id } = buildDocument();
  const { stubApi } = createClient({
    fileByDocumentId: { [id]: new Blob(['%PDF-'], { type: 'application/pdf' }) },
  });

  const response = await stubApi.fetch(new Request(`https://api.example.org/documents/${id}/file`));

  expect(response.headers.get('Content-Type')).toBe('application/pdf');
});

test('failNextRequest fails only one request', async () => {
  const { api, stubApi } = createClient();
  stubApi.failNextRequest('GET', '/account', { status: 401, code: 'unauthenticated' });

  const first = await api.GET('/account');
  const second = await api.GET('/account');

  expect([first.response.status, second.response.status]).toEqual([401, 200]);
});

test('a network failure rejects a request that matches the path template', async () => {
  const { api, stubApi } = createClient();
  stubApi.failNextRequest('GET', '/drones/{id}', 'network');

  const result = api.GET('/drones/{id}', { params: { path: { id: 'any' } } });

  await expect(result).rejects.toThrow('Network request failed');
});
