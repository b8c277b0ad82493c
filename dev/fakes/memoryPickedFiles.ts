import type { PickedFile } from '../../src/platform/documents';

interface MemoryPickedFiles {
  addFile(name: string, content: Blob): PickedFile;
  readText(file: PickedFile): Promise<string>;
  deleteFiles(): void;
  createFormData(file: PickedFile, fields: Record<string, string>): FormData;
}

/** Stands in for the directory in which a phone keeps the copies of picked files. */
export function createMemoryPickedFiles(): MemoryPickedFiles {
  const contentByUri = new Map<string, Blob>();

  function getContent(uri: string): Blob {
    const content = contentByUri.get(uri);
    if (content === undefined) throw new Error(`File does not exist: uri=${uri}`);
    return content;
  }

  return {
    addFile(name, content) {
      const uri = `memory:${crypto.randomUUID()}`;
      contentByUri.set(uri, content);
      return { uri, name, sizeBytes: content.size };
    },
    readText: async ({ uri }) => getContent(uri).text(),
    deleteFiles: () => contentByUri.clear(),
    createFormData({ uri, name }, fields) {
      const formData = new FormData();
      for (const [fieldName, value] of Object.entries(fields)) formData.append(fieldName, value);
      formData.append('file', getContent(uri), name);
      return formData;
    },
  };
}
