import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { findDefaultDrone, findDefaultPilot } from '../../domain/flight/defaultSelection';
import { createDefaultLeg } from '../../domain/flight-log/legTimes';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useFleetQueries } from '../../hooks/planFormQueries';
import { useRecordId } from '../../hooks/useRecordId';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerNowMs } from '../../hooks/useServerClock';
import { usePlanDefaultsStore } from '../../store/planDefaultsStore';
import { QueryContent } from '../query/QueryContent';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { StackScreen } from '../ui/StackScreen';
import { LogForm } from './LogForm';
import { LogFormSkeleton } from './LogFormSkeleton';
import { buildLegValues } from './logFormValues';

/** The form for a flight without a plan. */
export function NewLogForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const logId = useRecordId();
  const nowMs = useServerNowMs();
  const account = useAccountQuery().data;
  const lastDroneId = usePlanDefaultsStore((state) => state.droneId);
  const { dronesQuery, pilotsQuery } = useFleetQueries();
  const drones = dronesQuery.data;
  const pilots = pilotsQuery.data;

  if (drones?.length && pilots) {
    const pilotId = findDefaultPilot(pilots, [account?.pilot?.id])?.id ?? null;
    const droneId = findDefaultDrone(drones, pilots, pilotId, lastDroneId)?.id ?? null;
    const legs = [buildLegValues(createDefaultLeg(logId, nowMs))];
    return <LogForm initialValues={{ planId: null, purpose: '', droneId, pilotId, legs }} />;
  }
  return (
    <StackScreen title={t('flightLog.form.newTitle')} leaveAction="close">
      <QueryContent<unknown>
        query={pilots ? dronesQuery : pilotsQuery}
        skeleton={<LogFormSkeleton />}
      >
        {() => (
          <EmptyState
            icon="hardware-chip-outline"
            {...t('flightLog.form.noDrones', { returnObjects: true })}
          >
            {account?.availableActions.includes('addDrone') && (
              <Button
                icon="add"
                label={t('planForm.fixes.addDrone')}
                onPress={() => navigation.navigate('DroneForm', {})}
              />
            )}
          </EmptyState>
        )}
      </QueryContent>
    </StackScreen>
  );
}
