import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getContactAgeMs, hasContactTimedOut } from '../../domain/clearance/serverContact';
import type { CachedPlan } from '../../domain/plans/cachedPlan';
import { useLandingOrder } from '../../hooks/landingOrderQueries';
import { useServerNowMs } from '../../hooks/useServerClock';
import { OutdatedPlanCard } from '../plans/OutdatedPlanCard';
import { PlanStatusNotice } from '../plans/PlanStatusNotice';
import { Banner } from '../ui/Banner';
import { AuthorityPhoneRow } from './AuthorityPhoneRow';
import { ClearanceCountdown } from './ClearanceCountdown';
import { ClearanceMapCard } from './ClearanceMapCard';
import { ClearancePlanRow } from './ClearancePlanRow';
import { ClearanceStatusCard } from './ClearanceStatusCard';
import { RequestBlockerNotice } from './RequestBlockerNotice';
import { useClearanceState } from './useClearanceState';

export function ClearanceContent({ plan }: { plan: CachedPlan }): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  const state = useClearanceState(plan, nowMs);
  const landingOrder = useLandingOrder(plan);
  const blocker = state.kind === 'request' ? state.blocker : null;
  const isFirstRequest = state.phase === 'notRequested';
  const contactAgeMs = getContactAgeMs(plan.serverTime, nowMs);
  const hasLostContact = state.kind === 'countdown' && hasContactTimedOut(contactAgeMs);

  if (plan.isOutdated && !landingOrder) {
    return (
      <>
        <OutdatedPlanCard />
        <AuthorityPhoneRow />
        <ClearancePlanRow plan={plan} nowMs={nowMs} />
      </>
    );
  }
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
      {/* The status card already shows a landing order. */}
      {!landingOrder && <PlanStatusNotice plan={plan} />}
      <ClearancePlanRow plan={plan} nowMs={nowMs} />
    </>
  );
}
