import { File, UploadType } from 'expo-file-system';

import { fileUploader } from './fileUploader';

const nativeUpload = jest.spyOn(File.prototype, 'upload');

const request = {
  url: 'https://api.example.org/documents/1',
  headers: { Authorization: 'Bearer token' },
  file: { uri: 'file:///cache/policy.pdf', name: 'policy.pdf', sizeBytes: 400 },
  fields: { type: 'insurance' },
  signal: new AbortController().signal,
  onProgress: jest.fn(),
};

beforeEach(() => {
  nativeUpload.mockImplementation(async (_url, options) => {
    options?.onProgress?.({ bytesSent: 100, totalBytes: 400 });
    return { status: 415, body: '{"code":"unsupportedFileType"}', headers: {} };
  });
});

test('sends a cancellable multipart PUT', async () => {
  await fileUploader.uploadFile(request);

  expect(nativeUpload).toHaveBeenLastCalledWith(
    request.url,
    expect.objectContaining({
      httpMethod: 'PUT',
      uploadType: UploadType.MULTIPART,
      fieldName: 'file',
      parameters: request.fields,
      headers: request.headers,
      signal: request.signal,
    }),
  );
});

test('reports the progress in bytes', async () => {
  await fileUploader.uploadFile(request);

  expect(request.onProgress).toHaveBeenLastCalledWith(100, 400);
});

test('resolves with an error response', async () => {
  const response = await fileUploader.uploadFile(request);

  expect([response.status, await response.json()]).toEqual([415, { code: 'unsupportedFileType' }]);
});
