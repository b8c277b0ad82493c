import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  MAX_CLEARANCE_ACCURACY_M,
  MAX_CLEARANCE_DISTANCE_M,
} from '../../constants/clearanceLimits';
import type { RequestBlocker } from '../../domain/clearance/clearanceState';
import { useFormatters } from '../../i18n/useFormatters';
import { Banner } from '../ui/Banner';
import { StatusCard } from '../ui/StatusCard';
import type { StatusIconProps } from '../ui/StatusIcon';

const ICONS: Record<RequestBlocker['type'], StatusIconProps> = {
  tooEarly: { icon: 'time', tone: 'accent' },
  offline: { icon: 'cloud-offline', tone: 'approvalRequired' },
  notPilot: { icon: 'person', tone: 'textSecondary' },
  permissionRequired: { icon: 'navigate', tone: 'accent' },
  permissionDenied: { icon: 'navigate', tone: 'approvalRequired' },
  locating: { icon: 'locate', tone: 'accent' },
  positionUnavailable: { icon: 'locate', tone: 'approvalRequired' },
  positionImprecise: { icon: 'locate', tone: 'approvalRequired' },
  tooFar: { icon: 'walk', tone: 'approvalRequired' },
};

interface RequestBlockerNoticeProps {
  blocker: RequestBlocker;
  nowMs: number;
  /** True below the outcome of an earlier request. */
  isCompact: boolean;
}

export function RequestBlockerNotice({
  blocker,
  nowMs,
  isCompact,
}: RequestBlockerNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatInstant } = useFormatters();
  const { icon, tone } = ICONS[blocker.type];
  const title = t(`clearance.blockers.${blocker.type}.title`);

  // Distances are rounded up, so that one above its limit never reads as equal to it.
  function getMessage(): string {
    if (blocker.type === 'tooEarly') {
      return t('clearance.blockers.tooEarly.message', {
        time: formatInstant(blocker.opensAtMs, nowMs),
      });
    }
    if (blocker.type === 'tooFar') {
      return t('clearance.blockers.tooFar.message', {
        distance: formatDistance(Math.ceil(blocker.distanceM)),
        limit: formatDistance(MAX_CLEARANCE_DISTANCE_M),
      });
    }
    if (blocker.type === 'positionImprecise') {
      return t('clearance.blockers.positionImprecise.message', {
        accuracy: formatDistance(Math.ceil(blocker.accuracyM)),
        limit: formatDistance(MAX_CLEARANCE_ACCURACY_M),
      });
    }
    return t(`clearance.blockers.${blocker.type}.message`);
  }

  return isCompact ? (
    <Banner severity="warning" icon={icon} title={title} message={getMessage()} />
  ) : (
    <StatusCard icon={icon} tone={tone} title={title} message={getMessage()} />
  );
}
