import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Plan } from '../../types/api';
import { Dialog } from '../ui/Dialog';
import { ListGroup } from '../ui/ListGroup';
import { PlanRow } from './PlanRow';

interface PlanChoiceDialogProps {
  plans: Plan[];
  onClose: () => void;
}

/** Lists the plans that share a pin on the map. */
export function PlanChoiceDialog({ plans, onClose }: PlanChoiceDialogProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  function openPlan(planId: string): void {
    onClose();
    navigation.navigate('Plan', { planId });
  }

  return (
    <Dialog title={t('map.plansHere')} onClose={onClose}>
      <ListGroup>
        {plans.map((plan) => (
          <PlanRow key={plan.id} plan={plan} onPress={() => openPlan(plan.id)} />
        ))}
      </ListGroup>
    </Dialog>
  );
}
