import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LogForm } from '../../components/flight-log/LogForm';
import { LogFormSkeleton } from '../../components/flight-log/LogFormSkeleton';
import {
  buildCorrectionValues,
  buildPlanLogValues,
} from '../../components/flight-log/logFormValues';
import { NewLogForm } from '../../components/flight-log/NewLogForm';
import { getRejectionMessage } from '../../components/flight-log/rejectionMessage';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { createRecordedFlight } from '../../domain/flight-log/recordedFlight';
import { useFlightLogQuery } from '../../hooks/flightLogQueries';
import { usePlanQuery } from '../../hooks/planQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { useServerNowMs } from '../../hooks/useServerClock';
import { filterByKind, getOutboxItems } from '../../store/outboxStore';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';
import type { RootScreenProps, RootStackParamList } from '../../types/navigation';

function PendingForm({ title, query }: { title: string; query: UseQueryResult }): ReactElement {
  return (
    <StackScreen title={title} leaveAction="close">
      <QueryContent query={query} skeleton={<LogFormSkeleton />} hasBanner={false}>
        {() => <LogFormSkeleton />}
      </QueryContent>
    </StackScreen>
  );
}

function ServerLogForm({ logId }: { logId: string }): ReactElement {
  const { t } = useTranslation();
  const logQuery = useFlightLogQuery(logId);
  const log = logQuery.data;

  // The form reads its values once, so a cached copy is used only after its refetch has failed.
  if (!log || !logQuery.isFetchedAfterMount) {
    return <PendingForm title={t('flightLog.form.editTitle')} query={logQuery} />;
  }
  return <LogForm isCorrection initialValues={buildCorrectionValues(logId, log)} />;
}

function PlanLogForm({ planId, nowMs }: { planId: string; nowMs: number }): ReactElement {
  const { t } = useTranslation();
  const planQuery = usePlanQuery(planId);
  const logId = useRecordId();
  const plan = planQuery.data;

  if (!plan) return <PendingForm title={t('flightLog.form.newTitle')} query={planQuery} />;
  return <LogForm initialValues={buildPlanLogValues(createRecordedFlight(plan, logId), nowMs)} />;
}

/** What is on the device is newer than the server's copy, and so takes precedence. */
function PrefilledLogForm({ logId, planId }: RootStackParamList['FlightLogForm']): ReactElement {
  const { t } = useTranslation();
  const nowMs = useServerNowMs();
  // Read once: a save or a delivery must not replace the form.
  const [{ flight, unsentLog }] = useState(() => ({
    flight: useRecordedFlightStore.getState().items.find(({ plan }) => plan.id === planId),
    unsentLog: filterByKind(getOutboxItems(), 'flightLog').find(({ id, body }) =>
      planId === undefined ? id === logId : body.planId === planId,
    ),
  }));

  if (flight) return <LogForm initialValues={buildPlanLogValues(flight, nowMs)} />;
  if (unsentLog) {
    return (
      <LogForm
        isCorrection
        initialValues={buildCorrectionValues(unsentLog.id, unsentLog.body)}
        rejectionMessage={getRejectionMessage(unsentLog, t)}
      />
    );
  }
  if (logId !== undefined) return <ServerLogForm logId={logId} />;
  return planId === undefined ? <NewLogForm /> : <PlanLogForm planId={planId} nowMs={nowMs} />;
}

export function FlightLogFormScreen({ route }: RootScreenProps<'FlightLogForm'>): ReactElement {
  return <PrefilledLogForm key={route.params.logId ?? route.params.planId} {...route.params} />;
}
