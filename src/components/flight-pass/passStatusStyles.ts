import type { PassStatus } from '../../domain/plans/passStatus';
import type { StatusIconProps } from '../ui/StatusIcon';

export const PASS_STATUS_STYLES: Record<PassStatus, StatusIconProps> = {
  valid: { icon: 'checkmark-circle', tone: 'allowed' },
  notYetValid: { icon: 'time', tone: 'plan' },
  clearanceMissing: { icon: 'hand-left', tone: 'approvalRequired' },
  landingOrdered: { icon: 'arrow-down-circle', tone: 'prohibited' },
  ended: { icon: 'close-circle', tone: 'prohibited' },
  notApproved: { icon: 'ban', tone: 'prohibited' },
  outdated: { icon: 'alert-circle', tone: 'prohibited' },
};
