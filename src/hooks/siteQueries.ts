// The responses are cast because openapi-fetch widens the tuple type of a position to number[].
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { sendRequest } from '../services/api/client';
import { useIsSignedIn } from '../store/sessionStore';
import type { Site, SitePage, SiteRequest } from '../types/api';
import { fetchAllPages } from './pagination';
import { useRecordMutation } from './recordLists';
import { useServices } from './useServices';

const SITES_KEY = ['sites'];

export function useSitesQuery(): UseQueryResult<Site[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: SITES_KEY,
    queryFn: () =>
      fetchAllPages(
        (cursor) =>
          sendRequest((signal) =>
            api.GET('/sites', { params: { query: { cursor } }, signal }),
          ) as Promise<SitePage>,
      ),
    enabled: useIsSignedIn(),
    meta: { isPersisted: true },
  });
}

export function useSaveSiteMutation(siteId: string): UseMutationResult<Site, Error, SiteRequest> {
  const { api } = useServices();

  return useRecordMutation(
    SITES_KEY,
    (body) =>
      sendRequest((signal) =>
        api.PUT('/sites/{id}', { params: { path: { id: siteId } }, body, signal }),
      ) as Promise<Site>,
  );
}

export function useDeleteSiteMutation(siteId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useServices();

  return useMutation({
    mutationFn: () =>
      sendRequest((signal) =>
        api.DELETE('/sites/{id}', { params: { path: { id: siteId } }, signal }),
      ),
    onSuccess: () => {
      queryClient.setQueryData<Site[]>(SITES_KEY, (sites) =>
        sites?.filter(({ id }) => id !== siteId),
      );
      void queryClient.invalidateQueries({ queryKey: SITES_KEY });
    },
  });
}
