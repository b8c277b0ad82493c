import { useState } from 'react';

import { useAdapters } from '../platform/AdaptersContext';

/** A new record keeps one id while its form is open, so a retry cannot create a second record. */
export function useRecordId(existingId?: string): string {
  const { system } = useAdapters();
  const [recordId] = useState(() => existingId ?? system.createUuid());

  return recordId;
}
