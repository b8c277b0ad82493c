import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';

import { hasErrorCode } from '../services/api/ApiError';
import { sendRequest } from '../services/api/client';
import type {
  Operator,
  OperatorDecisionRequest,
  OperatorDetail,
  OperatorStatus,
  ReviewAction,
} from '../types/api';
import { type CachedPages, CURSOR_PAGINATION, flattenPages, removeFromPages } from './pagination';
import { QUEUE_KEY } from './planReviewQueries';
import { useServices } from './useServices';

const LIST_REFETCH_INTERVAL_MS = millisecondsInMinute;
const OPERATOR_LISTS_KEY = [...QUEUE_KEY, 'operators'];

interface OperatorFilter {
  status?: OperatorStatus;
  search?: string;
}

export interface OperatorDecision extends OperatorDecisionRequest {
  action: ReviewAction;
}

function getOperatorReviewKey(operatorId: string): string[] {
  return ['operators', 'review', operatorId];
}

/** Fetches only while `isEnabled`, and at once when it becomes true again. */
export function useOperatorsQuery(
  filter: OperatorFilter,
  isEnabled: boolean,
): UseInfiniteQueryResult<Operator[]> {
  const { api } = useServices();

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...OPERATOR_LISTS_KEY, filter],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) =>
        api.GET('/operators', { params: { query: { ...filter, cursor } }, signal }),
      ),
    select: flattenPages,
    enabled: isEnabled,
    refetchInterval: LIST_REFETCH_INTERVAL_MS,
  });
}

export function useOperatorReviewQuery(operatorId: string): UseQueryResult<OperatorDetail> {
  const { api } = useServices();

  return useQuery({
    queryKey: getOperatorReviewKey(operatorId),
    queryFn: () =>
      sendRequest((signal) =>
        api.GET('/operators/{id}', { params: { path: { id: operatorId } }, signal }),
      ),
  });
}

/** True when the operator changed after the version that the decision was based on. */
export function isStaleDecisionError(error: unknown): boolean {
  // An operator that went back to draft or was deleted is hidden from approvers.
  return hasErrorCode(error, 'versionConflict') || hasErrorCode(error, 'notFound');
}

export function useOperatorDecisionMutation(
  operatorId: string,
): UseMutationResult<OperatorDetail, Error, OperatorDecision> {
  const { api, queryClient } = useServices();
  const queryKey = getOperatorReviewKey(operatorId);

  return useMutation({
    mutationFn: ({ action, ...body }) =>
      sendRequest((signal) =>
        api.POST(`/operators/{id}/${action}`, {
          params: { path: { id: operatorId } },
          body,
          signal,
        }),
      ),
    onSuccess: (operator) => {
      queryClient.setQueryData(queryKey, operator);
      queryClient.setQueriesData<CachedPages>(
        { queryKey: [...OPERATOR_LISTS_KEY, { status: 'submitted' }] },
        (data) => removeFromPages(data, operatorId),
      );
      for (const { id } of operator.duplicates) {
        void queryClient.invalidateQueries({ queryKey: getOperatorReviewKey(id) });
      }
    },
    onError: async (error) => {
      if (isStaleDecisionError(error)) await queryClient.invalidateQueries({ queryKey });
    },
  });
}
