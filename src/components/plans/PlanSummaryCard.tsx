import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { Area, Plan } from '../../types/api';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';
import { Text } from '../ui/Text';
import { AreaMap } from './AreaMap';
import { PlanStatusBadge } from './PlanStatusBadge';
import { useFlightCells } from './useFlightCells';

interface PlanSummaryCardProps {
  plan: Plan;
  otherAreas?: Area[];
  mapHeightPx?: number;
}

export function PlanSummaryCard({
  plan,
  otherAreas,
  mapHeightPx = 132,
}: PlanSummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatTimeZone, formatWeekdayDate } = useFormatters();
  const flightCells = useFlightCells(plan);
  const startMs = Date.parse(plan.start);

  return (
    <Card>
      <AreaMap
        area={plan.area}
        maxHeightM={plan.maxHeightM}
        startMs={startMs}
        endMs={Date.parse(plan.end)}
        otherAreas={otherAreas}
        heightPx={mapHeightPx}
      />
      <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-border px-3.5 py-2.5">
        <Text variant="dataStrong" color="textSecondary">
          {`${formatWeekdayDate(startMs)} · ${formatTimeZone(startMs)}`}
        </Text>
        <PlanStatusBadge plan={plan} />
      </View>
      <DataStrip
        cells={[{ label: t('plans.fields.reference'), value: plan.reference }, ...flightCells]}
      />
    </Card>
  );
}
