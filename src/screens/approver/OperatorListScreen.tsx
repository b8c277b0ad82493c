import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDebounce } from 'use-debounce';

import { OperatorRow } from '../../components/approver/OperatorRow';
import { OperatorStatusFilter } from '../../components/approver/OperatorStatusFilter';
import { OperatorStatusBadge } from '../../components/profile/OperatorStatusBadge';
import { PagedList } from '../../components/query/PagedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { SEARCH_DEBOUNCE_MS, SearchField } from '../../components/ui/SearchField';
import { StackScreen } from '../../components/ui/StackScreen';
import { useOperatorsQuery } from '../../hooks/operatorReviewQueries';
import type { OperatorStatus } from '../../types/api';

export function OperatorListScreen(): ReactElement {
  const { t } = useTranslation();
  const [status, setStatus] = useState<OperatorStatus>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const operatorsQuery = useOperatorsQuery({ status, search }, useIsFocused());

  function clearFilters(): void {
    setStatus(undefined);
    setSearchText('');
  }

  return (
    <StackScreen title={t('approver.operators.title')} isScrollable={false}>
      <View className="mb-1.5 flex-row px-5">
        <SearchField
          autoFocus={false}
          placeholder={t('approver.operators.search')}
          value={searchText}
          onChange={setSearchText}
        />
      </View>
      <OperatorStatusFilter value={status} onChange={setStatus} />
      <PagedList
        query={operatorsQuery}
        isBelowChips
        renderRow={(operator) => (
          <OperatorRow
            operator={operator}
            badge={<OperatorStatusBadge status={operator.status} />}
          />
        )}
        emptyState={
          status || search ? (
            <EmptyState icon="search" {...t('approver.operators.noMatch', { returnObjects: true })}>
              <Button
                variant="secondary"
                label={t('approver.operators.clearFilters')}
                onPress={clearFilters}
              />
            </EmptyState>
          ) : (
            <EmptyState
              icon="business-outline"
              {...t('approver.operators.empty', { returnObjects: true })}
            />
          )
        }
      />
    </StackScreen>
  );
}
