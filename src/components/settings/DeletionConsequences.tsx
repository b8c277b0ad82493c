import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Account } from '../../types/api';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { StatusCard } from '../ui/StatusCard';

const DAYS_PER_YEAR = 365;

const CONSEQUENCE_ICONS = {
  account: 'person',
  operator: 'documents',
  plans: 'paper-plane',
  team: 'people',
  membership: 'business',
  approver: 'shield-checkmark',
  formerOperators: 'book',
  retention: 'archive',
} as const;

type Consequence = keyof typeof CONSEQUENCE_ICONS;

function listConsequences({ user, operator, pilot, formerOperators }: Account): Consequence[] {
  const consequences: Consequence[] = ['account'];
  if (user.role === 'approver') consequences.push('approver');
  if (formerOperators.length > 0) consequences.push('formerOperators');
  if (operator === null) return consequences;

  consequences.push(pilot?.isOwner ? 'operator' : 'membership');
  if (pilot?.isOwner && operator.type === 'organization') consequences.push('team');
  return [...consequences, 'plans', 'retention'];
}

export function DeletionConsequences({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation();
  const { user, operator, retentionDays } = account;
  const period =
    retentionDays > 0 && retentionDays % DAYS_PER_YEAR === 0
      ? t('common.units.years', { count: retentionDays / DAYS_PER_YEAR })
      : t('common.units.days', { count: retentionDays });

  return (
    <>
      <StatusCard
        icon="warning"
        tone="prohibited"
        title={t('settings.deletion.warning')}
        message={user.email}
      />
      <Section title={t('settings.deletion.consequencesTitle')}>
        <ListGroup>
          {listConsequences(account).map((consequence) => (
            <ListRow
              key={consequence}
              icon={CONSEQUENCE_ICONS[consequence]}
              iconTone="textSecondary"
              title={t(`settings.deletion.consequences.${consequence}.title`)}
              subtitle={t(`settings.deletion.consequences.${consequence}.subtitle`, {
                operatorName: operator?.legalName,
                period,
              })}
            />
          ))}
        </ListGroup>
      </Section>
    </>
  );
}
