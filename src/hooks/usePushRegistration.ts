import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import type { PushGateway } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import { type ApiClient, sendRequest } from '../services/api/client';
import { type PushStatus, setPushStatus } from '../store/pushStore';
import { useIsConnected, useIsInForeground } from './useDeviceStatus';
import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

async function registerDevice(
  push: PushGateway,
): Promise<{ pushToken: string | null; status: PushStatus }> {
  const pushToken = await push.register();
  if (pushToken !== null) return { pushToken, status: 'on' };
  return { pushToken, status: (await push.hasPermission()) ? 'unavailable' : 'off' };
}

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

    registerDevice(push)
      .then(async ({ pushToken, status }) => {
        if (!isCurrent) return;
        setPushStatus(status);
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
