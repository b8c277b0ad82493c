import type { SubmissionBlocker } from '../../types/api';
import type { IconName } from '../ui/Icon';

/** A missing purpose is shown as the error of its field. */
export type ListedBlocker = Exclude<SubmissionBlocker, 'purposeRequired'>;

export type PlanFormOverlay = 'area' | 'blockers' | 'drone' | 'pilot' | 'registration';

export const BLOCKER_ICONS: Record<ListedBlocker, IconName> = {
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
};

export function isListedBlocker(code: string): code is ListedBlocker {
  return code in BLOCKER_ICONS;
}
