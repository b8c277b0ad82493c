import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getClearanceAction } from '../../domain/clearance/planActions';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Button } from '../ui/Button';

interface OpenClearanceButtonProps {
  plan: Plan;
  variant?: 'primary' | 'secondary';
  className?: string;
}

export function OpenClearanceButton({
  plan,
  ...buttonProps
}: OpenClearanceButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const action = getClearanceAction(plan);

  if (action === null) return null;
  return (
    <Button
      icon="radio-outline"
      label={t(`clearance.open.${action}`)}
      onPress={() => navigation.navigate('Clearance', { planId: plan.id }, { pop: true })}
      {...buttonProps}
    />
  );
}
