import type { StoreApi } from 'zustand';

import type { FileStore } from '../../platform/adapters';
import { createDurableFile, type DurableFile } from './durableFile';
import { createTaskQueue } from './taskQueue';

/** A durable list with one file for each user. */
export interface UserList<Item> {
  /** Loads the list of `userId`. Null unloads the current one and leaves it on disk. */
  selectUser: (userId: string | null) => Promise<void>;
  /** Resolves once the result of `update` is on disk. Returning `items` skips the write. */
  updateItems: (update: (items: Item[]) => Item[]) => Promise<void>;
  clearItems: () => Promise<void>;
}

/** `store` changes only after a write has succeeded. */
export function createUserList<Item>(
  fileStore: FileStore,
  name: string,
  store: StoreApi<{ items: Item[] }>,
): UserList<Item> {
  const enqueueTask = createTaskQueue();
  let file: DurableFile<Item[]> | null = null;

  return {
    selectUser: (userId) =>
      enqueueTask(async () => {
        store.setState({ items: [] });
        file = userId === null ? null : createDurableFile(fileStore, `${name}-${userId}`);
        store.setState({ items: (await file?.readValue()) ?? [] });
      }),
    updateItems: (update) =>
      enqueueTask(async () => {
        const items = update(store.getState().items);
        if (items === store.getState().items) return;
        if (file === null) throw new Error(`The list name=${name} has no selected user`);
        await file.writeValue(items);
        store.setState({ items });
      }),
    clearItems: () =>
      enqueueTask(async () => {
        await file?.deleteValue();
        store.setState({ items: [] });
      }),
  };
}
