import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveRecordedFlightMutation } from '../../hooks/useRecordedFlights';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';
import { UnsentRow } from '../outbox/UnsentRow';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

/** The plans with recorded times and no log. Renders nothing without any. */
export function RecordedFlights(): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const navigation = useRootNavigation();
  const flights = useRecordedFlightStore((state) => state.items);
  const removeMutation = useRemoveRecordedFlightMutation();

  function openLogForm(planId: string): void {
    navigation.navigate('FlightLogForm', { planId });
  }

  if (flights.length === 0) return null;
  return (
    <Section title={t('flightLog.recorded.title')}>
      {flights.map(({ plan, legs }) => (
        <Card key={plan.id}>
          <UnsentRow
            title={plan.purpose}
            details={[
              formatWeekdayDate(Math.min(...legs.map(({ startMs }) => startMs))),
              t('flightLog.flightCount', { count: legs.length }),
            ].join(' · ')}
            removalTitle={t('flightLog.recorded.removalTitle')}
            isRemoving={removeMutation.isPending}
            onOpen={() => openLogForm(plan.id)}
            onRemove={() => removeMutation.mutate(plan.id)}
          />
          <Button
            icon="book-outline"
            label={t('plans.logFlight')}
            onPress={() => openLogForm(plan.id)}
            className="m-3 mt-1"
          />
        </Card>
      ))}
    </Section>
  );
}
