import {
  type InfiniteData,
  type QueryClient,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { getChartStart } from '../domain/flight-log/months';
import { sendRequest } from '../services/api/client';
import { FLIGHT_LOGS_KEY } from '../services/queryKeys';
import type { FlightLog, FlightLogPage, FlightLogSummary } from '../types/api';
import { useAccountQuery } from './accountQueries';
import { CURSOR_PAGINATION, flattenPages } from './pagination';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useServices } from './useServices';

const LISTS_KEY = [...FLIGHT_LOGS_KEY, 'list'];

export interface LogFilters {
  droneId?: string;
  pilotId?: string;
  incident?: boolean;
}

interface LogQuery extends LogFilters {
  from?: string;
  to?: string;
}

export function isUnfiltered(query: LogQuery): boolean {
  return Object.values(query).every((value) => value === undefined);
}

export function useFlightLogsQuery(
  query: LogQuery,
  { isEnabled = true } = {},
): UseInfiniteQueryResult<FlightLog[]> {
  const { api } = useServices();

  return useInfiniteQuery({
    ...CURSOR_PAGINATION,
    queryKey: [...LISTS_KEY, query],
    queryFn: ({ pageParam: cursor }) =>
      sendRequest((signal) =>
        api.GET('/flight-logs', { params: { query: { ...query, cursor } }, signal }),
      ),
    select: flattenPages<FlightLog>,
    enabled: isEnabled,
    meta: { isPersisted: isUnfiltered(query) },
  });
}

/** Has no data for a user without an operator. */
export function useFlightSummaryQuery(query: LogQuery = {}): UseQueryResult<FlightLogSummary> {
  const { api } = useServices();
  const { timeZone } = Intl.DateTimeFormat().resolvedOptions();

  return useQuery({
    queryKey: [...FLIGHT_LOGS_KEY, 'summary', query, timeZone],
    queryFn: () =>
      sendRequest((signal) =>
        api.GET('/flight-logs/summary', { params: { query: { ...query, timeZone } }, signal }),
      ),
    enabled: Boolean(useAccountQuery().data?.operator),
    // The chart's query has only `from`.
    meta: { isPersisted: isUnfiltered({ ...query, from: undefined }) },
  });
}

/** The summary of the months in the chart. */
export function useYearSummaryQuery(filters: LogFilters = {}): UseQueryResult<FlightLogSummary> {
  const from = getChartStart(useCurrentMinuteMs()).toISOString();

  return useFlightSummaryQuery({ ...filters, from });
}

function findListedLog(queryClient: QueryClient, logId: string): FlightLog | undefined {
  return queryClient
    .getQueriesData<InfiniteData<FlightLogPage>>({ queryKey: LISTS_KEY, type: 'active' })
    .flatMap(([, data]) => (data ? flattenPages(data) : []))
    .find(({ id }) => id === logId);
}

/** Starts from the list's copy, so that every listed log opens offline. */
export function useFlightLogQuery(logId: string): UseQueryResult<FlightLog> {
  const { api, queryClient } = useServices();

  return useQuery({
    queryKey: [...FLIGHT_LOGS_KEY, 'detail', logId],
    queryFn: () =>
      sendRequest((signal) =>
        api.GET('/flight-logs/{id}', { params: { path: { id: logId } }, signal }),
      ),
    initialData: () => findListedLog(queryClient, logId),
    gcTime: 0,
  });
}

export function useRefreshFlightLogs(): () => Promise<void> {
  const { queryClient } = useServices();

  return useCallback(
    () => queryClient.invalidateQueries({ queryKey: FLIGHT_LOGS_KEY }),
    [queryClient],
  );
}
