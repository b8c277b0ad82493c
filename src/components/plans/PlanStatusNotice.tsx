import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLandingOrder } from '../../hooks/landingOrderQueries';
import type { Plan } from '../../types/api';
import { ClearanceStatusCard } from '../clearance/ClearanceStatusCard';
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

/** A landing order, the approver's conditions, or why the plan has its status, if there is any. */
export function PlanStatusNotice({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const landingOrder = useLandingOrder(plan);

  if (landingOrder) return <ClearanceStatusCard plan={plan} phase="landingOrdered" />;
  return <PlanNoticeCard {...getNotice(plan, t)} />;
}
