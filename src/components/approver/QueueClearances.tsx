import { clsx } from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { ClearanceRequestRow } from './ClearanceRequestRow';

/** The pending requests inside one amber border. */
export function QueueClearances({ plans }: { plans: Plan[] }): ReactElement {
  const navigation = useRootNavigation();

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
