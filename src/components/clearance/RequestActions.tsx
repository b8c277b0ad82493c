import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { RequestBlocker, RequestState } from '../../domain/clearance/clearanceState';
import { useRequestClearanceMutation } from '../../hooks/clearanceQueries';
import { useLocationPrompt } from '../../hooks/useLocation';
import { useAdapters } from '../../platform/AdaptersContext';
import { getErrorMessage } from '../../services/api/errorMessage';
import type { Plan } from '../../types/api';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { MessagesButton } from './MessagesButton';

/** The other blockers concern the position, which each press checks again. */
const DISABLING_BLOCKERS: RequestBlocker['type'][] = [
  'tooEarly',
  'offline',
  'notPilot',
  'permissionRequired',
  'permissionDenied',
];

export function RequestActions({ plan, state }: { plan: Plan; state: RequestState }): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const promptForLocation = useLocationPrompt();
  const { data: localRefusal, error, isPending, mutate } = useRequestClearanceMutation(plan);
  const { blocker, phase } = state;

  return (
    <>
      {localRefusal && (
        <Banner
          severity="error"
          icon="alert-circle"
          title={t('clearance.notSent')}
          message={t(`clearance.localRefusals.${localRefusal.type}`)}
        />
      )}
      {error && (
        <Banner
          severity="error"
          icon="alert-circle"
          title={t('clearance.requestFailed')}
          message={getErrorMessage(error)}
        />
      )}
      {blocker?.type === 'permissionRequired' && (
        <Button icon="navigate" label={t('clearance.allowLocation')} onPress={promptForLocation} />
      )}
      {blocker?.type === 'permissionDenied' && (
        <Button
          icon="settings-outline"
          label={t('clearance.openSettings')}
          onPress={() => void system.openAppSettings()}
        />
      )}
      <View className="flex-row gap-2.5">
        <MessagesButton plan={plan} isCompact />
        <Button
          icon="radio-outline"
          label={t(phase === 'notRequested' ? 'clearance.requestNow' : 'clearance.requestAgain')}
          isDisabled={blocker !== null && DISABLING_BLOCKERS.includes(blocker.type)}
          isLoading={isPending}
          onPress={() => mutate()}
          className="flex-1"
        />
      </View>
    </>
  );
}
