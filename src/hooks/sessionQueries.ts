import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { getCurrentLanguage } from '../i18n';
import { sendRequest } from '../services/api/client';
import { startSession } from '../services/session';
import type { Account } from '../types/api';
import { ACCOUNT_KEY } from './accountQueries';
import { useServices } from './useServices';

export function useSendCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { api } = useServices();

  return useMutation({
    mutationFn: (email) =>
      sendRequest((signal) =>
        api.POST('/auth/code', { body: { email, language: getCurrentLanguage() }, signal }),
      ),
  });
}

export function useVerifyCodeMutation(email: string): UseMutationResult<Account, Error, string> {
  const services = useServices();
  const { api, queryClient } = services;

  return useMutation({
    mutationFn: async (code) => {
      const { token, account } = await sendRequest((signal) =>
        api.POST('/auth/verify', { body: { email, code, language: getCurrentLanguage() }, signal }),
      );
      await startSession(services, { token, userId: account.user.id, email: account.user.email });
      queryClient.setQueryData(ACCOUNT_KEY, account);
      // Recovers the queries that failed with the expired token.
      void queryClient.invalidateQueries();
      return account;
    },
  });
}
