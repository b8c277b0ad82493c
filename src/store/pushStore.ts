import { create } from 'zustand';

interface PushState {
  /** Whether the device gave a push token. Null until it has been asked. */
  isEnabled: boolean | null;
}

export const usePushStore = create<PushState>(() => ({ isEnabled: null }));

export function setPushEnabled(isEnabled: boolean): void {
  usePushStore.setState({ isEnabled });
}
