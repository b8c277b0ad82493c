import type { FilePicker, FileUploader, PickedFile } from '../../../src/platform/documents';
import { createMemoryPickedFiles } from '../../fakes/memoryPickedFiles';
import type { SimulatedDevice } from '../../fakes/simulatedDevice';

const pickedFiles = createMemoryPickedFiles();

function pickFile(contentTypes: string[]): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = contentTypes.join(',');
    input.oncancel = () => resolve(null);
    input.onchange = () => {
      const file = input.files?.[0];
      resolve(file ? pickedFiles.addFile(file.name, file) : null);
    };
    input.click();
  });
}

export const browserFilePicker: FilePicker = {
  pickDocument: pickFile,
  pickImage: () => pickFile(['image/*']),
  readText: pickedFiles.readText,
  deletePickedFiles: pickedFiles.deleteFiles,
};

/** Uses XMLHttpRequest, because `fetch` reports no upload progress. */
export function createBrowserFileUploader(device: SimulatedDevice): FileUploader {
  return {
    uploadFile: ({ url, headers, file, fields, signal, onProgress }) =>
      new Promise((resolve, reject) => {
        const rejectUpload = () => reject(new TypeError(`Network request failed: url=${url}`));
        if (!device.getState().isOnline) return rejectUpload();

        const request = new XMLHttpRequest();
        request.open('PUT', url);
        for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded, total);
        request.onload = () =>
          resolve(new Response(request.responseText, { status: request.status }));
        request.onerror = rejectUpload;
        request.onabort = rejectUpload;
        signal.addEventListener('abort', () => request.abort());
        request.send(pickedFiles.createFormData(file, fields));
      }),
  };
}
