import { createMemoryFileStore } from '../../../dev/fakes/memoryFileStore';
import { buildPlan } from '../../../dev/fakes/planFactory';
import { corruptFiles } from '../../../dev/fakes/storageFaults';
import { getOutboxItems, type OutboxRecord } from '../../store/outboxStore';
import { ApiError } from '../api/ApiError';
import { createOutbox } from './outbox';

function buildRecord(id: string, purpose = 'Survey'): OutboxRecord {
  return { kind: 'planDraft', id, body: buildPlan({ purpose }) };
}

async function createOutboxWithItem() {
  const fileStore = createMemoryFileStore();
  const sendRecord = jest.fn(async (_record: OutboxRecord) => {});
  const outbox = createOutbox(fileStore, sendRecord);
  await outbox.selectUser('first-user');
  await outbox.saveRecords([buildRecord('first')]);
  return { fileStore, outbox, sendRecord };
}

test('a saved item survives a restart', async () => {
  const { fileStore, sendRecord } = await createOutboxWithItem();

  await createOutbox(fileStore, sendRecord).selectUser('first-user');

  expect(getOutboxItems()).toMatchObject([{ id: 'first' }]);
});

test('a failed write rejects the save and adds no item', async () => {
  const { fileStore, outbox } = await createOutboxWithItem();
  jest.spyOn(fileStore, 'writeText').mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(outbox.saveRecords([buildRecord('second')])).rejects.toThrow('ENOSPC');

  expect(getOutboxItems()).toMatchObject([{ id: 'first' }]);
});

test('an item is not sent for another user', async () => {
  const { outbox, sendRecord } = await createOutboxWithItem();

  await outbox.selectUser('second-user');
  await outbox.deliverItems();

  expect(sendRecord).not.toHaveBeenCalled();
});

test('a delivered item is removed', async () => {
  const { outbox } = await createOutboxWithItem();

  await outbox.deliverItems();

  expect(getOutboxItems()).toEqual([]);
});

test('concurrent deliveries send an item once', async () => {
  const { outbox, sendRecord } = await createOutboxWithItem();

  await Promise.all([outbox.deliverItems(), outbox.deliverItems()]);

  expect(sendRecord).toHaveBeenCalledTimes(1);
});

test.each([
  ['timeout', true],
  ['internalError', true],
  ['unauthenticated', false],
  ['rateLimited', false],
] as const)('an item stays pending after the error %s', async (code, isRetryable) => {
  const { outbox, sendRecord } = await createOutboxWithItem();
  sendRecord.mockRejectedValueOnce(new ApiError(code, 'test', isRetryable));

  await outbox.deliverItems();

  expect(getOutboxItems()).toMatchObject([{ id: 'first', rejection: null }]);
});

test('a rejected item stays and does not block the next one', async () => {
  const { outbox, sendRecord } = await createOutboxWithItem();
  await outbox.saveRecords([buildRecord('second')]);
  sendRecord.mockRejectedValueOnce(new ApiError('notFound', 'test', false));

  await outbox.deliverItems();

  expect(getOutboxItems()).toMatchObject([{ id: 'first', rejection: { code: 'notFound' } }]);
});

test('a rejected item is not sent again', async () => {
  const { outbox, sendRecord } = await createOutboxWithItem();
  sendRecord.mockRejectedValueOnce(new ApiError('notFound', 'test', false));
  await outbox.deliverItems();

  await outbox.deliverItems();

  expect(sendRecord).toHaveBeenCalledTimes(1);
});

test('an item that is edited in flight stays in the outbox', async () => {
  const { outbox, sendRecord } = await createOutboxWithItem();
  sendRecord.mockImplementationOnce(() => outbox.saveRecords([buildRecord('first', 'Edited')]));

  await outbox.deliverItems();

  expect(getOutboxItems()).toMatchObject([{ body: { purpose: 'Edited' }, rejection: null }]);
});

test('clearing the outbox deletes its file', async () => {
  const { fileStore, outbox } = await createOutboxWithItem();

  await outbox.clearItems();

  expect(await fileStore.listFileNames()).toEqual([]);
});

describe.each(['unreadable', 'JSON of another type'] as const)('while the file is %s', (fault) => {
  async function restartWithFault() {
    const { fileStore, sendRecord } = await createOutboxWithItem();
    const outbox = createOutbox(await corruptFiles(fileStore, 'outbox', fault), sendRecord);
    await outbox.selectUser('first-user');
    return { outbox, recoveredOutbox: createOutbox(fileStore, sendRecord) };
  }

  test('a save keeps the items of that file', async () => {
    const { outbox, recoveredOutbox } = await restartWithFault();

    await outbox.saveRecords([buildRecord('second')]);

    await recoveredOutbox.selectUser('first-user');
    expect(getOutboxItems()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  test('an item that is saved does not return after its delivery', async () => {
    const { outbox, recoveredOutbox } = await restartWithFault();
    await outbox.saveRecords([buildRecord('second')]);
    await recoveredOutbox.selectUser('first-user');

    await recoveredOutbox.deliverItems();

    await recoveredOutbox.selectUser('first-user');
    expect(getOutboxItems()).toEqual([]);
  });
});

test('a save first loads an outbox whose directory could not be listed', async () => {
  const { fileStore, outbox } = await createOutboxWithItem();
  const listFileNames = jest.spyOn(fileStore, 'listFileNames').mockRejectedValue(new Error('EIO'));
  await outbox.selectUser('first-user');
  listFileNames.mockRestore();

  await outbox.saveRecords([buildRecord('second')]);

  expect(getOutboxItems()).toMatchObject([{ id: 'first' }, { id: 'second' }]);
});
