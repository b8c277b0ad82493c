import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { buildPlan } from '../../dev/fakes/planFactory';
import { createRecordedFlight } from '../domain/flight-log/recordedFlight';
import { getOutboxItems } from '../store/outboxStore';
import { getPlanDetailKey } from './queryKeys';
import { createServices } from './services';
import { endSession, startSession } from './session';

const SESSION = { token: 'first-token', userId: 'first-user', email: 'first@example.org' };
const OTHER_SESSION = { token: 'other-token', userId: 'other-user', email: 'other@example.org' };
const PLAN = buildPlan();

async function createServicesWithUserData() {
  const services = createServices(createFakeAdapters().adapters, 'https://api.example.org');
  await startSession(services, SESSION);
  services.queryClient.setQueryData(getPlanDetailKey(PLAN.id), PLAN);
  await services.outbox.saveRecords([{ kind: 'planDraft', id: 'draft', body: PLAN }]);
  await services.recordedFlights.updateItems(() => [createRecordedFlight(PLAN, 'leg')]);
  return services;
}

test('ending a session removes its cached responses', async () => {
  const services = await createServicesWithUserData();

  await endSession(services);

  expect(services.queryClient.getQueryData(getPlanDetailKey(PLAN.id))).toBeUndefined();
});

test('ending a session deletes its outbox and recorded flights', async () => {
  const services = await createServicesWithUserData();

  await endSession(services);

  expect(await services.fileStore.listFileNames()).toEqual([]);
});

test("another user's sign-in removes the cached responses", async () => {
  const services = await createServicesWithUserData();

  await startSession(services, OTHER_SESSION);

  expect(services.queryClient.getQueryData(getPlanDetailKey(PLAN.id))).toBeUndefined();
});

test("another user's sign-in keeps the outbox for its owner", async () => {
  const services = await createServicesWithUserData();

  await startSession(services, OTHER_SESSION);
  await startSession(services, SESSION);

  expect(getOutboxItems()).toMatchObject([{ id: 'draft' }]);
});
