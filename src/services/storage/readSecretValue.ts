import type { SecureStore } from '../../platform/adapters';
import { parseJson } from './parseJson';
import type { StoredFormat } from './storedFormats';

/** Returns null for a missing or corrupt secret. */
export async function readSecretValue<Value>(
  secureStore: SecureStore,
  { name, schema }: StoredFormat<Value>,
): Promise<Value | null> {
  const text = await secureStore.readSecret(name);
  return text === null ? null : (schema.safeParse(parseJson(text)).data ?? null);
}
