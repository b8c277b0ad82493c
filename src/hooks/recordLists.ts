import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { ApiError } from '../services/api/ApiError';
import { ACCOUNT_KEY } from './accountQueries';

export interface RecordQuery<Item> extends Pick<
  UseQueryResult<Item[]>,
  'error' | 'isFetching' | 'refetch'
> {
  data: Item | undefined;
}

/** Narrows a whole list's query to one record. A record that the list lacks is `notFound`. */
export function selectRecord<Item extends { id: string }>(
  { data: items, error, isFetching, refetch }: UseQueryResult<Item[]>,
  recordId: string,
): RecordQuery<Item> {
  const data = items?.find((item) => item.id === recordId);
  const isMissing = items !== undefined && data === undefined && !isFetching;
  const missingError = isMissing ? new ApiError('notFound', `recordId=${recordId}`, false) : null;

  return { data, error: error ?? missingError, isFetching, refetch };
}

function upsertRecord<Item extends { id: string }>(items: Item[], record: Item): Item[] {
  if (!items.some((item) => item.id === record.id)) return [...items, record];
  return items.map((item) => (item.id === record.id ? record : item));
}

/** Writes the returned record into the cached list, which is then right even if its refetch fails. */
export function useRecordMutation<Item extends { id: string }, Variables>(
  listKey: QueryKey,
  mutationFn: (variables: Variables) => Promise<Item>,
): UseMutationResult<Item, Error, Variables> {
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn,
    onSuccess: (record) => {
      queryClient.setQueryData<Item[]>(listKey, (items) => items && upsertRecord(items, record));
      void queryClient.invalidateQueries({ queryKey: listKey });
      void queryClient.invalidateQueries({ queryKey: ACCOUNT_KEY });
    },
  });
}
