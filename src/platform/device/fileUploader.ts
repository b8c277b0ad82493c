import { File, UploadType } from 'expo-file-system';

import type { FileUploader } from '../documents';

export const fileUploader: FileUploader = {
  async uploadFile({ url, headers, file, fields, signal, onProgress }) {
    const { body, status } = await new File(file.uri).upload(url, {
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: fields,
      headers,
      signal,
      // On iOS, the default background session waits for a connection instead of failing.
      sessionType: 'foreground',
      onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent, totalBytes),
    });
    return new Response(body, { status });
  },
};
