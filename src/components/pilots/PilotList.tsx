import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Pilot } from '../../types/api';
import { type ListSection, SectionedList } from '../query/SectionedList';
import { EmptyState } from '../ui/EmptyState';
import { PilotCard } from './PilotCard';

const STATUS_ORDER = ['active', 'invited', 'removed'] as const;

interface PilotListProps {
  query: UseQueryResult<Pilot[]>;
  ownPilotId: string | undefined;
}

export function PilotList({ query, ownPilotId }: PilotListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const pilots = query.data ?? [];
  const sections = STATUS_ORDER.map((status): ListSection<Pilot> => {
    const items = pilots.filter((pilot) => pilot.status === status);
    return {
      key: status,
      title: t(`pilots.sections.${status}`, { total: items.length }),
      items,
      renderRow: (pilot) => (
        <PilotCard
          pilot={pilot}
          isCurrentUser={pilot.id === ownPilotId}
          onPress={() => navigation.navigate('Pilot', { pilotId: pilot.id })}
        />
      ),
    };
  });

  return (
    <SectionedList
      query={query}
      sections={sections}
      footer={
        pilots.every((pilot) => pilot.id === ownPilotId) && (
          <EmptyState icon="people-outline" {...t('pilots.empty', { returnObjects: true })} />
        )
      }
    />
  );
}
