import { createStore, del, get, keys, set } from 'idb-keyval';

import type { FileStore } from '../../../src/platform/adapters';

const objectStore = createStore('clearway-preview', 'files');

export const indexedDbFileStore: FileStore = {
  listFileNames: () => keys<string>(objectStore),
  async readText(fileName) {
    const text = await get<string>(fileName, objectStore);
    if (text === undefined) throw new Error(`File does not exist: fileName=${fileName}`);
    return text;
  },
  writeText: (fileName, text) => set(fileName, text, objectStore),
  deleteFile: (fileName) => del(fileName, objectStore),
};
