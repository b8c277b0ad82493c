import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
} from 'expo-secure-store';

import type { SecureStore } from '../adapters';

/** A backup that is restored to another iPhone does not carry the secrets with it. */
const WRITE_OPTIONS = { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secureStore: SecureStore = {
  readSecret: (key) => getItemAsync(key),
  writeSecret: (key, value) => setItemAsync(key, value, WRITE_OPTIONS),
  deleteSecret: (key) => deleteItemAsync(key),
};
