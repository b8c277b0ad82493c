import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  isAirborne,
  type RecordedFlight,
  resolveLegs,
} from '../../domain/flight-log/recordedFlight';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../ui/Text';

interface LegStatusProps {
  flight: RecordedFlight;
  nowMs: number;
}

export function LegStatus({ flight, nowMs }: LegStatusProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const leg = resolveLegs(flight, nowMs).at(-1);
  const number = flight.legs.length;

  if (!leg) return null;
  return (
    <Text role="status" variant="caption" color="textSecondary" className="text-center">
      {isAirborne(flight)
        ? t('flightLog.landed.airborne', { number, time: formatTime(leg.startMs) })
        : t('flightLog.landed.onGround', { number, time: formatTime(leg.endMs) })}
    </Text>
  );
}
