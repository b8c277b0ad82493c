import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { showStorageErrorToast } from '../services/toasts';
import { type OutboxRecord, useOutboxStore } from '../store/outboxStore';
import { useIsConnected, useIsInForeground } from './useDeviceStatus';
import { useServices } from './useServices';
import { useSessionToken } from './useSessionToken';

const DELIVERY_INTERVAL_MS = 30_000;

/** Sends the pending items on save, launch, reconnect, resume, sign-in and an interval. */
export function useOutboxDelivery(): void {
  const { outbox } = useServices();
  const items = useOutboxStore((state) => state.items);
  const hasValidSession = useSessionToken() !== null;
  const isConnected = useIsConnected();
  const isInForeground = useIsInForeground();
  const canDeliver = hasValidSession && isConnected && isInForeground;

  useEffect(() => {
    if (!canDeliver || items.every((item) => item.rejection !== null)) return;

    function deliverItems(): void {
      outbox.deliverItems().catch(showStorageErrorToast);
    }

    deliverItems();
    const timer = setInterval(deliverItems, DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [canDeliver, items, outbox]);
}

/** Succeeds once the record is on the device. */
export function useSaveToOutboxMutation(): UseMutationResult<void, Error, OutboxRecord> {
  const { outbox } = useServices();

  return useMutation({
    mutationFn: (record) => outbox.saveRecords([record]),
    onError: showStorageErrorToast,
  });
}

export function useRemoveFromOutboxMutation(): UseMutationResult<void, Error, string> {
  const { outbox } = useServices();

  return useMutation({ mutationFn: (id) => outbox.removeItem(id), onError: showStorageErrorToast });
}
