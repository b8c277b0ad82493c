import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Account, ChecklistStep } from '../../types/api';
import type { IconName } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

const STEP_ICONS: Record<ChecklistStep, IconName> = {
  registration: 'id-card',
  certificate: 'ribbon',
  drone: 'hardware-chip',
  insurance: 'shield-checkmark',
  submission: 'paper-plane',
  activation: 'checkmark-done',
};

interface ChecklistRowProps {
  step: ChecklistStep;
  account: Account;
  onSubmitRegistration: () => void;
}

/** A step that the user cannot take yet, or that is someone else's, is not pressable. */
export function ChecklistRow({
  step,
  account,
  onSubmitRegistration,
}: ChecklistRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { availableActions, pilot, uploadableDocumentTypes } = account;
  const handlers: Record<ChecklistStep, (() => void) | false> = {
    registration:
      availableActions.includes('register') && (() => navigation.navigate('Registration')),
    certificate: pilot !== null && (() => navigation.navigate('PilotForm', { pilotId: pilot.id })),
    drone: availableActions.includes('addDrone') && (() => navigation.navigate('DroneForm', {})),
    insurance:
      uploadableDocumentTypes.includes('insurance') &&
      (() => navigation.navigate('DocumentForm', { type: 'insurance' })),
    submission: availableActions.includes('submitRegistration') && onSubmitRegistration,
    activation: false,
  };
  const onPress = handlers[step] || undefined;
  const isAdminStep = !onPress && pilot?.isOwner === false && step !== 'activation';

  return (
    <ListRow
      icon={STEP_ICONS[step]}
      iconTone={onPress ? 'accent' : 'textSecondary'}
      title={t(`profile.checklist.steps.${step}.title`)}
      subtitle={t(
        isAdminStep ? 'profile.checklist.askAdmin' : `profile.checklist.steps.${step}.subtitle`,
      )}
      onPress={onPress}
    />
  );
}
