import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDronesQuery } from '../../hooks/droneQueries';
import { usePlanDefaultsStore } from '../../store/planDefaultsStore';
import { useMassFormatter } from '../drones/useMassFormatter';
import { ListSkeleton } from '../ui/ListSkeleton';
import { SelectField } from '../ui/SelectField';
import { ClassRules } from './ClassRules';
import { RulesByClass } from './RulesByClass';

/** Falls back to the class picker when the user has no drone, or none could be loaded. */
export function RulesByDrone({ initialDroneId }: { initialDroneId?: string }): ReactElement {
  const { t } = useTranslation();
  const formatMass = useMassFormatter();
  const { data, isLoading } = useDronesQuery();
  const lastDroneId = usePlanDefaultsStore((state) => state.droneId);
  const [droneId, setDroneId] = useState(initialDroneId ?? lastDroneId);
  const drones = data?.filter(({ archived }) => !archived) ?? [];
  const drone = drones.find(({ id }) => id === droneId) ?? drones[0];

  if (isLoading) return <ListSkeleton />;
  if (drone === undefined) return <RulesByClass />;
  return (
    <View className="gap-2">
      <SelectField
        label={t('rules.drone')}
        options={drones.map(({ id, name, manufacturer, model }) => ({
          value: id,
          label: name,
          description: `${manufacturer} ${model}`,
        }))}
        value={drone.id}
        onChange={setDroneId}
      />
      <ClassRules specification={drone} massText={formatMass(drone.massG)} />
    </View>
  );
}
