import type { FileStore } from '../../platform/adapters';
import {
  getOutboxItems,
  type OutboxItem,
  type OutboxRecord,
  type OutboxRejection,
  setOutboxItems,
} from '../../store/outboxStore';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { createDurableFile, type DurableFile } from '../storage/durableFile';
import { createTaskQueue } from '../storage/taskQueue';

/** 4xx codes that say nothing about the record. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['unauthenticated', 'rateLimited'];

export interface Outbox {
  /** Loads the outbox of `userId`. Null unloads the current one and leaves it on disk. */
  selectUser(userId: string | null): Promise<void>;
  /** Replaces the item with the same id. Resolves once the record is on disk. */
  saveRecord(record: OutboxRecord): Promise<void>;
  removeItem(id: string): Promise<void>;
  clearItems(): Promise<void>;
  /** Sends each pending item once. Rejects only when the device's storage fails. */
  deliverItems(): Promise<void>;
}

function findRejection(error: unknown): OutboxRejection | null {
  if (!(error instanceof ApiError)) throw error;
  const { code, fieldErrors, isRetryable } = error;
  return isRetryable || TRANSIENT_ERROR_CODES.includes(code) ? null : { code, fieldErrors };
}

export function createRejectionError({ id, rejection }: OutboxItem): ApiError | null {
  return rejection && new ApiError(rejection.code, `itemId=${id}`, false, rejection.fieldErrors);
}

export function createOutbox(
  fileStore: FileStore,
  sendRecord: (record: OutboxRecord) => Promise<void>,
): Outbox {
  // Separate queues: a slow request must not delay a save.
  const enqueueFileTask = createTaskQueue();
  const enqueueDelivery = createTaskQueue();
  let file: DurableFile<OutboxItem[]> | null = null;
  let nextDelivery: Promise<void> | null = null;

  async function writeItems(items: OutboxItem[]): Promise<void> {
    if (file === null) throw new Error('The outbox has no selected user');
    await file.writeValue(items);
    setOutboxItems(items);
  }

  /** Compares by identity, so an item that was edited or removed in flight is left alone. */
  function replaceSentItem(sentItem: OutboxItem, replacements: OutboxItem[]): Promise<void> {
    return enqueueFileTask(async () => {
      const items = getOutboxItems();
      if (!items.includes(sentItem)) return;
      await writeItems(items.flatMap((item) => (item === sentItem ? replacements : item)));
    });
  }

  async function deliverItem(item: OutboxItem): Promise<void> {
    try {
      await sendRecord(item);
    } catch (error) {
      const rejection = findRejection(error);
      if (rejection !== null) await replaceSentItem(item, [{ ...item, rejection }]);
      return;
    }
    await replaceSentItem(item, []);
  }

  async function deliverPendingItems(): Promise<void> {
    nextDelivery = null;
    for (const item of getOutboxItems()) {
      if (item.rejection === null && getOutboxItems().includes(item)) await deliverItem(item);
    }
  }

  function listOtherItems(id: string): OutboxItem[] {
    return getOutboxItems().filter((item) => item.id !== id);
  }

  return {
    selectUser: (userId) =>
      enqueueFileTask(async () => {
        setOutboxItems([]);
        file = userId === null ? null : createDurableFile(fileStore, `outbox-v1-${userId}`);
        setOutboxItems((await file?.readValue()) ?? []);
      }),
    saveRecord: (record) =>
      enqueueFileTask(() =>
        writeItems([...listOtherItems(record.id), { ...record, rejection: null }]),
      ),
    removeItem: (id) => enqueueFileTask(() => writeItems(listOtherItems(id))),
    clearItems: () =>
      enqueueFileTask(async () => {
        await file?.deleteValue();
        setOutboxItems([]);
      }),
    deliverItems() {
      // Calls during a delivery share the one that follows it.
      nextDelivery ??= enqueueDelivery(deliverPendingItems);
      return nextDelivery;
    },
  };
}
