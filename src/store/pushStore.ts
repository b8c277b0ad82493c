import { create } from 'zustand';

/** `off`: the permission is denied. `unavailable`: it is granted, but the token request failed. */
export type PushStatus = 'on' | 'off' | 'unavailable';

/** `status` is null until the first registration has finished. */
export const usePushStore = create<{ status: PushStatus | null }>(() => ({ status: null }));

export function setPushStatus(status: PushStatus): void {
  usePushStore.setState({ status });
}
