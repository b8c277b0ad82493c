import { millisecondsInHour } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Outlook } from '../../domain/airspace/outlook';
import { truncateToHour } from '../../domain/truncateTime';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useTimeWindow } from '../../hooks/useTimeWindow';
import { useFormatters } from '../../i18n/useFormatters';
import { setStartTime } from '../../store/flightStore';
import type { Area, Verdict } from '../../types/api';
import { HourSlider } from '../ui/HourSlider';
import { DaylightBar } from './DaylightBar';
import { VERDICT_STYLES } from './verdictStyles';

interface VerdictStripProps extends Pick<Outlook, 'hourlyVerdicts'> {
  area: Area;
  flightVerdict: Verdict;
}

/** Each cell has the colour of the verdict that selecting its start gives. */
export function VerdictStrip({
  hourlyVerdicts,
  area,
  flightVerdict,
}: VerdictStripProps): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const timeWindow = useTimeWindow();
  const nowMs = useCurrentMinuteMs();
  const cells = hourlyVerdicts.map(({ startMs, verdict }) => ({
    startMs,
    tone: VERDICT_STYLES[verdict].tone,
  }));
  const hourIndex = cells.findLastIndex(({ startMs }) => startMs <= timeWindow.startMs);
  const periodStartMs = truncateToHour(cells[0]?.startMs ?? nowMs);
  const period = {
    startMs: periodStartMs,
    endMs: periodStartMs + cells.length * millisecondsInHour,
  };
  const startText = formatInstant(timeWindow.startMs, nowMs);

  return (
    <HourSlider
      accessibilityLabel={t('check.hourStrip')}
      cells={cells}
      underline={<DaylightBar area={area} period={period} />}
      startsNow={cells[0]?.startMs === nowMs}
      valueText={`${startText}, ${t(`check.verdicts.${flightVerdict}`)}`}
      valueIndex={hourIndex}
      // A start later in the hour can have another verdict than the cell of that hour.
      isValueHighlighted={hourlyVerdicts[hourIndex]?.verdict === flightVerdict}
      onChange={(startMs) => setStartTime(startMs === nowMs ? null : startMs)}
    />
  );
}
