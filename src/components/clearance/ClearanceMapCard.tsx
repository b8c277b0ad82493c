import { millisecondsToSeconds } from 'date-fns';
import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaDistanceM } from '../../domain/clearance/areaDistance';
import { useFormatters } from '../../i18n/useFormatters';
import { useLocationStore } from '../../store/locationStore';
import type { Plan } from '../../types/api';
import { AreaMap } from '../plans/AreaMap';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';

interface ClearanceMapCardProps {
  plan: Plan;
  /** The time since the server last confirmed the plan, or null if it is unknown. */
  contactAgeMs: number | null;
  mapHeightPx: number;
}

export function ClearanceMapCard({
  plan,
  contactAgeMs,
  mapHeightPx,
}: ClearanceMapCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatDuration, formatHeight } = useFormatters();
  const position = useLocationStore((state) => state.fix?.position);

  function getContactText(): string {
    if (contactAgeMs === null) return t('clearance.contact.unknown');
    const age =
      contactAgeMs < millisecondsInMinute
        ? t('clearance.seconds', { seconds: millisecondsToSeconds(contactAgeMs) })
        : formatDuration(contactAgeMs);
    return t('clearance.contact.age', { age });
  }

  function getPositionText(): string {
    if (!position) return t('clearance.position.unknown');
    const distanceM = getAreaDistanceM(plan.area, position);
    if (distanceM === 0) return t('clearance.position.inside');
    return t('clearance.position.outside', { distance: formatDistance(Math.ceil(distanceM)) });
  }

  return (
    <Card>
      <AreaMap
        // The map fits the area only when it mounts.
        key={mapHeightPx}
        area={plan.area}
        maxHeightM={plan.maxHeightM}
        startMs={Date.parse(plan.start)}
        endMs={Date.parse(plan.end)}
        position={position}
        heightPx={mapHeightPx}
      />
      <DataStrip
        cells={[
          { label: t('clearance.position.label'), value: getPositionText() },
          { label: t('clearance.maxHeight'), value: formatHeight(plan.maxHeightM) },
          { label: t('clearance.contact.label'), value: getContactText() },
        ]}
      />
    </Card>
  );
}
