import type { FileStore } from '../../platform/adapters';
import { createTaskQueue } from './taskQueue';

/** A JSON value that survives the app being killed at any point of a write. */
export interface DurableFile<Value> {
  /** Returns the newest complete generation, or null when there is none. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

/**
 * Neither a write nor an overwriting move is atomic on a phone. Each write therefore goes to a new
 * file, `NAME.GENERATION.json`, and older generations are deleted only once it is complete.
 */
export function createDurableFile<Value extends object>(
  fileStore: FileStore,
  name: string,
): DurableFile<Value> {
  const fileNamePrefix = `${name}.`;
  const enqueueTask = createTaskQueue();

  function getFileName(generation: number): string {
    return `${fileNamePrefix}${generation}.json`;
  }

  async function listGenerationsNewestFirst(): Promise<number[]> {
    const fileNames = await fileStore.listFileNames();
    return fileNames
      .filter((fileName) => fileName.startsWith(fileNamePrefix))
      .map((fileName) => Number.parseInt(fileName.slice(fileNamePrefix.length), 10))
      .sort((first, second) => second - first);
  }

  async function deleteGenerations(generations: number[]): Promise<void> {
    await Promise.all(
      generations.map((generation) => fileStore.deleteFile(getFileName(generation))),
    );
  }

  async function writeGeneration(value: Value): Promise<void> {
    const generations = await listGenerationsNewestFirst();
    await fileStore.writeText(getFileName((generations[0] ?? 0) + 1), JSON.stringify(value));
    await deleteGenerations(generations);
  }

  return {
    async readValue() {
      for (const generation of await listGenerationsNewestFirst()) {
        try {
          return JSON.parse(await fileStore.readText(getFileName(generation))) as Value;
        } catch {
          // An interrupted write leaves invalid JSON, and the generation before it is intact.
        }
      }
      return null;
    },

    writeValue: (value) => enqueueTask(() => writeGeneration(value)),

    deleteValue: () => enqueueTask(() => listGenerationsNewestFirst().then(deleteGenerations)),
  };
}
