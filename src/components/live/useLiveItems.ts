import { useIsFocused } from '@react-navigation/native';
import { useMemo } from 'react';

import { useLiveFlightsQuery } from '../../hooks/liveFlightQueries';
import { useTemporaryZonesQuery } from '../../hooks/temporaryZoneQueries';
import { useServerNowMs } from '../../hooks/useServerClock';
import type { QueryStatus } from '../query/StaleDataBanner';
import { listLiveItems, type LiveItem } from './liveItems';

export interface LiveItemsQuery extends QueryStatus {
  data: LiveItem[] | undefined;
}

export function useLiveItems(): LiveItemsQuery {
  const isFocused = useIsFocused();
  const flightsQuery = useLiveFlightsQuery(isFocused);
  const zonesQuery = useTemporaryZonesQuery(isFocused);
  const nowMs = useServerNowMs();
  const flights = flightsQuery.data;
  const zones = zonesQuery.data;
  // Unlike `nowMs`, this changes only when a zone starts, so the map is not redrawn every second.
  const latestStartMs = Math.max(
    0,
    ...(zones ?? []).map(({ start }) => Date.parse(start)).filter((startMs) => startMs <= nowMs),
  );
  const data = useMemo(
    () => flights && zones && listLiveItems(flights, zones, latestStartMs),
    [flights, latestStartMs, zones],
  );

  return {
    data,
    error: flightsQuery.error ?? zonesQuery.error,
    isFetching: flightsQuery.isFetching || zonesQuery.isFetching,
    refetch: () => Promise.all([flightsQuery.refetch(), zonesQuery.refetch()]),
  };
}
