import type { TFunction } from 'i18next';

import { getClearanceStatus } from '../../domain/clearance/clearanceState';
import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { hasFlightPass } from '../../domain/plans/passStatus';
import type { Formatters } from '../../i18n/formatters';
import type { PlanDetail } from '../../types/api';
import { getAreaSummary } from '../plans/areaSummary';
import { formatPassTime } from './passTime';

export interface PassSection {
  title: string;
  rows: { label: string; value: string }[];
}

type OptionalRow = [label: string, value: string | null | undefined];

function createSection(title: string, rows: OptionalRow[]): PassSection {
  return { title, rows: rows.flatMap(([label, value]) => (value ? [{ label, value }] : [])) };
}

function getClearanceText(plan: PlanDetail, nowMs: number, t: TFunction): string {
  if (!plan.needsClearance) return t('flightPass.clearance.notRequired');
  if (!plan.clearance) return t('flightPass.clearance.notRequested');
  return t(`clearance.phases.${getClearanceStatus(plan.clearance, nowMs)}.title`);
}

function createApprovalSection(
  plan: PlanDetail,
  nowMs: number,
  t: TFunction,
  formatters: Formatters,
): PassSection {
  const { clearance, events } = plan;
  const labels = t('flightPass.labels', { returnObjects: true });
  const isApproved = hasFlightPass(plan) || plan.status === 'completed';
  const approval = isApproved ? events.findLast(({ toStatus }) => toStatus === 'approved') : null;
  const wasGranted = clearance?.status === 'granted' || clearance?.status === 'ended';
  const grant = isApproved && wasGranted ? clearance : null;

  return createSection(t('flightPass.sections.approval'), [
    [labels.status, t(`plans.statuses.${plan.status}`)],
    [labels.approvedAt, approval && formatPassTime(approval.occurredAt, formatters)],
    [
      labels.decision,
      approval &&
        t(approval.actor === 'system' ? 'flightPass.automatic' : 'flightPass.byAuthority'),
    ],
    [labels.clearance, isApproved ? getClearanceText(plan, nowMs, t) : null],
    [labels.clearedFrom, grant?.validFrom && formatPassTime(grant.validFrom, formatters)],
    [labels.clearedUntil, grant?.validUntil && formatPassTime(grant.validUntil, formatters)],
  ]);
}

/** An outdated plan has no approval section, because its approval may have been withdrawn. */
export function listPassSections(
  plan: CachedPlan,
  nowMs: number,
  t: TFunction,
  formatters: Formatters,
): PassSection[] {
  const { drone, pilot } = plan;
  const { formatCalendarDate, formatHeight, formatPosition } = formatters;
  const labels = t('flightPass.labels', { returnObjects: true });
  const area = getAreaSummary(plan.area, t);

  return [
    createSection(t('flightPass.sections.operator'), [
      [labels.operator, plan.operatorName],
      [labels.operatorNumber, plan.operatorRegistrationNo],
      [t('planForm.labels.pilot'), pilot?.name],
      [labels.certificate, pilot?.certNo],
      [labels.certificateExpiry, pilot?.certExpires && formatCalendarDate(pilot.certExpires)],
    ]),
    createSection(t('planForm.labels.drone'), [
      [labels.model, drone && `${drone.manufacturer} ${drone.model}`],
      [
        labels.class,
        drone?.classMark === 'none' ? t('plans.flight.noClassMark') : drone?.classMark,
      ],
      [labels.serial, drone?.serial],
      [labels.remoteId, drone?.remoteId],
    ]),
    ...(plan.isOutdated ? [] : [createApprovalSection(plan, nowMs, t, formatters)]),
    createSection(t('plans.flight.title'), [
      [t('planForm.labels.purpose'), plan.purpose],
      [t('plans.fields.category'), t(`plans.categories.${plan.category}`)],
      [t('plans.fields.start'), formatPassTime(plan.start, formatters)],
      [t('plans.fields.end'), formatPassTime(plan.end, formatters)],
      [labels.area, area.title],
      [labels.center, formatPosition(area.center)],
      [t('plans.fields.height'), t('flightPass.height', { height: formatHeight(plan.maxHeightM) })],
    ]),
  ];
}
