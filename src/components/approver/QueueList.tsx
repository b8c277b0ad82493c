import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldZoneCount } from '../../hooks/feedQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { HeldRemovalsLink } from '../feeds/HeldRemovalsLink';
import { PagedList, type PagedQuery } from '../query/PagedList';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OperatorRow } from './OperatorRow';
import { QueueClearances } from './QueueClearances';
import { QueuePlanRow } from './QueuePlanRow';
import type { QueueItem } from './useQueue';
import { WaitingTime } from './WaitingTime';

function renderRow(item: QueueItem): ReactElement {
  if (item.section === 'clearances') return <QueueClearances plans={item.plans} />;
  if (item.section === 'plans') return <QueuePlanRow plan={item.plan} />;
  const { submittedAt } = item.operator;
  return (
    <OperatorRow
      operator={item.operator}
      trailing={submittedAt && <WaitingTime submittedAt={submittedAt} />}
    />
  );
}

interface QueueListProps {
  query: PagedQuery<QueueItem>;
  isFiltered: boolean;
  hasOperatorListLink: boolean;
  onClearFilters: () => void;
}

export function QueueList({
  query,
  isFiltered,
  hasOperatorListLink,
  onClearFilters,
}: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasHeldRemovals = useHeldZoneCount() > 0 && !isFiltered;

  const emptyState = isFiltered ? (
    <EmptyState icon="search" {...t('approver.queue.noMatch', { returnObjects: true })}>
      <Button
        variant="secondary"
        label={t('approver.queue.clearFilters')}
        onPress={onClearFilters}
      />
    </EmptyState>
  ) : (
    <EmptyState icon="checkmark-done" {...t('approver.queue.empty', { returnObjects: true })}>
      <Button
        variant="secondary"
        label={t('approver.queue.showOperators')}
        onPress={() => navigation.navigate('OperatorList')}
      />
    </EmptyState>
  );

  return (
    <PagedList
      query={query}
      header={
        <>
          {hasHeldRemovals && <HeldRemovalsLink />}
          {hasOperatorListLink && (
            <ListGroup>
              <ListRow
                icon="business"
                title={t('approver.queue.showOperators')}
                onPress={() => navigation.navigate('OperatorList')}
              />
            </ListGroup>
          )}
        </>
      }
      emptyState={!hasHeldRemovals && emptyState}
      getGroupKey={({ section }) => section}
      renderGroupHeader={({ section }) => (
        <Text role="heading" variant="label" color="textTertiary">
          {t(`approver.queue.${section}`)}
        </Text>
      )}
      renderRow={renderRow}
    />
  );
}
