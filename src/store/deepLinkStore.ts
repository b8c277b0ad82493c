import { create } from 'zustand';

import type { DeepLink } from '../types/links';

/** Holds the latest link until the navigator can open it. */
export const useDeepLinkStore = create<{ pendingLink: DeepLink | null }>(() => ({
  pendingLink: null,
}));

export function setPendingLink(pendingLink: DeepLink | null): void {
  useDeepLinkStore.setState({ pendingLink });
}
