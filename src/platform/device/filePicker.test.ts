import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';

import { createFilePicker } from './filePicker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  UIImagePickerPreferredAssetRepresentationMode: { Compatible: 'compatible' },
}));

async function pickDocument() {
  const pickerCopy = new File(Paths.cache, 'random-name.pdf');
  pickerCopy.write('%PDF-');
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: pickerCopy.uri, name: 'policy.pdf', lastModified: 0 }],
  });
  const filePicker = createFilePicker();
  const pickedFile = await filePicker.pickDocument(['application/pdf']);
  return { filePicker, pickerCopy, pickedFile: pickedFile! };
}

test('returns the original name and the measured size of a document', async () => {
  const { pickedFile } = await pickDocument();

  expect(pickedFile).toMatchObject({ name: 'policy.pdf', sizeBytes: 5 });
});

test('reads the text of a picked file', async () => {
  const { filePicker, pickedFile } = await pickDocument();

  expect(await filePicker.readText(pickedFile)).toBe('%PDF-');
});

test('leaves no copy after deletePickedFiles', async () => {
  const { filePicker, pickerCopy, pickedFile } = await pickDocument();

  filePicker.deletePickedFiles();

  expect([pickerCopy.exists, new File(pickedFile.uri).exists]).toEqual([false, false]);
});

test("deletes the previous process's copies at launch", async () => {
  const { pickedFile } = await pickDocument();

  createFilePicker();

  expect(new File(pickedFile.uri).exists).toBe(false);
});

test('returns null when the user cancels', async () => {
  expect(await createFilePicker().pickImage()).toBeNull();
});

test('requests the compatible representation of a photo', async () => {
  await createFilePicker().pickImage();

  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ preferredAssetRepresentationMode: 'compatible' }),
  );
});
