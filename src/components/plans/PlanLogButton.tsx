import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getLogAction } from '../../domain/clearance/planActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { LandedButton } from '../flight-log/LandedButton';
import { Button } from '../ui/Button';

interface PlanLogButtonProps {
  plan: Plan;
  nowMs: number;
  /** A control that precedes the button in its row. */
  leading?: ReactNode;
}

export function PlanLogButton({ plan, nowMs, leading }: PlanLogButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const action = getLogAction(plan, nowMs);

  if (action === null) return null;
  if (action === 'land') return <LandedButton plan={plan} leading={leading} />;
  return (
    <View className="flex-row gap-2.5">
      {leading}
      <Button
        icon="book-outline"
        label={t('plans.logFlight')}
        onPress={() => navigation.navigate('FlightLogForm', { planId: plan.id })}
        className="flex-1"
      />
    </View>
  );
}
