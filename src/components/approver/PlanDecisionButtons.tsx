import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PlanDecision } from '../../hooks/planReviewQueries';
import { useIsConnected } from '../../hooks/useDeviceStatus';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';

const BUTTONS = [
  { action: 'reject', variant: 'destructive' },
  { action: 'approve', variant: 'primary' },
] as const;

interface PlanDecisionButtonsProps {
  plan: Plan;
  onSelect: (action: PlanDecision['action']) => void;
}

export function PlanDecisionButtons({ plan, onSelect }: PlanDecisionButtonsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isConnected = useIsConnected();

  return (
    <View className="flex-row flex-wrap items-center gap-2.5 narrow:gap-1.5">
      <IconButton
        icon={plan.unreadMessageCount > 0 ? 'chatbubbles' : 'chatbubbles-outline'}
        accessibilityLabel={t('approver.planReview.message')}
        onPress={() => navigation.navigate('Messages', { planId: plan.id })}
      />
      {BUTTONS.filter(({ action }) => plan.availableActions.includes(action)).map(
        ({ action, variant }) => (
          <Button
            key={action}
            variant={variant}
            label={t(`approver.decisions.${action}.label`)}
            isDisabled={!isConnected}
            onPress={() => onSelect(action)}
            className="grow narrow:px-2"
          />
        ),
      )}
    </View>
  );
}
