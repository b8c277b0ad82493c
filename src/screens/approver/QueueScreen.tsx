import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OperatorRow } from '../../components/approver/OperatorRow';
import { WaitingTime } from '../../components/approver/WaitingTime';
import { PagedList } from '../../components/query/PagedList';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { TabScreen } from '../../components/ui/TabScreen';
import { Text } from '../../components/ui/Text';
import { useOperatorsQuery } from '../../hooks/operatorReviewQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';

export function QueueScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const operatorsQuery = useOperatorsQuery({ status: 'submitted' }, useIsFocused());

  return (
    <TabScreen title={t('tabs.queue.label')} isScrollable={false}>
      <PagedList
        query={operatorsQuery}
        renderGroupHeader={() => (
          <Text role="heading" variant="label" color="textTertiary">
            {t('approver.queue.operators')}
          </Text>
        )}
        renderRow={(operator) => (
          <OperatorRow
            operator={operator}
            trailing={operator.submittedAt && <WaitingTime submittedAt={operator.submittedAt} />}
          />
        )}
        emptyState={
          <EmptyState icon="checkmark-done" {...t('approver.queue.empty', { returnObjects: true })}>
            <Button
              variant="secondary"
              label={t('approver.queue.showOperators')}
              onPress={() => navigation.navigate('Tabs', { screen: 'Operators' })}
            />
          </EmptyState>
        }
      />
    </TabScreen>
  );
}
