import { useEffect } from 'react';

import type { HapticFeedback } from '../platform/adapters';
import { useAdapters } from '../platform/AdaptersContext';
import type { Verdict } from '../types/api';

const FEEDBACK_BY_VERDICT: Record<Verdict, HapticFeedback> = {
  allowed: 'success',
  approvalRequired: 'warning',
  prohibited: 'error',
};

/** Plays one haptic each time `verdict` changes. */
export function useVerdictHaptic(verdict: Verdict | null): void {
  const { haptics } = useAdapters();

  useEffect(() => {
    if (verdict !== null) haptics.playFeedback(FEEDBACK_BY_VERDICT[verdict]);
  }, [haptics, verdict]);
}
