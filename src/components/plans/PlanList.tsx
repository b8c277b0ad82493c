import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRelativeDateGroup } from '../../domain/plans/dateGroup';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerMinuteMs } from '../../hooks/useServerClock';
import { useFormatters } from '../../i18n/useFormatters';
import { useOutboxItems } from '../../store/outboxStore';
import type { Plan, PlanTab } from '../../types/api';
import type { DateRange } from '../../types/dates';
import { UnsentDrafts } from '../plan-form/UnsentDrafts';
import { PagedList, type PagedQuery } from '../query/PagedList';
import { Button } from '../ui/Button';
import { DateRangeChip } from '../ui/DateRangeChip';
import { EmptyState } from '../ui/EmptyState';
import type { IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { NextFlightCard } from './NextFlightCard';
import { PlanRow } from './PlanRow';

const EMPTY_ICONS: Record<PlanTab, IconName> = {
  upcoming: 'paper-plane-outline',
  pending: 'hourglass-outline',
  past: 'archive-outline',
};

interface PlanListProps {
  tab: PlanTab;
  query: PagedQuery<Plan>;
  dateRange: DateRange | null;
  onClearDateRange: () => void;
}

export function PlanList({ tab, query, dateRange, onClearDateRange }: PlanListProps): ReactElement {
  const { t } = useTranslation();
  const { formatMonth } = useFormatters();
  const navigation = useRootNavigation();
  const nowMs = useServerMinuteMs();
  const showsNextFlight = tab === 'upcoming' && dateRange === null;
  // A list that was saved for offline use can hold plans that have ended since.
  const nextPlan = showsNextFlight
    ? query.data?.find(({ end }) => Date.parse(end) > nowMs)
    : undefined;
  const hasUnsentDrafts = useOutboxItems('planDraft').length > 0;
  const hasPlanInHeader = nextPlan !== undefined || (tab === 'pending' && hasUnsentDrafts);

  function getGroupTitle({ start }: Plan): string {
    const group = getRelativeDateGroup(Date.parse(start), nowMs);
    return group ? t(`plans.groups.${group}`) : formatMonth(Date.parse(start));
  }

  const emptyState = dateRange ? (
    <EmptyState icon="calendar-outline" {...t('plans.empty.dates', { returnObjects: true })}>
      <Button variant="secondary" label={t('calendar.allDates')} onPress={onClearDateRange} />
    </EmptyState>
  ) : (
    <EmptyState icon={EMPTY_ICONS[tab]} {...t(`plans.empty.${tab}`, { returnObjects: true })}>
      <Button
        icon="add"
        label={t('plans.empty.action')}
        onPress={() => navigation.navigate('PlanForm', {})}
      />
    </EmptyState>
  );

  return (
    <PagedList
      query={{ ...query, data: query.data?.filter((plan) => plan !== nextPlan) }}
      header={
        <>
          {dateRange && <DateRangeChip range={dateRange} onClear={onClearDateRange} />}
          {nextPlan && <NextFlightCard key={nextPlan.id} plan={nextPlan} />}
          {tab !== 'past' && <UnsentDrafts />}
        </>
      }
      emptyState={hasPlanInHeader ? null : emptyState}
      offlineMessage={t('plans.offline')}
      getGroupKey={getGroupTitle}
      renderGroupHeader={(plan) => (
        <Text role="heading" variant="label" color="textTertiary">
          {getGroupTitle(plan)}
        </Text>
      )}
      renderRow={(plan) => (
        <PlanRow plan={plan} onPress={() => navigation.navigate('Plan', { planId: plan.id })} />
      )}
    />
  );
}
