import type { SubmissionBlocker } from '../../types/api';
import type { IconName } from '../ui/Icon';

/** The form shows a missing purpose as the error of its field. */
export type ListedBlocker = Exclude<SubmissionBlocker, 'purposeRequired'>;

export type PlanFormOverlay = 'area' | 'blockers' | 'drone' | 'pilot' | 'registration';

export const BLOCKER_ICONS: Record<SubmissionBlocker, IconName> = {
  registrationRequired: 'id-card',
  operatorPending: 'hourglass',
  operatorSuspended: 'lock-closed',
  insuranceExpired: 'shield',
  droneRequired: 'hardware-chip',
  droneArchived: 'archive',
  droneNotAssigned: 'hardware-chip',
  pilotRequired: 'person',
  pilotNotActive: 'person',
  certificateMissing: 'ribbon',
  certificateExpired: 'ribbon',
  noZoneData: 'map',
  outsideCoverage: 'map',
  areaProhibited: 'ban',
  startInPast: 'time',
  startTooSoon: 'time',
  purposeRequired: 'create',
};

export function isListedBlocker(code: string): code is ListedBlocker {
  return code !== 'purposeRequired' && code in BLOCKER_ICONS;
}
