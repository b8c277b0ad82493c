import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import type { Account } from '../types/api';
import { ACCOUNT_KEY } from './accountQueries';
import { useServices } from './useServices';

export function useAnswerInvitationMutation(
  pilotId: string,
  answer: 'accept' | 'decline',
): UseMutationResult<Account, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.POST(`/pilots/{id}/${answer}`, { params: { path: { id: pilotId } }, signal }),
      ),
    onSuccess: (account) => {
      queryClient.setQueryData(ACCOUNT_KEY, account);
      // The membership determines the result of every operator-scoped query.
      return queryClient.invalidateQueries();
    },
  });
}
