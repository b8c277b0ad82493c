import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { useAdapters } from '../platform/AdaptersContext';
import { type ApiClient, sendRequest } from '../services/api/client';
import { setPushEnabled } from '../store/pushStore';
import { useIsConnected, useIsInForeground } from './useDeviceStatus';
import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

function uploadPushToken(api: ApiClient, token: string): Promise<unknown> {
  const platform = Platform.OS === 'ios' ? 'ios' : 'android';
  return sendRequest((signal) =>
    api.PUT('/account/push-token', { body: { token, platform }, signal }),
  );
}

/** Registers after sign-in, and again on resume: the permission changes in the system's settings. */
export function usePushRegistration(): void {
  const { push } = useAdapters();
  const { api } = useServices();
  const sessionToken = useSessionToken();
  const isConnected = useIsConnected();
  const isInForeground = useIsInForeground();
  const lastUploadRef = useRef<{ sessionToken: string; pushToken: string }>(null);

  useEffect(() => {
    if (sessionToken === null || !isInForeground) return;
    let isCurrent = true;

    push
      .register()
      .then(async (pushToken) => {
        if (!isCurrent) return;
        setPushEnabled(pushToken !== null);
        if (pushToken === null || !isConnected) return;
        const lastUpload = lastUploadRef.current;
        if (lastUpload?.sessionToken === sessionToken && lastUpload.pushToken === pushToken) return;
        await uploadPushToken(api, pushToken);
        lastUploadRef.current = { sessionToken, pushToken };
      })
      // The next launch, resume or reconnection retries a failed upload.
      .catch(() => undefined);

    return () => {
      isCurrent = false;
    };
  }, [api, isConnected, isInForeground, push, sessionToken]);
}
