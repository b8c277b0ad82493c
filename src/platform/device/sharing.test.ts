import { File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { createSharingGateway } from './sharing';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CSV_BYTES = new Uint8Array([0xef, 0xbb, 0xbf, 0x61]);

function mockPrintedFile() {
  const file = new File(Paths.cache, 'printed.pdf');
  file.write('%PDF');
  jest.mocked(printToFileAsync).mockResolvedValue({ uri: file.uri, numberOfPages: 1 });
  return file;
}

test('writes the bytes of a CSV file unchanged', async () => {
  const { uri } = await createSharingGateway().createCsvFile('log', CSV_BYTES);

  expect([...(await new File(uri).bytes())]).toEqual([...CSV_BYTES]);
});

test('shares a PDF under its base name', async () => {
  mockPrintedFile();
  const sharing = createSharingGateway();

  await sharing.shareFile(await sharing.createPdfFile('log', '<p>Flights</p>'));

  expect(shareAsync).toHaveBeenCalledWith(
    expect.stringMatching(/\/log\.pdf$/),
    expect.objectContaining({ mimeType: 'application/pdf' }),
  );
});

test('leaves no copy of a PDF after deleteExportFiles', async () => {
  const printedFile = mockPrintedFile();
  const sharing = createSharingGateway();
  const { uri } = await sharing.createPdfFile('log', '<p>Flights</p>');

  sharing.deleteExportFiles();

  expect([printedFile.exists, new File(uri).exists]).toEqual([false, false]);
});

test('deletes the files of the previous process', async () => {
  const { uri } = await createSharingGateway().createCsvFile('log', CSV_BYTES);

  createSharingGateway();

  expect(new File(uri).exists).toBe(false);
});
