import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { fileStore } from './fileStore';
import { secureStore } from './secureStore';

jest.mock('./fileStore', () => ({
  fileStore: jest.requireActual('../../../dev/fakes/memoryFileStore').createMemoryFileStore(),
}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'thisDeviceOnly',
  deleteItemAsync: jest.fn(),
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('writes a secret that a backup cannot carry to another device', async () => {
  await secureStore.writeSecret('session', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: 'thisDeviceOnly',
  });
});

test('reads the secret of a key', async () => {
  jest.mocked(getItemAsync).mockImplementation(async (key) => `value of ${key}`);
  await secureStore.writeSecret('session', 'token');

  expect(await secureStore.readSecret('session')).toBe('value of session');
});

test('ignores a secret that an earlier installation left in the keychain', async () => {
  jest.mocked(getItemAsync).mockResolvedValue('token');
  jest.spyOn(fileStore, 'listFileNames').mockResolvedValueOnce([]);

  expect(await secureStore.readSecret('session')).toBeNull();
});

test('deletes the secret of a key', async () => {
  await secureStore.deleteSecret('session');

  expect(deleteItemAsync).toHaveBeenCalledWith('session');
});
