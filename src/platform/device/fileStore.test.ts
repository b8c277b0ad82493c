import { Directory, Paths } from 'expo-file-system';

import { fileStore } from './fileStore';

// jest-expo backs expo-file-system with an in-memory file system.
afterEach(() => new Directory(Paths.document, 'store').delete());

test('lists no files on the first launch', async () => {
  expect(await fileStore.listFileNames()).toEqual([]);
});

test('reads the text that was written last', async () => {
  await fileStore.writeText('zones.json', 'Esch-sur-Alzette');
  await fileStore.writeText('zones.json', 'Pétange');

  expect(await fileStore.readText('zones.json')).toBe('Pétange');
});

test('lists the names of the files that were not deleted', async () => {
  await fileStore.writeText('zones.1.json', '[]');
  await fileStore.writeText('zones.2.json', '[]');

  await fileStore.deleteFile('zones.1.json');

  expect(await fileStore.listFileNames()).toEqual(['zones.2.json']);
});

test('rejects when reading a missing file', async () => {
  await expect(fileStore.readText('missing.json')).rejects.toThrow();
});
