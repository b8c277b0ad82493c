import { create } from 'zustand';

import type { ApiError } from '../services/api/ApiError';
import type { UserListState } from '../services/storage/userList';
import type { FlightLogRequest, PlanRequest } from '../types/api';

type AnyRecord =
  | { kind: 'planDraft'; id: string; body: PlanRequest }
  | { kind: 'flightLog'; id: string; body: FlightLogRequest };

export type OutboxKind = AnyRecord['kind'];

/** A record to send. `kind` determines the type of `body` and the route. */
export type OutboxRecord<Kind extends OutboxKind = OutboxKind> = AnyRecord & { kind: Kind };

export type OutboxRejection = Pick<ApiError, 'code' | 'fieldErrors'>;

/** A rejected item is not sent again until the user has saved it again. */
export type OutboxItem<Kind extends OutboxKind = OutboxKind> = OutboxRecord<Kind> & {
  rejection: OutboxRejection | null;
};

/** The signed-in user's outbox as it is on disk, oldest item first. */
export const useOutboxStore = create<UserListState<OutboxItem>>(() => ({
  items: [],
  isIncomplete: false,
}));

export function getOutboxItems(): OutboxItem[] {
  return useOutboxStore.getState().items;
}

export function filterByKind<Kind extends OutboxKind>(
  items: OutboxItem[],
  kind: Kind,
): OutboxItem<Kind>[] {
  return items.filter((item): item is OutboxItem<Kind> => item.kind === kind);
}

export function useOutboxItems<Kind extends OutboxKind>(kind: Kind): OutboxItem<Kind>[] {
  const items = useOutboxStore((state) => state.items);
  return filterByKind(items, kind);
}
