import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FirstDownload } from '../../components/map/FirstDownload';
import { PlanForm } from '../../components/plan-form/PlanForm';
import { PlanFormSkeleton } from '../../components/plan-form/PlanFormSkeleton';
import {
  buildCopyValues,
  buildDraftValues,
  buildNewPlanValues,
  getDefaultFlight,
} from '../../components/plan-form/planFormValues';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { usePlanQuery } from '../../hooks/planQueries';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { createRejectionError } from '../../services/outbox/outbox';
import { useAirspaceStore } from '../../store/airspaceStore';
import { filterByKind, getOutboxItems } from '../../store/outboxStore';
import type { RootScreenProps } from '../../types/navigation';

/** The loading and error states of a form whose initial values come from `query`. */
function PendingForm({ title, query }: { title: string; query: UseQueryResult }): ReactElement {
  return (
    <StackScreen title={title} leaveAction="close">
      <QueryContent query={query} skeleton={<PlanFormSkeleton />} hasBanner={false}>
        {() => <PlanFormSkeleton />}
      </QueryContent>
    </StackScreen>
  );
}

function ServerDraftForm({ planId }: { planId: string }): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(planId);

  // The form reads its values once, so a cached copy is used only after its refetch has failed.
  if (planQuery.data && planQuery.isFetchedAfterMount) {
    return (
      <PlanForm mode="edit" draftId={planId} initialValues={buildDraftValues(planQuery.data)} />
    );
  }
  return <PendingForm title={t('planForm.editTitle')} query={planQuery} />;
}

function DraftForm({ planId }: { planId: string }): ReactElement {
  // Read once: the delivery of the item must not replace the form.
  const [unsentDraft] = useState(() =>
    filterByKind(getOutboxItems(), 'planDraft').find(({ id }) => id === planId),
  );

  if (unsentDraft === undefined) return <ServerDraftForm planId={planId} />;
  return (
    <PlanForm
      mode="edit"
      draftId={planId}
      initialValues={buildDraftValues(unsentDraft.body)}
      rejectionError={createRejectionError(unsentDraft)}
    />
  );
}

function CopyForm({ sourcePlanId }: { sourcePlanId: string }): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(sourcePlanId);
  const nowMs = useCurrentMinuteMs();
  // Kept in state, because a reset of the source's query must not unmount the form.
  const [source, setSource] = useState(planQuery.data);
  if (!source && planQuery.data) setSource(planQuery.data);

  if (source) return <PlanForm mode="copy" initialValues={buildCopyValues(source, nowMs)} />;
  return <PendingForm title={t('planForm.copyTitle')} query={planQuery} />;
}

function DefaultFlightForm(): ReactElement {
  const { t } = useTranslation();
  const country = useAirspaceStore((state) => state.data?.country);

  if (country) return <PlanForm initialValues={buildNewPlanValues(getDefaultFlight(country))} />;
  return (
    <StackScreen title={t('planForm.newTitle')} leaveAction="close" isScrollable={false}>
      <FirstDownload />
    </StackScreen>
  );
}

export function PlanFormScreen({ route }: RootScreenProps<'PlanForm'>): ReactElement {
  const { planId, copyOfPlanId, flight } = route.params;

  if (planId !== undefined) return <DraftForm key={planId} planId={planId} />;
  if (copyOfPlanId !== undefined)
    return <CopyForm key={copyOfPlanId} sourcePlanId={copyOfPlanId} />;
  return flight ? <PlanForm initialValues={buildNewPlanValues(flight)} /> : <DefaultFlightForm />;
}
