import { fromByteArray } from 'base64-js';

import type { FileUploader, PickedFile } from '../../platform/documents';
import type { Document, DocumentDetails } from '../../types/api';
import {
  type ApiClient,
  getAuthorizationHeaders,
  sendRequest,
  TRANSFER_TIMEOUT_MS,
} from '../api/client';

export interface DocumentUpload extends DocumentDetails {
  id: string;
  file: PickedFile;
}

interface UploadOptions {
  apiBaseUrl: string;
  fileUploader: FileUploader;
  cancelSignal: AbortSignal;
  onProgress: (percent: number) => void;
}

/** Creates the document with this `id`, or replaces it. */
export function uploadDocument(
  { id, type, pilotId, expiresAt, file }: DocumentUpload,
  { apiBaseUrl, fileUploader, cancelSignal, onProgress }: UploadOptions,
): Promise<Document> {
  return sendRequest<Document>(async (timeoutSignal) => {
    const response = await fileUploader.uploadFile({
      url: `${apiBaseUrl.replace(/\/$/, '')}/documents/${id}`,
      headers: getAuthorizationHeaders(),
      file,
      // A phone names the file part after the picker's copy, which has a random name.
      fields: {
        type,
        fileName: file.name,
        ...(pilotId && { pilotId }),
        ...(expiresAt && { expiresAt }),
      },
      signal: AbortSignal.any([timeoutSignal, cancelSignal]),
      onProgress: (sentBytes, totalBytes) => onProgress(Math.floor((100 * sentBytes) / totalBytes)),
    });
    if (response.ok) return { response, data: (await response.json()) as Document };
    // A proxy's error page is not JSON.
    return { response, error: await response.json().catch(() => undefined) };
  }, TRANSFER_TIMEOUT_MS);
}

export async function downloadDocumentBase64(api: ApiClient, id: string): Promise<string> {
  const content = await sendRequest(
    (signal) =>
      api.GET('/documents/{id}/file', { params: { path: { id } }, parseAs: 'arrayBuffer', signal }),
    TRANSFER_TIMEOUT_MS,
  );
  return fromByteArray(new Uint8Array(content));
}
