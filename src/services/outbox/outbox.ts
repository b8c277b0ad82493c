import type { FileStore } from '../../platform/adapters';
import {
  getOutboxItems,
  type OutboxItem,
  type OutboxRecord,
  type OutboxRejection,
  useOutboxStore,
} from '../../store/outboxStore';
import { ApiError, type ApiErrorCode } from '../api/ApiError';
import { STORED_FORMATS } from '../storage/storedFormats';
import { createTaskQueue } from '../storage/taskQueue';
import { createUserList, type UserList } from '../storage/userList';

/** 4xx codes that say nothing about the record. */
const TRANSIENT_ERROR_CODES: ApiErrorCode[] = ['unauthenticated', 'rateLimited'];

export interface Outbox extends Omit<UserList<OutboxItem>, 'updateItems'> {
  /** Replaces the items with the same ids in one write. Resolves once the records are on disk. */
  saveRecords(records: OutboxRecord[]): Promise<void>;
  removeItem(id: string): Promise<void>;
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
  const { updateItems, ...list } = createUserList(
    fileStore,
    STORED_FORMATS.outbox,
    useOutboxStore,
    (item) => item.id,
  );
  // Separate from the list's queue: a slow request must not delay a save.
  const enqueueDelivery = createTaskQueue();
  let nextDelivery: Promise<void> | null = null;

  /** Compares by identity, so an item that was edited or removed in flight is left alone. */
  function replaceSentItem(sentItem: OutboxItem, replacements: OutboxItem[]): Promise<void> {
    return updateItems((items) => {
      if (!items.includes(sentItem)) return items;
      return items.flatMap((item) => (item === sentItem ? replacements : item));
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

  return {
    ...list,
    saveRecords: (records) =>
      updateItems((items) => [
        ...items.filter((item) => !records.some(({ id }) => id === item.id)),
        ...records.map((record) => ({ ...record, rejection: null })),
      ]),
    removeItem: (id) => updateItems((items) => items.filter((item) => item.id !== id)),
    deliverItems() {
      // Calls during a delivery share the one that follows it.
      nextDelivery ??= enqueueDelivery(deliverPendingItems);
      return nextDelivery;
    },
  };
}
