import type { FileStore } from '../../platform/adapters';
import { parseJson } from './parseJson';
import type { StoredFormat } from './storedFormats';
import { createTaskQueue } from './taskQueue';

/** `corrupt`: no generation is JSON. `unreadable`: a read failed or returned an unknown shape. */
type ReadResult<Value> =
  { status: 'valid'; value: Value } | { status: 'missing' | 'corrupt' | 'unreadable'; value: null };

/** A JSON value that survives the app being killed at any point of a write. */
export interface DurableFile<Value> {
  /** Returns the newest valid generation, or null when there is none. */
  readValue(): Promise<Value | null>;
  readResult(): Promise<ReadResult<Value>>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

/**
 * Neither a write nor an overwriting move is atomic on a phone. Each write therefore goes to a new
 * file, `NAME.GENERATION.json`, and older generations are deleted only once it is complete.
 */
export function createDurableFile<Value extends object>(
  fileStore: FileStore,
  { name, schema }: StoredFormat<Value>,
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
    const fileName = getFileName((generations[0] ?? 0) + 1);
    try {
      await fileStore.writeText(fileName, JSON.stringify(value));
    } catch (error) {
      // On a full disk, a partial snapshot would take the space that the outbox needs.
      await Promise.allSettled([fileStore.deleteFile(fileName)]);
      throw error;
    }
    await deleteGenerations(generations);
  }

  /** An older generation exists only if the write of the newer one was never acknowledged. */
  async function readResult(): Promise<ReadResult<Value>> {
    const generations = await listGenerationsNewestFirst().catch(() => null);
    if (generations === null) return { status: 'unreadable', value: null };
    if (generations.length === 0) return { status: 'missing', value: null };
    let status: 'corrupt' | 'unreadable' = 'corrupt';
    for (const generation of generations) {
      try {
        const json = parseJson(await fileStore.readText(getFileName(generation)));
        if (json !== undefined) return { status: 'valid', value: schema.parse(json) };
      } catch {
        status = 'unreadable';
      }
    }
    return { status, value: null };
  }

  return {
    readValue: async () => (await readResult()).value,
    readResult,
    writeValue: (value) => enqueueTask(() => writeGeneration(value)),
    deleteValue: () => enqueueTask(() => listGenerationsNewestFirst().then(deleteGenerations)),
  };
}
