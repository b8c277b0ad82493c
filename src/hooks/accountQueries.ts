import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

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

/** Drops an operator's cached records once the user no longer belongs to it. */
export function useMembershipCacheReset(): void {
  const { queryClient } = useServices();
  const account = useAccountQuery().data;
  const operatorIdRef = useRef(account?.operator?.id);

  useEffect(() => {
    const previousOperatorId = operatorIdRef.current;
    operatorIdRef.current = account?.operator?.id;
    if (!account || !previousOperatorId || previousOperatorId === account.operator?.id) return;
    void queryClient.resetQueries({
      predicate: ({ meta, queryKey }) =>
        meta?.isPersisted === true && queryKey[0] !== ACCOUNT_KEY[0],
    });
  }, [account, queryClient]);
}
