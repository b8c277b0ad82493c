import { useMemo } from 'react';

import { computeOutlook, type Outlook } from '../domain/airspace/outlook';
import { checkAreaDraft, type QuickCheck } from '../domain/flight/quickCheck';
import { useAirspaceStore } from '../store/airspaceStore';
import { useFlightStore } from '../store/flightStore';
import { useCurrentMinuteMs } from './useCurrentMinuteMs';
import { useTimeWindow } from './useTimeWindow';

/** Checks the flight in the store on the device. Null unless a quick check is open. */
export function useQuickCheck(): QuickCheck | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const { areaDraft, maxHeightM } = useFlightStore();
  const timeWindow = useTimeWindow();

  return useMemo(
    () => areaDraft && checkAreaDraft(airspace, areaDraft, { maxHeightM, ...timeWindow }),
    [airspace, areaDraft, maxHeightM, timeWindow],
  );
}

/** Null unless the quick check has a verdict. */
export function useOutlook({ flight, result }: QuickCheck): Outlook | null {
  const airspace = useAirspaceStore((state) => state.airspace);
  const nowMs = useCurrentMinuteMs();

  return useMemo(
    () => flight && computeOutlook(airspace, flight, result, nowMs),
    [airspace, flight, result, nowMs],
  );
}
