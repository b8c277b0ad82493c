import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { RecordedFlight } from '../domain/flight-log/recordedFlight';
import { showStorageErrorToast } from '../services/toasts';
import type { OutboxRecord } from '../store/outboxStore';
import { useServices } from './useServices';

function omitFlight(flights: RecordedFlight[], planId: string): RecordedFlight[] {
  return flights.filter(({ plan }) => plan.id !== planId);
}

export function useSaveRecordedFlightMutation(): UseMutationResult<void, Error, RecordedFlight> {
  const { recordedFlights } = useServices();

  return useMutation({
    mutationFn: (flight) =>
      recordedFlights.updateItems((flights) => [...omitFlight(flights, flight.plan.id), flight]),
    onError: showStorageErrorToast,
  });
}

export function useRemoveRecordedFlightMutation(): UseMutationResult<void, Error, string> {
  const { recordedFlights } = useServices();

  return useMutation({
    mutationFn: (planId) => recordedFlights.updateItems((flights) => omitFlight(flights, planId)),
    onError: showStorageErrorToast,
  });
}

interface LogSubmission {
  records: OutboxRecord<'flightLog'>[];
  /** The plan whose recorded times `records` replace. */
  recordedPlanId: string | null;
}

/** Removes the recorded times only after the logs are in the outbox. */
export function useSaveFlightLogsMutation(): UseMutationResult<void, Error, LogSubmission> {
  const { outbox, recordedFlights } = useServices();

  return useMutation({
    mutationFn: async ({ records, recordedPlanId }) => {
      await outbox.saveRecords(records);
      if (recordedPlanId === null) return;
      await recordedFlights.updateItems((flights) => omitFlight(flights, recordedPlanId));
    },
    onError: showStorageErrorToast,
  });
}
