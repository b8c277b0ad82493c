import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLandingOrder } from '../../hooks/landingOrderQueries';
import type { Plan } from '../../types/api';
import { getLandingOrderSummary } from '../clearance/landingOrderSummary';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { type PlanNotice, PlanNoticeCard } from './PlanNoticeCard';

function getNotice(
  { status, statusReason, conditions, rejectReason }: Plan,
  t: TFunction,
): PlanNotice {
  const explanation = statusReason && t(`plans.reasons.${statusReason}.explanation`);

  if (status === 'rejected') {
    return {
      tone: 'prohibited',
      title: t('plans.notices.rejected'),
      text: rejectReason ?? explanation,
    };
  }
  if (status === 'cancelled') {
    return { tone: 'textSecondary', title: t('plans.notices.cancelled'), text: explanation };
  }
  if (status === 'submitted') {
    return { tone: 'approvalRequired', title: t('plans.notices.submitted'), text: explanation };
  }
  return { tone: 'approvalRequired', title: t('plans.notices.conditions'), text: conditions };
}

function getLandingNotice(summary: string, t: TFunction): PlanNotice {
  const { title, message } = t('clearance.phases.landingOrdered', { returnObjects: true });
  const text = [message, summary].filter(Boolean).join('\n');
  return { tone: 'prohibited', title, text };
}

/** A landing order, the approver's conditions, or why the plan has its status, if there is any. */
export function PlanStatusNotice({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const landingOrder = useLandingOrder(plan);
  const notice = landingOrder
    ? getLandingNotice(getLandingOrderSummary(landingOrder, formatZoneName), t)
    : getNotice(plan, t);

  return <PlanNoticeCard {...notice} />;
}
