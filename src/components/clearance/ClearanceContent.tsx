import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useServerNowMs } from '../../hooks/useServerClock';
import type { PlanDetail } from '../../types/api';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { Banner } from '../ui/Banner';
import { AuthorityPhoneRow } from './AuthorityPhoneRow';
import { ClearanceCountdown } from './ClearanceCountdown';
import { ClearanceMapCard } from './ClearanceMapCard';
import { ClearancePlanRow } from './ClearancePlanRow';
import { ClearanceStatusCard } from './ClearanceStatusCard';
import { RequestBlockerNotice } from './RequestBlockerNotice';
import { useClearanceState } from './useClearanceState';

const CONTACT_TIMEOUT_MS = 60_000;

export function ClearanceContent({ plan }: { plan: PlanDetail }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const state = useClearanceState(plan, nowMs);
  const blocker = state.kind === 'request' ? state.blocker : null;
  const isFirstRequest = state.phase === 'notRequested';
  const contactAgeMs = Math.max(0, nowMs - Date.parse(plan.serverTime));
  const hasLostContact = state.kind === 'countdown' && contactAgeMs >= CONTACT_TIMEOUT_MS;

  return (
    <>
      {hasLostContact && (
        <Banner
          severity="error"
          icon="cloud-offline"
          {...t('clearance.contact.lost', { returnObjects: true })}
        />
      )}
      {state.kind === 'countdown' && <ClearanceCountdown state={state} nowMs={nowMs} />}
      {state.kind !== 'countdown' && !(isFirstRequest && blocker) && (
        <ClearanceStatusCard plan={plan} phase={state.phase} />
      )}
      {blocker && (
        <RequestBlockerNotice blocker={blocker} nowMs={nowMs} isCompact={!isFirstRequest} />
      )}
      {(state.phase === 'expired' || blocker?.type === 'offline' || hasLostContact) && (
        <AuthorityPhoneRow />
      )}
      <ClearanceMapCard
        plan={plan}
        contactAgeMs={contactAgeMs}
        mapHeightPx={state.kind === 'countdown' ? 112 : 200}
      />
      <PlanStatusNotice plan={plan} />
      <ClearancePlanRow plan={plan} nowMs={nowMs} />
    </>
  );
}
