import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { PlanDetail } from '../../types/api';
import { BlockerRow } from '../plan-form/BlockerRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';

/** Each row opens the plan form, which has the fixes. */
export function DraftBlockers({ plan }: { plan: PlanDetail }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const openForm = plan.availableActions.includes('edit')
    ? () => navigation.navigate('PlanForm', { planId: plan.id })
    : undefined;

  // A cached detail keeps its `submissionBlockers` when a list reports its new status.
  if (plan.status !== 'draft' || plan.submissionBlockers.length === 0) return null;
  return (
    <Section title={t('planForm.labels.blockers')}>
      <ListGroup>
        {plan.submissionBlockers.map((blocker) => (
          <BlockerRow key={blocker} blocker={blocker} onPress={openForm} />
        ))}
      </ListGroup>
    </Section>
  );
}
