import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIELD_LIMITS } from '../../constants/fieldLimits.generated';
import { type FlightAction, useFlightActionMutation } from '../../hooks/liveFlightQueries';
import { showSuccessToast } from '../../services/toasts';
import { ReasonDialog } from '../approver/ReasonDialog';

const MAX_REASON_LENGTHS = {
  revoke: FIELD_LIMITS.ReasonRequest.reason.maxLength,
  orderLanding: FIELD_LIMITS.LandingOrderRequest.reason.maxLength,
};

interface FlightActionDialogProps {
  action: FlightAction;
  onClose: () => void;
}

export function FlightActionDialog({ action, onClose }: FlightActionDialogProps): ReactElement {
  const { t } = useTranslation();
  const mutation = useFlightActionMutation(action);
  const { type, flight } = action;

  function handleSuccess(): void {
    showSuccessToast(t(`live.actions.${type}.done`));
    onClose();
  }

  return (
    <ReasonDialog
      title={t(`live.actions.${type}.title`)}
      message={t(`live.actions.${type}.message`, {
        name: `${flight.pilot?.name ?? flight.operatorName} (${flight.purpose})`,
      })}
      confirmLabel={t(`live.actions.${type}.confirmLabel`)}
      suggestions={Object.values(t('approver.flightReasons', { returnObjects: true }))}
      maxLength={MAX_REASON_LENGTHS[type]}
      mutation={mutation}
      onConfirm={(reason) => mutation.mutate(reason, { onSuccess: handleSuccess })}
      onCancel={onClose}
    />
  );
}
