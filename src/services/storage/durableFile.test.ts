import { z } from 'zod';

import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import type { FileStore } from '../../platform/adapters';
import { createDurableFile } from './durableFile';

const FORMAT = { name: 'data', schema: z.object({ version: z.number().optional() }) };

function interruptWrites(fileStore: FileStore, writtenCharacterCount: number): FileStore {
  return {
    ...fileStore,
    async writeText(fileName, text) {
      await fileStore.writeText(fileName, text.slice(0, writtenCharacterCount));
      throw new Error('Write interrupted');
    },
  };
}

test('reads null before the first write', async () => {
  expect(await createDurableFile(createMemoryFileStore(), FORMAT).readValue()).toBeNull();
});

test.each([0, 5, 12])(
  'keeps the previous value when a write stops after %i characters',
  async (count) => {
    const fileStore = createMemoryFileStore();
    await createDurableFile(fileStore, FORMAT).writeValue({ version: 1 });

    const write = createDurableFile(interruptWrites(fileStore, count), FORMAT).writeValue({
      version: 2,
    });

    await expect(write).rejects.toThrow('Write interrupted');
    expect(await createDurableFile(fileStore, FORMAT).readValue()).toEqual({ version: 1 });
  },
);

test('reads the newest generation when older ones were not deleted', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.writeText('data.9.json', '{"version":9}');
  await fileStore.writeText('data.10.json', '{"version":10}');

  expect(await createDurableFile(fileStore, FORMAT).readValue()).toEqual({ version: 10 });
});

test('a complete write deletes only its own older generations', async () => {
  const fileStore = createMemoryFileStore();
  await fileStore.writeText('data.1.json', '{}');
  await fileStore.writeText('data-other.1.json', '{}');

  await createDurableFile(fileStore, FORMAT).writeValue({});

  expect(await fileStore.listFileNames()).toEqual(['data-other.1.json', 'data.2.json']);
});

test('concurrent writes get one generation each, in order', async () => {
  const fileStore = createMemoryFileStore();
  const file = createDurableFile(fileStore, FORMAT);

  await Promise.all([file.writeValue({ version: 1 }), file.writeValue({ version: 2 })]);

  expect(await fileStore.readText('data.2.json')).toBe('{"version":2}');
});

test('a failed write does not block the next one', async () => {
  const fileStore = createMemoryFileStore();
  jest.spyOn(fileStore, 'writeText').mockRejectedValueOnce(new Error('Disk full'));
  const file = createDurableFile(fileStore, FORMAT);

  await Promise.allSettled([file.writeValue({ version: 1 }), file.writeValue({ version: 2 })]);

  expect(await file.readValue()).toEqual({ version: 2 });
});

test('a failed write frees the space of its partial file', async () => {
  const fileStore = createMemoryFileStore();
  const file = createDurableFile(interruptWrites(fileStore, 5), FORMAT);

  await expect(file.writeValue({ version: 1 })).rejects.toThrow('Write interrupted');

  expect(await fileStore.listFileNames()).toEqual([]);
});

test('a file of another format version is left alone', async () => {
  const fileStore = createMemoryFileStore();
  const oldFile = createDurableFile(fileStore, { ...FORMAT, name: 'data-v1' });
  await oldFile.writeValue({ version: 1 });

  await createDurableFile(fileStore, { ...FORMAT, name: 'data-v2' }).writeValue({ version: 2 });

  expect(await oldFile.readValue()).toEqual({ version: 1 });
});
