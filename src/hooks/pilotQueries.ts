import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useState } from 'react';

import { useAdapters } from '../platform/AdaptersContext';
import { sendRequest } from '../services/api/client';
import type { InvitationRequest, Pilot, PilotRequest } from '../types/api';
import { fetchAllPages } from './pagination';
import { type RecordQuery, selectRecord, useRecordMutation } from './recordLists';
import { useServices } from './useServices';

const PILOTS_KEY = ['pilots'];

export function usePilotsQuery({ isEnabled = true } = {}): UseQueryResult<Pilot[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: PILOTS_KEY,
    queryFn: () =>
      fetchAllPages((cursor) =>
        sendRequest((signal) => api.GET('/pilots', { params: { query: { cursor } }, signal })),
      ),
    enabled: isEnabled,
    meta: { isPersisted: true },
  });
}

export function usePilotQuery(pilotId: string): RecordQuery<Pilot> {
  return selectRecord(usePilotsQuery(), pilotId);
}

export function useInvitePilotMutation(): UseMutationResult<Pilot, Error, InvitationRequest> {
  const { api } = useServices();

  return useRecordMutation(PILOTS_KEY, (body) =>
    sendRequest((signal) => api.POST('/pilots', { body, signal })),
  );
}

/** The request keeps its id until it succeeds, so a retry cannot send a second email. */
export function useResendInvitationMutation(
  pilotId: string,
): UseMutationResult<Pilot, Error, void> {
  const { api, queryClient } = useServices();
  const { system } = useAdapters();
  const [requestId, setRequestId] = useState(() => system.createUuid());

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.POST('/pilots/{id}/resend-invitation', {
          params: { path: { id: pilotId } },
          body: { id: requestId },
          signal,
        }),
      ),
    onSuccess: () => setRequestId(system.createUuid()),
    // The invitee can have answered since the list was loaded.
    onError: () => void queryClient.invalidateQueries({ queryKey: PILOTS_KEY }),
  });
}

export function useSavePilotMutation(
  pilotId: string,
): UseMutationResult<Pilot, Error, PilotRequest> {
  const { api } = useServices();

  return useRecordMutation(PILOTS_KEY, (body) =>
    sendRequest((signal) =>
      api.PUT('/pilots/{id}', { params: { path: { id: pilotId } }, body, signal }),
    ),
  );
}

export function useAssignDronesMutation(
  pilotId: string,
): UseMutationResult<Pilot, Error, string[]> {
  const { api } = useServices();

  return useRecordMutation(PILOTS_KEY, (droneIds) =>
    sendRequest((signal) =>
      api.PUT('/pilots/{id}/drones', {
        params: { path: { id: pilotId } },
        body: { droneIds },
        signal,
      }),
    ),
  );
}

export function useRemovePilotMutation(pilotId: string): UseMutationResult<Pilot, Error, void> {
  const { api } = useServices();

  return useRecordMutation(PILOTS_KEY, () =>
    sendRequest((signal) =>
      api.DELETE('/pilots/{id}', { params: { path: { id: pilotId } }, signal }),
    ),
  );
}
