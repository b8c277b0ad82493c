import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Plan } from '../../types/api';
import { PlanStatusBadge } from '../plans/PlanStatusBadge';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { TextButton } from '../ui/TextButton';
import { ReviewPlanRow } from './ReviewPlanRow';

const INITIAL_ROW_COUNT = 3;

export function OverlappingPlans({ plans }: { plans: Plan[] }): ReactElement | null {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const listedPlans = isExpanded ? plans : plans.slice(0, INITIAL_ROW_COUNT);

  if (plans.length === 0) return null;
  return (
    <Section title={t('approver.planReview.overlaps')}>
      <ListGroup>
        {listedPlans.map((plan) => (
          <ReviewPlanRow
            key={plan.id}
            plan={plan}
            trailing={<PlanStatusBadge plan={plan} hasIcon={false} />}
          />
        ))}
        {listedPlans.length < plans.length && (
          <TextButton
            label={t('approver.planReview.showAllOverlaps', { planCount: plans.length })}
            onPress={() => setIsExpanded(true)}
          />
        )}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('approver.planReview.overlapsHint')}
      </Text>
    </Section>
  );
}
