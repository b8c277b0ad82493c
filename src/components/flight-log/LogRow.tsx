import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { formatFlightTime } from '../../domain/flight-log/flightTime';
import { useFormatters } from '../../i18n/useFormatters';
import type { FlightLog } from '../../types/api';
import { useOtherPilotName } from '../pilots/useOtherPilotName';
import { DateRow } from '../ui/DateRow';
import { LogBadges } from './LogBadges';

export function LogRow({ log, onPress }: { log: FlightLog; onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { formatHeight } = useFormatters();
  const pilotName = useOtherPilotName(log);

  return (
    <DateRow
      timeMs={Date.parse(log.actualStart)}
      title={log.purpose || t('flightLog.untitled')}
      subtitle={pilotName}
      details={`${log.drone.name} · ${formatHeight(log.maxHeightM)}`}
      value={formatFlightTime(log.durationS)}
      onPress={onPress}
    >
      {(log.incident || log.deviations.length > 0) && <LogBadges log={log} />}
    </DateRow>
  );
}
