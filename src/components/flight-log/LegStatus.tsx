import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordedFlight } from '../../domain/flight-log/recordedFlight';
import { useFormatters } from '../../i18n/useFormatters';
import { Text } from '../ui/Text';

export function LegStatus({ flight: { legs } }: { flight: RecordedFlight }): ReactElement | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const leg = legs.at(-1);

  if (!leg) return null;
  return (
    <Text role="status" variant="caption" color="textSecondary" className="text-center">
      {t(leg.endMs === null ? 'flightLog.landed.airborne' : 'flightLog.landed.onGround', {
        number: legs.length,
        time: formatTime(leg.endMs ?? leg.startMs),
      })}
    </Text>
  );
}
