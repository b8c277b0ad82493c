import { useEffect } from 'react';

import { parseDeepLink } from '../domain/links/deepLink';
import { useAdapters } from '../platform/AdaptersContext';
import { setPendingLink } from '../store/deepLinkStore';

/** Call outside the error boundaries: a remount would open the launch link again. */
export function useDeepLinkTracking(): void {
  const { system } = useAdapters();

  useEffect(() => system.watchIncomingUrls((url) => setPendingLink(parseDeepLink(url))), [system]);
}
