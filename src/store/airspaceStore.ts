import { create } from 'zustand';

import { type Airspace, createAirspace } from '../domain/airspace/airspace';
import type { AirspaceData } from '../domain/zones/airspaceData';

interface AirspaceState {
  /** Null until the cache or the first download has been read. */
  data: AirspaceData | null;
  /** The spatial index of `data`. */
  airspace: Airspace;
  downloadedByteCount: number;
}

export const useAirspaceStore = create<AirspaceState>(() => ({
  data: null,
  airspace: createAirspace({ zones: [], coverage: null, hasZoneData: false }),
  downloadedByteCount: 0,
}));

export function setAirspaceData(data: AirspaceData): void {
  const { data: previousData, airspace } = useAirspaceStore.getState();
  const hasZoneData = data.dataAsOf !== null;
  const isIndexCurrent =
    previousData?.zones === data.zones &&
    previousData.country === data.country &&
    (previousData.dataAsOf !== null) === hasZoneData;

  useAirspaceStore.setState({
    data,
    airspace: isIndexCurrent
      ? airspace
      : createAirspace({ zones: data.zones, coverage: data.country.coverage, hasZoneData }),
  });
}

export function clearAirspaceData(): void {
  useAirspaceStore.setState(useAirspaceStore.getInitialState());
}

export function setDownloadedByteCount(downloadedByteCount: number): void {
  useAirspaceStore.setState({ downloadedByteCount });
}
