import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { useServices } from './useServices';

export function useAnswerInvitationMutation(
  pilotId: string,
  answer: 'accept' | 'decline',
): UseMutationResult<void, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: async () => {
      await sendRequest<unknown>((signal) =>
        api.POST(`/pilots/{id}/${answer}`, { params: { path: { id: pilotId } }, signal }),
      );
    },
    // The membership determines the result of every operator-scoped query.
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
