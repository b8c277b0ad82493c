import { type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import type { Drone, DroneRequest } from '../types/api';
import { fetchAllPages } from './pagination';
import { type RecordQuery, selectRecord, useRecordMutation } from './recordLists';
import { useServices } from './useServices';

const DRONES_KEY = ['drones'];

export function useDronesQuery({ isEnabled = true } = {}): UseQueryResult<Drone[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: DRONES_KEY,
    queryFn: () =>
      fetchAllPages((cursor) =>
        sendRequest((signal) => api.GET('/drones', { params: { query: { cursor } }, signal })),
      ),
    enabled: isEnabled,
    meta: { isPersisted: true },
  });
}

export function useDroneQuery(droneId: string): RecordQuery<Drone> {
  return selectRecord(useDronesQuery(), droneId);
}

export function useSaveDroneMutation(
  droneId: string,
): UseMutationResult<Drone, Error, DroneRequest> {
  const { api } = useServices();

  return useRecordMutation(DRONES_KEY, (body) =>
    sendRequest((signal) =>
      api.PUT('/drones/{id}', { params: { path: { id: droneId } }, body, signal }),
    ),
  );
}

export function useArchiveDroneMutation(droneId: string): UseMutationResult<Drone, Error, void> {
  const { api } = useServices();

  return useRecordMutation(DRONES_KEY, () =>
    sendRequest((signal) =>
      api.POST('/drones/{id}/archive', { params: { path: { id: droneId } }, signal }),
    ),
  );
}

export function useRestoreDroneMutation(droneId: string): UseMutationResult<Drone, Error, void> {
  const { api } = useServices();

  return useRecordMutation(DRONES_KEY, () =>
    sendRequest((signal) =>
      api.POST('/drones/{id}/restore', { params: { path: { id: droneId } }, signal }),
    ),
  );
}
