import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { QueueFilterDialog } from '../../components/approver/QueueFilterDialog';
import { QueueList } from '../../components/approver/QueueList';
import { type QueueSection, useQueue } from '../../components/approver/useQueue';
import { NotificationBell } from '../../components/notifications/NotificationBell';
import { Chip } from '../../components/ui/Chip';
import { ChipRow } from '../../components/ui/ChipRow';
import { IconButton } from '../../components/ui/IconButton';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/ui/SearchField';
import { TabScreen } from '../../components/ui/TabScreen';
import type { PlanQueueFilter } from '../../hooks/planReviewQueries';

const SECTIONS: QueueSection[] = ['all', 'clearances', 'plans', 'operators'];

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const [section, setSection] = useState<QueueSection>('all');
  const [planFilter, setPlanFilter] = useState<PlanQueueFilter>({});
  const [isFilterDialogOpen, setIsFilterDialogOpen] = useState(false);
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [search] = useDebounce(searchText?.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const queue = useQueue(search, planFilter);
  const isSearchOpen = searchText !== null;
  const filterCount = Object.values(planFilter).filter(Boolean).length;

  function changePlanFilter(filter: PlanQueueFilter): void {
    setPlanFilter(filter);
    setSection('plans');
  }

  function clearFilters(): void {
    setSection('all');
    setPlanFilter({});
    setSearchText(null);
  }

  const headerActions = (
    <>
      <IconButton
        icon={isSearchOpen ? 'close' : 'search'}
        accessibilityLabel={t(`approver.queue.search.${isSearchOpen ? 'close' : 'open'}`)}
        onPress={() => setSearchText(isSearchOpen ? null : '')}
      />
      <IconButton
        icon="options-outline"
        accessibilityLabel={t('approver.queue.filters.title')}
        onPress={() => setIsFilterDialogOpen(true)}
      />
      <NotificationBell />
    </>
  );

  return (
    <TabScreen title={t('tabs.queue.label')} headerActions={headerActions} isScrollable={false}>
      {isSearchOpen && (
        <View className="mb-1.5 flex-row px-5">
          <SearchField
            placeholder={t('approver.queue.search.placeholder')}
            value={searchText}
            onChange={setSearchText}
          />
        </View>
      )}
      <ChipRow>
        {filterCount > 0 && (
          <Chip
            isHighlighted
            icon="close"
            label={t('approver.queue.filters.active', { count: filterCount })}
            accessibilityLabel={t('approver.queue.filters.remove', { count: filterCount })}
            onPress={() => setPlanFilter({})}
          />
        )}
        {SECTIONS.map((option) => (
          <Chip
            key={option}
            label={`${t(`approver.queue.sections.${option}`)} ${queue[option].countText}`.trim()}
            isHighlighted={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </ChipRow>
      <QueueList
        // Another selection starts at the top of its list.
        key={JSON.stringify([section, search, planFilter])}
        query={queue[section].query}
        section={section}
        isFiltered={filterCount > 0 || search !== undefined}
        onShowAll={clearFilters}
      />
      {isFilterDialogOpen && (
        <QueueFilterDialog
          filter={planFilter}
          onChange={changePlanFilter}
          onClose={() => setIsFilterDialogOpen(false)}
        />
      )}
    </TabScreen>
  );
}
