import { useTranslation } from 'react-i18next';

import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { getPassStatus, type PassStatus } from '../../domain/plans/passStatus';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import { useServerNowMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { getLandingOrderSummary } from '../clearance/landingOrderSummary';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { listPassSections, type PassSection } from './passSections';
import { formatPassTime } from './passTime';

/** The translated text that the screen and the PDF share. */
export interface PassContent {
  reference: string;
  status: PassStatus;
  statusTitle: string;
  statusMessage: string;
  /** When `status` was computed. */
  statusTime: string;
  confirmation: string;
  conditions: string | null;
  sections: PassSection[];
}

export function usePassContent(plan: CachedPlan): PassContent {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const formatZoneName = useZoneNameFormatter();
  const nowMs = useServerNowMs();
  const landingOrder = useLandingOrder(plan);
  const status = getPassStatus(plan, landingOrder !== null, nowMs);
  const message = t(`flightPass.statuses.${status}.message`, {
    start: formatPassTime(plan.clearance?.validFrom ?? plan.start, formatters),
    end: formatPassTime(plan.clearance?.validUntil ?? plan.end, formatters),
    status: t(`plans.statuses.${plan.status}`),
  });
  const landingReason = landingOrder && getLandingOrderSummary(landingOrder, formatZoneName);

  return {
    reference: plan.reference,
    status,
    statusTitle: t(`flightPass.statuses.${status}.title`),
    statusMessage: [message, landingReason].filter(Boolean).join(' '),
    statusTime: formatPassTime(nowMs, formatters),
    confirmation: t('flightPass.confirmed', { time: formatPassTime(plan.serverTime, formatters) }),
    conditions: plan.conditions,
    sections: listPassSections(plan, nowMs, t, formatters),
  };
}
