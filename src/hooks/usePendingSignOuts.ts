import { useEffect } from 'react';

import { sendPendingSignOuts } from '../services/pendingSignOuts';
import { useSessionStore } from '../store/sessionStore';
import { useIsConnected } from './useDeviceStatus';
import { useServices } from './useServices';

const RETRY_DELAY_MS = 30_000;

/** Sends the pending sign-outs on launch, reconnect and sign-out, and retries until none is left. */
export function usePendingSignOuts(): void {
  const services = useServices();
  const isConnected = useIsConnected();
  const signOutCount = useSessionStore((state) => state.signOutCount);

  useEffect(() => {
    if (!isConnected) return;
    const timer = setInterval(sendSignOuts, RETRY_DELAY_MS);

    function sendSignOuts(): void {
      sendPendingSignOuts(services)
        .then(() => clearInterval(timer))
        // The timer retries.
        .catch(() => undefined);
    }

    sendSignOuts();
    return () => clearInterval(timer);
  }, [isConnected, services, signOutCount]);
}
