import type { FileStore } from '../../platform/adapters';
import { createDurableFile, type DurableFile } from './durableFile';
import type { StoredFormat } from './storedFormats';

export interface ListFile<Item> {
  initialItems: Item[];
  writeItems(items: Item[]): Promise<void>;
  deleteItems(): Promise<void>;
}

/**
 * Opens a list that exists only on the device, so a file that cannot be read is never overwritten
 * or deleted. Writes go to a fallback file until a later call can read and merge both.
 * Returns null if neither is readable.
 */
export async function openListFile<Item>(
  fileStore: FileStore,
  { name, schema }: StoredFormat<Item[]>,
  getItemId: (item: Item) => string,
): Promise<ListFile<Item> | null> {
  const readableFiles: DurableFile<Item[]>[] = [];
  const itemsById = new Map<string, Item>();

  for (const fileName of [name, `${name}-fallback`]) {
    const file = createDurableFile(fileStore, { name: fileName, schema });
    const [result] = await Promise.allSettled([file.readValueOrThrow()]);
    if (result.status === 'rejected') continue;
    readableFiles.push(file);
    for (const item of result.value ?? []) itemsById.set(getItemId(item), item);
  }

  const [targetFile, mergedFile] = readableFiles;
  if (targetFile === undefined) return null;

  return {
    initialItems: [...itemsById.values()],
    async writeItems(items) {
      await targetFile.writeValue(items);
      await mergedFile?.deleteValue();
    },
    async deleteItems() {
      await targetFile.deleteValue();
      await mergedFile?.deleteValue();
    },
  };
}
