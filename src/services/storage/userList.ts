import type { StoreApi } from 'zustand';

import type { FileStore } from '../../platform/adapters';
import { type ListFile, openListFile } from './listFile';
import type { StoredFormat } from './storedFormats';
import { createTaskQueue } from './taskQueue';

export interface UserListState<Item> {
  items: Item[];
  /** True from a load that may have missed saved items until `acknowledgeIncompleteLoad`. */
  isIncomplete: boolean;
}

/** A durable list with one file for each user. */
export interface UserList<Item> {
  /** Loads the list of `userId`. Null unloads the current one and leaves it on disk. */
  selectUser: (userId: string | null) => Promise<void>;
  /** Resolves once the result of `update` is on disk. Returning `items` skips the write. */
  updateItems: (update: (items: Item[]) => Item[]) => Promise<void>;
  clearItems: () => Promise<void>;
  /** Rewrites an incomplete list, so that the next load does not report it again. */
  acknowledgeIncompleteLoad: () => Promise<void>;
}

/** `store` changes only after a write has succeeded. */
export function createUserList<Item>(
  fileStore: FileStore,
  { name, schema }: StoredFormat<Item[]>,
  store: StoreApi<UserListState<Item>>,
  getItemId: (item: Item) => string,
): UserList<Item> {
  const enqueueTask = createTaskQueue();
  let selectedUserId: string | null = null;
  let file: ListFile<Item> | null = null;

  async function loadItems(): Promise<void> {
    if (selectedUserId === null) return;
    file = await openListFile(fileStore, { name: `${name}-${selectedUserId}`, schema }, getItemId);
    store.setState({ items: file?.initialItems ?? [], isIncomplete: file?.isIncomplete ?? true });
  }

  return {
    selectUser: (userId) =>
      enqueueTask(async () => {
        selectedUserId = userId;
        file = null;
        store.setState({ items: [], isIncomplete: false });
        await loadItems();
      }),
    updateItems: (update) =>
      enqueueTask(async () => {
        if (file === null) await loadItems();
        const items = update(store.getState().items);
        if (items === store.getState().items) return;
        if (file === null) throw new Error(`Cannot open name=${name} for userId=${selectedUserId}`);
        await file.writeItems(items);
        store.setState({ items });
      }),
    clearItems: () =>
      enqueueTask(async () => {
        await file?.deleteItems();
        store.setState({ items: [] });
      }),
    acknowledgeIncompleteLoad: () =>
      enqueueTask(async () => {
        const { items, isIncomplete } = store.getState();
        if (!isIncomplete) return;
        await file?.writeItems(items);
        store.setState({ isIncomplete: false });
      }),
  };
}
