import { createFakeAdapters } from '../../dev/fakes/createFakeAdapters';
import { sendSignOut } from './pendingSignOuts';
import { createServices } from './services';
import { readSecretValue } from './storage/readSecretValue';
import { STORED_FORMATS } from './storage/storedFormats';

test('overlapping updates lose no pending token', async () => {
  const { adapters } = createFakeAdapters({ deviceState: { isOnline: false } });
  const services = createServices(adapters, 'https://api.example.org');

  await Promise.all([sendSignOut(services, 'first'), sendSignOut(services, 'second')]);

  const tokens = await readSecretValue(adapters.secureStore, STORED_FORMATS.pendingSignOuts);
  expect(tokens).toEqual(['first', 'second']);
});
