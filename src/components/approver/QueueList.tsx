import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHeldZoneCount } from '../../hooks/feedQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { HeldRemovalsLink } from '../feeds/HeldRemovalsLink';
import { PagedList, type PagedQuery } from '../query/PagedList';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { OperatorRow } from './OperatorRow';
import { QueueClearances } from './QueueClearances';
import { QueueEmptyState, type QueueEmptyStateProps } from './QueueEmptyState';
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

interface QueueListProps extends QueueEmptyStateProps {
  query: PagedQuery<QueueItem>;
}

export function QueueList({ query, section, isFiltered, onShowAll }: QueueListProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const hasHeldRemovals = useHeldZoneCount() > 0 && section === 'all' && !isFiltered;

  return (
    <PagedList
      query={query}
      isBelowChips
      keepsVisibleRows={!isFiltered}
      header={
        <>
          {hasHeldRemovals && <HeldRemovalsLink />}
          {section === 'operators' && (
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
      emptyState={
        !hasHeldRemovals && (
          <QueueEmptyState section={section} isFiltered={isFiltered} onShowAll={onShowAll} />
        )
      }
      getGroupKey={(item) => item.section}
      renderGroupHeader={(item) => (
        <Text role="heading" variant="label" color="textTertiary">
          {t(`approver.queue.${item.section}`)}
        </Text>
      )}
      renderRow={renderRow}
    />
  );
}
