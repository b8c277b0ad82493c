import type { NetworkGateway } from '../../src/platform/adapters';
import type { FilePicker, FileUploader, PickedFile } from '../../src/platform/documents';
import { createMemoryPickedFiles } from './memoryPickedFiles';

export interface FakeFiles {
  filePicker: FilePicker;
  fileUploader: FileUploader;
  /** Sets the result of the next picker. Without it, the user cancels the picker. */
  queueFile(name: string, content: string): void;
}

export function createFakeFiles(network: Pick<NetworkGateway, 'fetch'>): FakeFiles {
  const pickedFiles = createMemoryPickedFiles();
  const queuedFiles: PickedFile[] = [];
  const pickFile = async () => queuedFiles.shift() ?? null;

  return {
    filePicker: {
      pickDocument: pickFile,
      pickImage: pickFile,
      readText: pickedFiles.readText,
      deletePickedFiles: pickedFiles.deleteFiles,
    },
    fileUploader: {
      async uploadFile({ url, headers, file, fields, signal, onProgress }) {
        const body = pickedFiles.createFormData(file, fields);
        onProgress(file.sizeBytes / 2, file.sizeBytes);
        return network.fetch(new Request(url, { method: 'PUT', headers, body, signal }));
      },
    },
    queueFile(name, content) {
      queuedFiles.push(pickedFiles.addFile(name, new Blob([content])));
    },
  };
}
