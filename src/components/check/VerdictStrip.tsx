import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outlook } from '../../domain/airspace/outlook';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { setStartTime } from '../../store/flightStore';
import { SelectableHourStrip } from '../ui/HourStrip';
import { VERDICT_STYLES } from './verdictStyles';

/** Each cell has the colour of the verdict that selecting its start gives. */
export function VerdictStrip({ hourlyVerdicts }: Pick<Outlook, 'hourlyVerdicts'>): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const timeWindow = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const cells = hourlyVerdicts.map(({ startMs, verdict }) => ({
    startMs,
    tone: VERDICT_STYLES[verdict].tone,
    accessibilityLabel: `${formatInstant(startMs, nowMs)}, ${t(`check.verdicts.${verdict}`)}`,
  }));

  return (
    <SelectableHourStrip
      accessibilityLabel={t('check.hourStrip')}
      cells={cells}
      startsNow={cells[0]?.startMs === nowMs}
      selectedIndex={cells.findLastIndex(({ startMs }) => startMs <= timeWindow.startMs)}
      onSelect={(startMs) => setStartTime(startMs === nowMs ? null : startMs)}
    />
  );
}
