import type { Verdict } from '../../types/api';
import type { IconName } from '../ui/Icon';
import type { Tone } from '../ui/tones';

export const VERDICT_STYLES: Record<Verdict | 'unavailable', { tone: Tone; icon: IconName }> = {
  allowed: { tone: 'allowed', icon: 'checkmark' },
  approvalRequired: { tone: 'approvalRequired', icon: 'hand-left' },
  prohibited: { tone: 'prohibited', icon: 'ban' },
  unavailable: { tone: 'textSecondary', icon: 'help' },
};
