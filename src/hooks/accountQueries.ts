import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { usePreferencesStore } from '../store/preferencesStore';
import { useIsSignedIn } from '../store/sessionStore';
import type { Account } from '../types/api';
import { useServices } from './useServices';

export const ACCOUNT_KEY = ['account'];

/** Many components read the account; this keeps one screen's mounts to one request. */
const ACCOUNT_STALE_TIME_MS = 5_000;

/** Has no data for a guest. */
export function useAccountQuery(): UseQueryResult<Account> {
  const { api } = useServices();

  return useQuery({
    queryKey: ACCOUNT_KEY,
    queryFn: () => sendRequest((signal) => api.GET('/account', { signal })),
    enabled: useIsSignedIn(),
    staleTime: ACCOUNT_STALE_TIME_MS,
    meta: { isPersisted: true },
  });
}

export function useIsApproverMode(): boolean {
  const role = useAccountQuery().data?.user.role;
  const prefersPilotMode = usePreferencesStore((state) => state.prefersPilotMode);

  return role === 'approver' && !prefersPilotMode;
}
