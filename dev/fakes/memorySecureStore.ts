import type { SecureStore } from '../../src/platform/adapters';

export function createMemorySecureStore(): SecureStore {
  const secretByKey = new Map<string, string>();

  return {
    readSecret: async (key) => secretByKey.get(key) ?? null,
    async writeSecret(key, value) {
      secretByKey.set(key, value);
    },
    async deleteSecret(key) {
      secretByKey.delete(key);
    },
  };
}
