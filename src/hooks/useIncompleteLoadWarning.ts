import { useEffect } from 'react';

import { showIncompleteLoadToast, showStorageErrorToast } from '../services/toasts';
import { useOutboxStore } from '../store/outboxStore';
import { useRecordedFlightStore } from '../store/recordedFlightStore';
import { useServices } from './useServices';

/** Tells the user when records that exist only on this device could not be loaded. */
export function useIncompleteLoadWarning(): void {
  const { outbox, recordedFlights } = useServices();
  const isOutboxIncomplete = useOutboxStore((state) => state.isIncomplete);
  const areFlightsIncomplete = useRecordedFlightStore((state) => state.isIncomplete);
  const isIncomplete = isOutboxIncomplete || areFlightsIncomplete;

  useEffect(() => {
    if (!isIncomplete) return;
    showIncompleteLoadToast(() => {
      outbox.acknowledgeIncompleteLoad().catch(showStorageErrorToast);
      recordedFlights.acknowledgeIncompleteLoad().catch(showStorageErrorToast);
    });
  }, [isIncomplete, outbox, recordedFlights]);
}
