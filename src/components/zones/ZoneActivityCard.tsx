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
import { Text } from '../ui/Text';
import { useZoneTexts } from './useZoneTexts';

export function ZoneActivityCard({ zone }: { zone: Zone }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant, formatTimeZone } = useFormatters();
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
  const { schedule, validFrom, validTo } = zone;
  const notes = [
    t('zone.activity.timeZone', { timeZone: formatTimeZone(startMs) }),
    validFrom &&
      t('zone.activity.validFrom', { time: formatInstant(Date.parse(validFrom), nowMs) }),
    validTo && t('zone.activity.validTo', { time: formatInstant(Date.parse(validTo), nowMs) }),
    schedule && t('zone.activity.schedule', { schedule }),
  ].filter(Boolean);

  return (
    <Card className="gap-2.5 px-3.5 py-3">
      <LabelledValue label={label} value={formatActivity(zone, startMs, nowMs)} />
      <HourStrip
        accessibilityLabel={t('zone.activity.strip')}
        cells={cells}
        startsNow={startMs === nowMs}
      />
      {notes.length > 1 && (
        <Text variant="caption" color="textSecondary">
          {notes.join(' ')}
        </Text>
      )}
    </Card>
  );
}
