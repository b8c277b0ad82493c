import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../types/api';
import { Text } from '../ui/Text';
import { TintedCard } from '../ui/TintedCard';
import type { Tone } from '../ui/tones';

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

/** The approver's conditions, or why the plan has its status. Renders nothing without either. */
export function PlanStatusNotice({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const { tone, title, text } = getNotice(plan, t);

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
