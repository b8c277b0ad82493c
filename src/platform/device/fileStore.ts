import { Directory, File, Paths } from 'expo-file-system';

import type { FileStore } from '../adapters';

/** Under the document directory, because the system may purge the cache directory at any time. */
function ensureDirectory(): Directory {
  const directory = new Directory(Paths.document, 'store');
  directory.create({ idempotent: true });
  return directory;
}

function getFile(fileName: string): File {
  return new File(ensureDirectory(), fileName);
}

export const fileStore: FileStore = {
  async listFileNames() {
    const entries = ensureDirectory().list();
    return entries.map((entry) => entry.name);
  },
  readText: async (fileName) => getFile(fileName).text(),
  writeText: async (fileName, text) => getFile(fileName).write(text),
  deleteFile: async (fileName) => getFile(fileName).delete(),
};
