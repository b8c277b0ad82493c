import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  addTakeOff,
  createRecordedFlight,
  isAirborne,
  setLanding,
} from '../../domain/flight-log/recordedFlight';
import { useIsPlanOutdated } from '../../hooks/planQueries';
import { useSaveRecordedFlightMutation } from '../../hooks/useRecordedFlights';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useServerNowMs } from '../../hooks/useServerClock';
import { useAdapters } from '../../platform/AdaptersContext';
import { useOutboxItems } from '../../store/outboxStore';
import { useRecordedFlight } from '../../store/recordedFlightStore';
import type { Plan } from '../../types/api';
import { useClearanceState } from '../clearance/useClearanceState';
import { Button } from '../ui/Button';
import { DashedBanner } from '../ui/DashedBanner';
import { LandedDialog } from './LandedDialog';
import { LegStatus } from './LegStatus';

interface LandedButtonProps {
  plan: Plan;
  /** A control that precedes the buttons in their row. */
  leading?: ReactNode;
}

/** Records the landings and take-offs of an active plan, and opens the log form with them. */
export function LandedButton({ plan, leading }: LandedButtonProps): ReactElement {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const navigation = useRootNavigation();
  const nowMs = useServerNowMs();
  const { phase } = useClearanceState(plan, nowMs);
  const isOutdated = useIsPlanOutdated(plan);
  const mayTakeOff = !isOutdated && (phase === 'granted' || phase === 'notRequired');
  const flight = useRecordedFlight(plan.id);
  const unsentLogs = useOutboxItems('flightLog').filter(({ body }) => body.planId === plan.id);
  const saveMutation = useSaveRecordedFlightMutation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function recordLanding(): void {
    const airborneFlight = flight ?? createRecordedFlight(plan, system.createUuid());
    saveMutation.mutate(setLanding(airborneFlight, nowMs), {
      onSuccess: () => setIsDialogOpen(true),
    });
  }

  function closeDialog(): void {
    setIsDialogOpen(false);
  }

  function openLogForm(): void {
    closeDialog();
    navigation.navigate('FlightLogForm', { planId: plan.id });
  }

  if (!flight && unsentLogs.length > 0) {
    return (
      <View className="flex-row items-center gap-2.5">
        {leading}
        <View className="flex-1">
          <DashedBanner
            title={t('flightLog.unsent.title', { count: unsentLogs.length })}
            message={t('flightLog.landed.awaitingDelivery')}
          />
        </View>
      </View>
    );
  }
  return (
    <View className="gap-2.5">
      {flight && <LegStatus flight={flight} nowMs={nowMs} />}
      <View className="flex-row flex-wrap gap-2.5">
        {leading}
        {flight && !isAirborne(flight) && !isDialogOpen ? (
          <>
            <Button
              variant={mayTakeOff ? 'secondary' : 'primary'}
              label={t('flightLog.landed.finish')}
              onPress={openLogForm}
              className="grow narrow:px-2"
            />
            {mayTakeOff && (
              <Button
                icon="arrow-up"
                label={t('flightLog.landed.takeOff')}
                isLoading={saveMutation.isPending}
                onPress={() => saveMutation.mutate(addTakeOff(flight, system.createUuid(), nowMs))}
                className="grow narrow:px-2"
              />
            )}
          </>
        ) : (
          <Button
            icon="flag"
            label={t('flightLog.landed.action')}
            isLoading={saveMutation.isPending}
            onPress={recordLanding}
            className="flex-1"
          />
        )}
      </View>
      {flight && isDialogOpen && (
        <LandedDialog
          flight={flight}
          mayTakeOff={mayTakeOff}
          onFinish={openLogForm}
          onUndo={() => saveMutation.mutate(setLanding(flight, null), { onSuccess: closeDialog })}
          onClose={closeDialog}
        />
      )}
    </View>
  );
}
