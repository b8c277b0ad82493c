import type { SecureStore } from '../../../src/platform/adapters';

export const SECRET_KEY_PREFIX = 'clearway-preview-secret:';

export const localStorageSecureStore: SecureStore = {
  readSecret: async (key) => localStorage.getItem(SECRET_KEY_PREFIX + key),
  writeSecret: async (key, value) => localStorage.setItem(SECRET_KEY_PREFIX + key, value),
  deleteSecret: async (key) => localStorage.removeItem(SECRET_KEY_PREFIX + key),
};
