import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../types/api';
import { PlanStatusBadge } from '../plans/PlanStatusBadge';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ReviewPlanRow } from './ReviewPlanRow';

export function OverlappingPlans({ plans }: { plans: Plan[] }): ReactElement | null {
  const { t } = useTranslation();

  if (plans.length === 0) return null;
  return (
    <Section title={t('approver.planReview.overlaps')}>
      <ListGroup>
        {plans.map((plan) => (
          <ReviewPlanRow
            key={plan.id}
            plan={plan}
            trailing={<PlanStatusBadge status={plan.status} hasIcon={false} />}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('approver.planReview.overlapsHint')}
      </Text>
    </Section>
  );
}
