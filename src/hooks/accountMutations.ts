import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { sendSignOut } from '../services/pendingSignOuts';
import { NOTIFICATIONS_KEY } from '../services/queryKeys';
import { endSession } from '../services/session';
import { useSessionStore } from '../store/sessionStore';
import type { Language } from '../types/api';
import { ACCOUNT_KEY } from './accountQueries';
import { useServices } from './useServices';

export const END_SESSION_KEY = ['endSession'];

export function useUpdateLanguageMutation(): UseMutationResult<unknown, Error, Language> {
  const { api, queryClient } = useServices();

  return useMutation({
    // Mutations of one scope run in order, so the server keeps the last choice.
    scope: { id: 'accountLanguage' },
    mutationFn: (language) =>
      sendRequest((signal) => api.PATCH('/account', { body: { language }, signal })),
    onSuccess: () => {
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
      // The server renders notifications in the account's language.
      void queryClient.invalidateQueries({ queryKey: NOTIFICATIONS_KEY });
    },
  });
}

export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({
    mutationKey: END_SESSION_KEY,
    mutationFn: async () => {
      const { session } = useSessionStore.getState();
      // The user's data must leave the device even if both the request and the storage fail.
      if (session) await sendSignOut(services, session.token).catch(() => undefined);
      await endSession(services);
    },
  });
}

/** `onDeleted` also runs when ending the session has unmounted the caller. */
export function useDeleteAccountMutation(
  onDeleted: () => void,
): UseMutationResult<void, Error, void> {
  const services = useServices();

  return useMutation({
    mutationKey: END_SESSION_KEY,
    mutationFn: async () => {
      await sendRequest((signal) => services.api.DELETE('/account', { signal }));
      await endSession(services);
    },
    onSuccess: onDeleted,
  });
}
