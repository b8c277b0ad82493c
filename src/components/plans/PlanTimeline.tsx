import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listRemainingSteps, type PlanStep } from '../../domain/plans/remainingSteps';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { PlanDetail, PlanEvent } from '../../types/api';
import { Card } from '../ui/Card';
import type { Tone } from '../ui/tones';
import { type TimelineEntry, TimelineRow } from './TimelineRow';

function isReturnToReview({ fromStatus, toStatus }: PlanEvent): boolean {
  return toStatus === 'submitted' && fromStatus !== 'draft';
}

function getEventTitle(event: PlanEvent, t: TFunction): string {
  const { actor, note, toStatus } = event;
  if (isReturnToReview(event)) return t('plans.events.returnedToReview');
  if (toStatus === 'approved' && note) return t('plans.events.approvedWithConditions');
  if (actor === 'system' && (toStatus === 'approved' || toStatus === 'rejected')) {
    return t(`plans.events.automatic.${toStatus}`);
  }
  return t(toStatus === 'submitted' ? 'plans.events.submitted' : `plans.statuses.${toStatus}`);
}

function getEventTone(event: PlanEvent): Tone {
  if (isReturnToReview(event)) return 'approvalRequired';
  if (event.toStatus === 'rejected') return 'prohibited';
  return event.toStatus === 'cancelled' ? 'textSecondary' : 'allowed';
}

/** The plan's status changes, then the steps still to come. */
export function PlanTimeline({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();

  const stepFields: Partial<Record<PlanStep, Pick<TimelineEntry, 'detail' | 'time'>>> = {
    clearance: { detail: t('plans.clearanceHint') },
    flight: { time: formatInstant(Date.parse(plan.start), nowMs) },
    landing: { time: formatInstant(Date.parse(plan.end), nowMs) },
  };
  const entries = [
    ...plan.events.map((event): TimelineEntry => ({
      title: getEventTitle(event, t),
      detail: event.reason && t(`plans.reasons.${event.reason}.summary`),
      time: formatInstant(Date.parse(event.occurredAt), nowMs),
      tone: getEventTone(event),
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
