import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLandingOrder } from '../../hooks/landingOrderQueries';
import type { Plan } from '../../types/api';
import { getLandingOrderSummary } from '../clearance/landingOrderSummary';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import type { Tone } from '../ui/tones';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';

interface Notice {
  tone: Tone;
  title: string;
  text: string | null;
}

function getNotice({ status, statusReason, conditions, rejectReason }: Plan, t: TFunction): Notice {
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

function getLandingNotice(summary: string, t: TFunction): Notice {
  const { title, message } = t('clearance.phases.landingOrdered', { returnObjects: true });
  const text = [message, summary].filter(Boolean).join('\n');
  return { tone: 'prohibited', title, text };
}

/** A landing order, the approver's conditions, or why the plan has its status, if there is any. */
export function PlanStatusNotice({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const landingOrder = useLandingOrder(plan);
  const { tone, title, text } = landingOrder
    ? getLandingNotice(getLandingOrderSummary(landingOrder, formatZoneName), t)
    : getNotice(plan, t);

  if (!text) return null;
  return (
    <TintedCard tone={tone} aria-live="polite" className="gap-1 p-3.5">
      <Text role="heading" variant="label" color={tone === 'prohibited' ? 'prohibitedLight' : tone}>
        {title}
      </Text>
      <Text selectable>{text}</Text>
    </TintedCard>
  );
}
