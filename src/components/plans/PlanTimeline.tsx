import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRemainingSteps, type PlanStep } from '../../domain/plans/remainingSteps';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { PlanDetail } from '../../types/api';
import { Card } from '../ui/Card';
import { useZoneNameFormatter } from '../zones/useZoneNameFormatter';
import { listHistoryEntries } from './timelineHistory';
import { type TimelineEntry, TimelineRow } from './TimelineRow';

/** The plan's history, then the steps still to come. */
export function PlanTimeline({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  const formatZoneName = useZoneNameFormatter();
  const { formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();

  const stepFields: Partial<Record<PlanStep, Pick<TimelineEntry, 'detail' | 'time'>>> = {
    clearance: { detail: t('plans.clearanceHint') },
    flight: { time: formatInstant(Date.parse(plan.start), nowMs) },
    landing: { time: formatInstant(Date.parse(plan.end), nowMs) },
  };
  const entries = [
    ...listHistoryEntries(plan, t, formatZoneName).map(({ timeMs, ...entry }): TimelineEntry => ({
      ...entry,
      time: formatInstant(timeMs, nowMs),
      isDone: true,
    })),
    ...listRemainingSteps(plan).map((step, index): TimelineEntry => ({
      title: t(`plans.steps.${step}`),
      tone: index === 0 ? 'accent' : 'textSecondary',
      isDone: false,
      ...stepFields[step],
    })),
  ];

  return (
    <Card role="list" aria-label={t('plans.timeline')} className="p-3.5">
      {entries.map((entry, index) => (
        <TimelineRow key={index} {...entry} isLast={index === entries.length - 1} />
      ))}
    </Card>
  );
}
