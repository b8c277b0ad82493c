import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { Plan } from '../../types/api';
import { PlanStatusBadge } from '../plans/PlanStatusBadge';
import { Icon } from '../ui/Icon';
import { COMPACT_MAX_FONT_SCALE, Text } from '../ui/Text';

interface ThreadSubjectProps {
  plan: Plan;
  onPress: () => void;
}

/** Names the plan of a thread, which a notification opens without the plan's own screen. */
export function ThreadSubject({ plan, onPress }: ThreadSubjectProps): ReactElement {
  const { formatTimeRange } = useFormatters();
  const nowMs = useCurrentMinuteMs();

  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row items-center gap-2 border-y border-border bg-surface px-5 py-2.5 active:bg-surfaceRaised"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <Text
            variant="bodyStrong"
            numberOfLines={1}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            className="flex-1"
          >
            {plan.purpose}
          </Text>
          <PlanStatusBadge plan={plan} />
        </View>
        <Text variant="data" color="textSecondary" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {plan.reference} · {formatTimeRange(Date.parse(plan.start), Date.parse(plan.end), nowMs)}
        </Text>
      </View>
      <Icon name="chevron-forward" color="textTertiary" sizePx={18} />
    </Pressable>
  );
}
