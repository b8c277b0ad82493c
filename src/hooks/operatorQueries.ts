import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import type { Account, Operator, OperatorRequest } from '../types/api';
import { ACCOUNT_KEY } from './accountQueries';
import { useServices } from './useServices';

export function useSaveOperatorMutation(): UseMutationResult<Operator, Error, OperatorRequest> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: (body) => sendRequest((signal) => api.PUT('/operator', { body, signal })),
    onSuccess: (operator) => {
      queryClient.setQueryData<Account>(
        ACCOUNT_KEY,
        (account) => account && { ...account, operator },
      );
      return queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    },
  });
}

export function useSubmitOperatorMutation(): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () => sendRequest((signal) => api.POST('/operator/submit', { signal })),
    // The server may have applied a request whose response was lost.
    onSettled: () => queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY }),
  });
}
