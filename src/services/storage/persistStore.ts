import type { StoreApi } from 'zustand';

import type { FileStore, Unsubscribe } from '../../platform/adapters';
import { createDurableFile } from './durableFile';
import type { StoredFormat } from './storedFormats';

/** Restores `store` from its file, then saves each change until unsubscribed. */
export async function persistStore<State extends object>(
  store: StoreApi<State>,
  fileStore: FileStore,
  format: StoredFormat<NoInfer<State>>,
  onWriteError: () => void,
): Promise<Unsubscribe> {
  const file = createDurableFile<State>(fileStore, format);
  const savedState = await file.readValue();
  if (savedState !== null) store.setState(savedState);

  return store.subscribe((state) => {
    file.writeValue(state).catch(onWriteError);
  });
}
