import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DRONE_CLASSES, type DroneClass } from '../../domain/drones/subcategory';
import { useMassFormatter } from '../drones/useMassFormatter';
import { Chip } from '../ui/Chip';
import { Section } from '../ui/Section';
import { ClassRules } from './ClassRules';

export function RulesByClass(): ReactElement {
  const { t } = useTranslation();
  const formatMass = useMassFormatter();
  const [selectedClass, setSelectedClass] = useState(DRONE_CLASSES[0]);

  function formatClass({ classMark, massLimitG }: DroneClass): string {
    return classMark === 'none'
      ? t('rules.unmarked', { limit: formatMass(massLimitG) })
      : classMark;
  }

  return (
    <Section title={t('rules.droneClass')}>
      <View className="-mt-1.5 flex-row flex-wrap gap-x-2">
        {DRONE_CLASSES.map((droneClass) => (
          <Chip
            key={formatClass(droneClass)}
            label={formatClass(droneClass)}
            isHighlighted={droneClass === selectedClass}
            onPress={() => setSelectedClass(droneClass)}
          />
        ))}
      </View>
      <ClassRules
        // The heaviest drone of the class: `massLimitG` is exclusive.
        specification={{ classMark: selectedClass.classMark, massG: selectedClass.massLimitG - 1 }}
        massText={t('drones.classMarks.massLimit', { limit: formatMass(selectedClass.massLimitG) })}
      />
    </Section>
  );
}
