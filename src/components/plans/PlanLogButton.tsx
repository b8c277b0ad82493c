import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getLogAction } from '../../domain/clearance/planActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { LandedButton } from '../flight-log/LandedButton';
import { Button } from '../ui/Button';

export function PlanLogButton({ plan, nowMs }: { plan: Plan; nowMs: number }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const action = getLogAction(plan, nowMs);

  if (action === null) return null;
  if (action === 'land') return <LandedButton plan={plan} />;
  return (
    <Button
      icon="book-outline"
      label={t('plans.logFlight')}
      onPress={() => navigation.navigate('FlightLogForm', { planId: plan.id })}
    />
  );
}
