import type { ReactElement } from 'react';

import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { ClearanceTimeLeft } from './ClearanceTimeLeft';

interface ClearanceRequestRowProps {
  plan: Plan;
  onPress?: () => void;
}

export function ClearanceRequestRow({ plan, onPress }: ClearanceRequestRowProps): ReactElement {
  const { formatHeight } = useFormatters();
  const formatZoneName = useZoneNameFormatter();
  const { clearance, maxHeightM, operatorName, purpose, zones } = plan;

  return (
    <ListRow
      title={operatorName}
      subtitle={`${zones[0] ? formatZoneName(zones[0]) : purpose} · ${formatHeight(maxHeightM)}`}
      trailing={clearance && <ClearanceTimeLeft expiresAt={clearance.expiresAt} />}
      onPress={onPress}
    >
      {zones.length > 0 && (
        <Text variant="caption" color="textTertiary" numberOfLines={1}>
          {purpose}
        </Text>
      )}
    </ListRow>
  );
}
