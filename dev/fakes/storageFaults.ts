import type { FileStore } from '../../src/platform/adapters';

/** A killed process runs no continuation, not even an error handler. */
export function suspendForever(): Promise<never> {
  return new Promise(() => {});
}

function truncateText(text: string): string {
  return text.slice(0, text.length / 2);
}

interface KillableFileStore extends FileStore {
  /** Allows `stepCount` more changes. A deletion is one; a write is three: create, half, rest. */
  killAfter(stepCount: number): void;
  isKilled(): boolean;
}

/** Affects only the files under `namePrefix`. */
export function createKillableFileStore(fileStore: FileStore, namePrefix = ''): KillableFileStore {
  let remainingStepCount = Infinity;

  function runStep(fileName: string, step: () => Promise<void>): Promise<void> {
    if (!fileName.startsWith(namePrefix)) return step();
    remainingStepCount -= 1;
    return remainingStepCount < 0 ? suspendForever() : step();
  }

  return {
    ...fileStore,
    async writeText(fileName, text) {
      for (const writtenText of ['', truncateText(text), text]) {
        await runStep(fileName, () => fileStore.writeText(fileName, writtenText));
      }
    },
    deleteFile: (fileName) => runStep(fileName, () => fileStore.deleteFile(fileName)),
    killAfter(stepCount) {
      remainingStepCount = stepCount;
    },
    isKilled: () => remainingStepCount < 0,
  };
}

const CORRUPTIONS = {
  truncated: truncateText,
  empty: () => '',
  garbage: () => '\u0000\ufffdPK\u0003',
  'JSON of another type': () => '[null]',
  'JSON with wrong field types': (text: string) =>
    JSON.stringify(JSON.parse(text), (key, value: unknown) => (key === '' ? value : [{}])),
  unreadable() {
    throw new Error('EIO');
  },
} satisfies Record<string, (text: string) => string>;

type Corruption = keyof typeof CORRUPTIONS;

export const CORRUPTION_NAMES = Object.keys(CORRUPTIONS) as Corruption[];

/** A view of `fileStore` in which the existing files under `namePrefix` read as corrupt. */
export async function corruptFiles(
  fileStore: FileStore,
  namePrefix: string,
  corruption: Corruption,
): Promise<FileStore> {
  const fileNames = (await fileStore.listFileNames()).filter((name) => name.startsWith(namePrefix));
  if (fileNames.length === 0) throw new Error(`No file has namePrefix=${namePrefix}`);

  return {
    ...fileStore,
    async readText(fileName) {
      const text = await fileStore.readText(fileName);
      return fileNames.includes(fileName) ? CORRUPTIONS[corruption](text) : text;
    },
  };
}
