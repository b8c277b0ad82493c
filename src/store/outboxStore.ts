import { create } from 'zustand';

import type { ApiError } from '../services/api/ApiError';
import type { PlanRequest } from '../types/api';

/** A record to send. `kind` determines the type of `body` and the route. */
export type OutboxRecord = { kind: 'planDraft'; id: string; body: PlanRequest };

export type OutboxRejection = Pick<ApiError, 'code' | 'fieldErrors'>;

/** A rejected item is not sent again until the user has saved it again. */
export type OutboxItem = OutboxRecord & { rejection: OutboxRejection | null };

/** The signed-in user's outbox as it is on disk, oldest item first. */
export const useOutboxStore = create<{ items: OutboxItem[] }>(() => ({ items: [] }));

export function getOutboxItems(): OutboxItem[] {
  return useOutboxStore.getState().items;
}

export function setOutboxItems(items: OutboxItem[]): void {
  useOutboxStore.setState({ items });
}
