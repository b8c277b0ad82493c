import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Drone } from '../../types/api';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { ArchivedDroneRow } from './ArchivedDroneRow';
import { DroneCard } from './DroneCard';

interface DroneListProps {
  drones: Drone[];
  isReadOnly: boolean;
}

export function DroneList({ drones, isReadOnly }: DroneListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const activeDrones = drones.filter((drone) => !drone.archived);
  const archivedDrones = drones.filter((drone) => drone.archived);
  const editableEmptyKey = archivedDrones.length > 0 ? 'drones.allArchived' : 'drones.empty';

  return (
    <>
      {activeDrones.length === 0 ? (
        <EmptyState
          icon="hardware-chip-outline"
          {...t(isReadOnly ? 'drones.emptyReadOnly' : editableEmptyKey, { returnObjects: true })}
        />
      ) : (
        <Section
          title={t(isReadOnly ? 'drones.sections.available' : 'drones.sections.active', {
            total: activeDrones.length,
          })}
        >
          <View className="gap-3">
            {activeDrones.map((drone) => (
              <DroneCard
                key={drone.id}
                drone={drone}
                onPress={
                  drone.availableActions.includes('edit')
                    ? () => navigation.navigate('DroneForm', { droneId: drone.id })
                    : undefined
                }
              />
            ))}
            {isReadOnly && (
              <Text variant="caption" color="textSecondary">
                {t('drones.readOnly')}
              </Text>
            )}
          </View>
        </Section>
      )}
      {archivedDrones.length > 0 && (
        <Section title={t('drones.sections.archived', { total: archivedDrones.length })}>
          <ListGroup>
            {archivedDrones.map((drone) => (
              <ArchivedDroneRow key={drone.id} drone={drone} />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
