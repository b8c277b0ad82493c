import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import type { QueueSection } from './useQueue';

export interface QueueEmptyStateProps {
  section: QueueSection;
  /** True with a search or a plan filter. */
  isFiltered: boolean;
  onShowAll: () => void;
}

export function QueueEmptyState({
  section,
  isFiltered,
  onShowAll,
}: QueueEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const showAllButton = (
    <Button variant="secondary" label={t('approver.queue.clearFilters')} onPress={onShowAll} />
  );

  if (isFiltered) {
    return (
      <EmptyState icon="search" {...t('approver.queue.noMatch', { returnObjects: true })}>
        {showAllButton}
      </EmptyState>
    );
  }
  if (section !== 'all') {
    return (
      <EmptyState
        icon="checkmark-done"
        title={t('approver.queue.empty.title')}
        message={t(`approver.queue.emptySections.${section}`)}
      >
        {showAllButton}
      </EmptyState>
    );
  }
  return (
    <EmptyState icon="checkmark-done" {...t('approver.queue.empty', { returnObjects: true })}>
      <Button
        variant="secondary"
        label={t('approver.queue.showOperators')}
        onPress={() => navigation.navigate('OperatorList')}
      />
    </EmptyState>
  );
}
