import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../hooks/accountQueries';
import { Dialog } from '../ui/Dialog';
import { BlockerList } from './BlockerList';
import type { PlanFormOverlay } from './blockers';
import { DroneOptions } from './DroneOptions';
import { PilotOptions } from './PilotOptions';
import { hasRegistrationSteps, RegistrationSteps } from './RegistrationSteps';
import type { PlanFormState } from './usePlanForm';

interface PlanFormDialogProps {
  overlay: Exclude<PlanFormOverlay, 'area'>;
  state: PlanFormState;
  onOverlayChange: (overlay: PlanFormOverlay | null) => void;
  onSaveDraft: () => void;
}

/** One dialog whose content changes: iOS does not present a modal while another one closes. */
export function PlanFormDialog({
  overlay,
  state,
  onOverlayChange,
  onSaveDraft,
}: PlanFormDialogProps): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccountQuery().data;
  const { form, values, blockers } = state;

  function selectOption(name: 'droneId' | 'pilotId', id: string): void {
    form.setValue(name, id, { shouldDirty: true });
    onOverlayChange(null);
  }

  if (overlay === 'blockers' && blockers.length === 0) return null;
  if (overlay === 'registration' && !hasRegistrationSteps(account)) return null;
  return (
    <Dialog title={t(`planForm.labels.${overlay}`)} onClose={() => onOverlayChange(null)}>
      {overlay === 'blockers' && (
        <BlockerList state={state} onOverlayChange={onOverlayChange} onSaveDraft={onSaveDraft} />
      )}
      {overlay === 'registration' && <RegistrationSteps />}
      {overlay === 'drone' && (
        <DroneOptions selectedId={values.droneId} onSelect={(id) => selectOption('droneId', id)} />
      )}
      {overlay === 'pilot' && (
        <PilotOptions selectedId={values.pilotId} onSelect={(id) => selectOption('pilotId', id)} />
      )}
    </Dialog>
  );
}
