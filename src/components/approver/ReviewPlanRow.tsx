import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { Text } from '../ui/Text';

interface ReviewPlanRowProps extends PropsWithChildren {
  plan: Plan;
  trailing?: ReactNode;
}

/** Opens the plan's review. `children` go below the text. */
export function ReviewPlanRow({ plan, trailing, children }: ReviewPlanRowProps): ReactElement {
  const { formatHeight, formatTimeRange } = useFormatters();
  const navigation = useRootNavigation();
  const timeRange = formatTimeRange(
    Date.parse(plan.start),
    Date.parse(plan.end),
    useCurrentMinuteMs(),
  );

  return (
    <Pressable
      role="button"
      onPress={() => navigation.navigate('PlanReview', { planId: plan.id }, { pop: true })}
      className="min-h-[58px] justify-center px-3.5 py-2.5 active:bg-surfaceRaised"
    >
      <View className="flex-row items-center gap-3">
        <Text variant="bodyStrong" numberOfLines={2} className="flex-1">
          {plan.purpose}
        </Text>
        {trailing}
      </View>
      <Text
        variant="caption"
        color="textSecondary"
      >{`${timeRange} · ${formatHeight(plan.maxHeightM)}`}</Text>
      <Text variant="caption" color="textTertiary" numberOfLines={2}>
        {plan.operatorName}
      </Text>
      {children}
    </Pressable>
  );
}
