import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Text } from '../ui/Text';
import { ClearanceRequestRow } from './ClearanceRequestRow';

/** The pending requests inside one amber border. */
export function QueueClearances({ plans }: { plans: Plan[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  if (plans.length === 0) {
    return (
      <Text variant="caption" color="textSecondary" className="px-3.5 py-3">
        {t('approver.queue.emptySections.clearances')}
      </Text>
    );
  }
  return (
    <View className="overflow-hidden rounded-card border border-approvalRequired/60">
      {plans.map((plan, index) => (
        <View key={plan.id} className={clsx(index > 0 && 'border-t border-border')}>
          <ClearanceRequestRow
            plan={plan}
            onPress={() => navigation.navigate('ClearanceReview', { planId: plan.id })}
          />
        </View>
      ))}
    </View>
  );
}
