import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../adapters';
import { fileStore } from './fileStore';

/** The iOS keychain survives an uninstall and this file does not, so a reinstall starts empty. */
const INSTALLATION_MARKER = 'secure-store-in-use';

/** A backup that is restored to another iPhone does not carry the secrets with it. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  async readSecret(key) {
    const fileNames = await fileStore.listFileNames();
    return fileNames.includes(INSTALLATION_MARKER) ? getItemAsync(key) : null;
  },
  async writeSecret(key, value) {
    await setItemAsync(key, value, WRITE_OPTIONS);
    await fileStore.writeText(INSTALLATION_MARKER, '');
  },
  deleteSecret: (key) => deleteItemAsync(key),
};
