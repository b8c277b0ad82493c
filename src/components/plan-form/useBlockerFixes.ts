import { useTranslation } from 'react-i18next';

import { useAccountQuery } from '../../hooks/accountQueries';
import { useFleetQueries } from '../../hooks/planFormQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { ListedBlocker, PlanFormOverlay } from './blockers';
import { hasRegistrationSteps } from './RegistrationSteps';
import type { PlanFormState } from './usePlanForm';

/** Without `onPress`, `label` is advice about something that this user cannot change. */
interface BlockerFix {
  label: string;
  onPress?: () => void;
}

export function useBlockerFixes(
  { values, earliestStartMs, selectTime }: PlanFormState,
  setOverlay: (overlay: PlanFormOverlay) => void,
  saveDraft: () => void,
): Record<ListedBlocker, BlockerFix> {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const account = useAccountQuery().data;
  const { dronesQuery, pilotsQuery } = useFleetQueries();
  const pilot = pilotsQuery.data?.find(({ id }) => id === values.pilotId);
  const labels = t('planForm.fixes', { returnObjects: true });
  const adminAdvice = { label: labels.askAdmin };

  // The dialog stays hidden until this screen regains focus with a saved operator.
  function startRegistration(): void {
    setOverlay('registration');
    navigation.navigate('Registration');
  }

  function getRegistrationFix(): BlockerFix {
    if (!account) return { label: labels.signIn, onPress: () => navigation.navigate('SignIn') };
    if (!hasRegistrationSteps(account))
      return { label: labels.register, onPress: startRegistration };
    return { label: labels.showSteps, onPress: () => setOverlay('registration') };
  }

  function getDroneFix(): BlockerFix {
    if (!dronesQuery.data?.every(({ archived }) => archived)) {
      return { label: labels.chooseDrone, onPress: () => setOverlay('drone') };
    }
    if (!account?.availableActions.includes('addDrone')) return adminAdvice;
    return { label: labels.addDrone, onPress: () => navigation.navigate('DroneForm', {}) };
  }

  function getCertificateFix(): BlockerFix {
    if (!pilot?.availableActions.includes('edit')) return adminAdvice;
    return {
      label: labels.editCertificate,
      onPress: () => navigation.navigate('PilotForm', { pilotId: pilot.id }),
    };
  }

  function getInsuranceFix(): BlockerFix {
    if (!account?.uploadableDocumentTypes.includes('insurance')) return adminAdvice;
    return {
      label: labels.uploadInsurance,
      onPress: () => navigation.navigate('DocumentForm', { type: 'insurance' }),
    };
  }

  const pilotFix = { label: labels.choosePilot, onPress: () => setOverlay('pilot') };
  const areaFix = { label: labels.editArea, onPress: () => setOverlay('area') };

  return {
    registrationRequired: getRegistrationFix(),
    operatorPending: { label: labels.saveUntilActive, onPress: saveDraft },
    operatorSuspended: { label: labels.showStatus, onPress: () => setOverlay('registration') },
    insuranceExpired: getInsuranceFix(),
    droneRequired: getDroneFix(),
    droneArchived: getDroneFix(),
    droneNotAssigned: getDroneFix(),
    pilotRequired: pilotFix,
    pilotNotActive: pilotFix,
    certificateMissing: getCertificateFix(),
    certificateExpired: getCertificateFix(),
    noZoneData: { label: labels.tryLater },
    outsideCoverage: areaFix,
    areaProhibited: areaFix,
    // The form never sends a start before the device's time, so that clock is behind.
    startInPast: { label: labels.checkClock },
    startTooSoon: {
      label: labels.useEarliestStart,
      onPress: () => selectTime({ startMs: earliestStartMs, durationMs: values.durationMs }),
    },
  };
}
