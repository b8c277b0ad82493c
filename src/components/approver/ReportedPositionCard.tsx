import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getAreaDistanceM } from '../../domain/clearance/areaDistance';
import { useFormatters } from '../../i18n/useFormatters';
import type { Clearance, PlanReview } from '../../types/api';
import type { Position } from '../../types/geometry';
import { AreaMap } from '../plans/AreaMap';
import { useFlightCells } from '../plans/useFlightCells';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';
import { ListRow } from '../ui/ListRow';

const MAP_HEIGHT_PX = 170;

interface ReportedPositionCardProps {
  review: PlanReview;
  clearance: Clearance;
}

/** Memoized because its screen renders every second. */
export const ReportedPositionCard = memo(function ReportedPositionCard({
  review: { plan, overlappingPlans },
  clearance,
}: ReportedPositionCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatDistance, formatPosition, formatTime } = useFormatters();
  const flightCells = useFlightCells(plan);
  const position: Position = [clearance.lng, clearance.lat];
  const distanceM = getAreaDistanceM(plan.area, position);

  return (
    <Card>
      <AreaMap
        area={plan.area}
        maxHeightM={plan.maxHeightM}
        startMs={Date.parse(plan.start)}
        endMs={Date.parse(plan.end)}
        otherAreas={overlappingPlans.map(({ area }) => area)}
        position={position}
        heightPx={MAP_HEIGHT_PX}
      />
      <ListRow
        icon="locate"
        title={
          distanceM === 0
            ? t('approver.clearance.insideArea')
            : t('approver.clearance.outsideArea', {
                distance: formatDistance(Math.ceil(distanceM)),
              })
        }
        subtitle={t('approver.clearance.reported', {
          time: formatTime(Date.parse(clearance.requestedAt)),
          position: formatPosition(position),
        })}
      />
      <DataStrip
        cells={[{ label: t('plans.fields.reference'), value: plan.reference }, ...flightCells]}
      />
    </Card>
  );
});
