import type { StoreApi } from 'zustand';

import type { FileStore, Unsubscribe } from '../../platform/adapters';
import { createDurableFile } from './durableFile';

/** Restores `store` from the file `name`, then saves each change until unsubscribed. */
export async function persistStore<State extends object>(
  store: StoreApi<State>,
  fileStore: FileStore,
  name: string,
  onWriteError: () => void,
): Promise<Unsubscribe> {
  const file = createDurableFile<State>(fileStore, name);
  const savedState = await file.readValue();
  if (savedState !== null) store.setState(savedState);

  return store.subscribe((state) => {
    file.writeValue(state).catch(onWriteError);
  });
}
