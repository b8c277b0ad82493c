import { create } from 'zustand';

import type { RecordedFlight } from '../domain/flight-log/recordedFlight';
import type { UserListState } from '../services/storage/userList';

/** The signed-in user's take-off and landing times that have no log yet, as they are on disk. */
export const useRecordedFlightStore = create<UserListState<RecordedFlight>>(() => ({
  items: [],
  isIncomplete: false,
}));

export function useRecordedFlight(planId: string): RecordedFlight | undefined {
  return useRecordedFlightStore(({ items }) => items.find(({ plan }) => plan.id === planId));
}
