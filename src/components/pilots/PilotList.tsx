import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Pilot } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { Section } from '../ui/Section';
import { PilotCard } from './PilotCard';

const STATUS_ORDER = ['active', 'invited', 'removed'] as const;

interface PilotListProps {
  pilots: Pilot[];
  ownPilotId: string | undefined;
}

export function PilotList({ pilots, ownPilotId }: PilotListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const groups = STATUS_ORDER.map((status) => ({
    status,
    members: pilots.filter((pilot) => pilot.status === status),
  })).filter(({ members }) => members.length > 0);

  return (
    <>
      {groups.map(({ status, members }) => (
        <Section key={status} title={t(`pilots.sections.${status}`, { total: members.length })}>
          {members.map((pilot) => (
            <PilotCard
              key={pilot.id}
              pilot={pilot}
              isCurrentUser={pilot.id === ownPilotId}
              onPress={() => navigation.navigate('Pilot', { pilotId: pilot.id })}
            />
          ))}
        </Section>
      ))}
      {pilots.every((pilot) => pilot.id === ownPilotId) && (
        <EmptyState icon="people-outline" {...t('pilots.empty', { returnObjects: true })} />
      )}
    </>
  );
}
