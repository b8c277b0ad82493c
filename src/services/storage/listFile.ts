import type { FileStore } from '../../platform/adapters';
import { createDurableFile } from './durableFile';
import type { StoredFormat } from './storedFormats';

export interface ListFile<Item> {
  initialItems: Item[];
  /** `initialItems` may lack saved items, and the list has not been written since. */
  isIncomplete: boolean;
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
  const sources = await Promise.all(
    [name, `${name}-fallback`].map(async (fileName) => {
      const file = createDurableFile(fileStore, { name: fileName, schema });
      return { file, ...(await file.readResult()) };
    }),
  );
  const [targetFile, mergedFile] = sources
    .filter(({ status }) => status !== 'unreadable')
    .map(({ file }) => file);
  if (targetFile === undefined) return null;
  const savedItems = sources.flatMap(({ value }) => value ?? []);
  const statuses = new Set(sources.map(({ status }) => status));

  return {
    initialItems: [...new Map(savedItems.map((item) => [getItemId(item), item])).values()],
    isIncomplete: statuses.has('corrupt') || (statuses.has('unreadable') && !statuses.has('valid')),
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
