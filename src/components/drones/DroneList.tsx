import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Drone } from '../../types/api';
import { type ListSection, SectionedList } from '../query/SectionedList';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { ArchivedDroneRow } from './ArchivedDroneRow';
import { DroneCard } from './DroneCard';
import { DroneListSkeleton } from './DroneListSkeleton';

interface DroneListProps {
  query: UseQueryResult<Drone[]>;
  isReadOnly: boolean;
}

export function DroneList({ query, isReadOnly }: DroneListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const drones = query.data ?? [];
  const activeDrones = drones.filter((drone) => !drone.archived);
  const archivedDrones = drones.filter((drone) => drone.archived);
  const editableEmptyKey = archivedDrones.length > 0 ? 'drones.allArchived' : 'drones.empty';

  const sections: ListSection<Drone>[] = [
    {
      key: 'active',
      title: t(isReadOnly ? 'drones.sections.available' : 'drones.sections.active', {
        total: activeDrones.length,
      }),
      items: activeDrones,
      renderRow: (drone) => (
        <DroneCard
          drone={drone}
          onPress={
            drone.availableActions.includes('edit')
              ? () => navigation.navigate('DroneForm', { droneId: drone.id })
              : undefined
          }
        />
      ),
    },
    {
      key: 'archived',
      title: t('drones.sections.archived', { total: archivedDrones.length }),
      items: archivedDrones,
      isGrouped: true,
      // Without the key, a recycled row would keep the pending mutation of another drone.
      renderRow: (drone) => <ArchivedDroneRow key={drone.id} drone={drone} />,
    },
  ];

  return (
    <SectionedList
      query={query}
      sections={sections}
      skeleton={<DroneListSkeleton />}
      header={
        activeDrones.length === 0 && (
          <EmptyState
            icon="hardware-chip-outline"
            {...t(isReadOnly ? 'drones.emptyReadOnly' : editableEmptyKey, { returnObjects: true })}
          />
        )
      }
      footer={
        isReadOnly &&
        activeDrones.length > 0 && (
          <Text variant="caption" color="textSecondary">
            {t('drones.readOnly')}
          </Text>
        )
      }
    />
  );
}
