import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getZoneActivity, isZoneActive } from '../../domain/airspace/activity';
import { listHourWindows } from '../../domain/flight/timeWindow';
import { getZoneLayer } from '../../domain/map/zoneLayer';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import type { Zone } from '../../types/api';
import { Card } from '../ui/Card';
import { HourStrip } from '../ui/HourStrip';
import { LabelledValue } from '../ui/LabelledValue';
import { useZoneTexts } from './useZoneTexts';
import { ZoneValidity } from './ZoneValidity';

export function ZoneActivityCard({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const { formatActivity } = useZoneTexts();
  const { startMs } = useTimeWindow();
  const nowMs = useCurrentMinuteMs();

  const status = getZoneActivity(zone, startMs).isActive ? 'active' : 'inactive';
  const label =
    startMs === nowMs
      ? t(`zone.activity.${status}Now`)
      : t(`zone.activity.${status}At`, { time: formatInstant(startMs, nowMs) });
  const cells = listHourWindows(startMs).map((hour) => ({
    startMs: hour.startMs,
    tone: isZoneActive(zone, hour) ? getZoneLayer(zone) : null,
  }));

  return (
    <Card className="gap-2.5 px-3.5 py-3">
      <LabelledValue label={label} value={formatActivity(zone, startMs, nowMs)} />
      <HourStrip
        accessibilityLabel={t('zone.activity.strip')}
        cells={cells}
        startsNow={startMs === nowMs}
      />
      <ZoneValidity zone={zone} atMs={startMs} nowMs={nowMs} />
    </Card>
  );
}
