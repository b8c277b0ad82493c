import type { FileStore } from '../../src/platform/adapters';

export function createMemoryFileStore(): FileStore {
  const textByFileName = new Map<string, string>();

  return {
    listFileNames: async () => [...textByFileName.keys()],
    async readText(fileName) {
      const text = textByFileName.get(fileName);
      if (text === undefined) throw new Error(`File does not exist: fileName=${fileName}`);
      return text;
    },
    async writeText(fileName, text) {
      textByFileName.set(fileName, text);
    },
    async deleteFile(fileName) {
      textByFileName.delete(fileName);
    },
  };
}
