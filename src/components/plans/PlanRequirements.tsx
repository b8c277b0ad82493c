import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Plan } from '../../types/api';
import { RequirementBadges } from '../zones/RequirementBadges';

export function PlanRequirements({ plan }: { plan: Plan }): ReactElement | null {
  const { atsCoordination, needsClearance } = plan;

  if (!atsCoordination && !needsClearance) return null;
  return (
    <View className="-my-1 flex-row flex-wrap gap-1.5">
      <RequirementBadges atsCoordination={atsCoordination} needsClearance={needsClearance} />
    </View>
  );
}
