import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRemoveRecordedFlightMutation } from '../../hooks/useRecordedFlights';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useRecordedFlightStore } from '../../store/recordedFlightStore';
import { UnsentRow } from '../outbox/UnsentRow';
import { ListGroup } from '../ui/ListGroup';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

/** The plans with recorded times and no log. Renders nothing without any. */
export function RecordedFlights(): ReactElement | null {
  const { t } = useTranslation();
  const { formatWeekdayDate } = useFormatters();
  const navigation = useRootNavigation();
  const flights = useRecordedFlightStore((state) => state.items);
  const removeMutation = useRemoveRecordedFlightMutation();

  if (flights.length === 0) return null;
  return (
    <Section title={t('flightLog.recorded.title')}>
      <ListGroup>
        {flights.map(({ plan, legs }) => (
          <UnsentRow
            key={plan.id}
            title={plan.purpose}
            details={[
              formatWeekdayDate(Math.min(...legs.map(({ startMs }) => startMs))),
              t('flightLog.flightCount', { count: legs.length }),
            ].join(' · ')}
            removalTitle={t('flightLog.recorded.removalTitle')}
            isRemoving={removeMutation.isPending}
            onOpen={() => navigation.navigate('FlightLogForm', { planId: plan.id })}
            onRemove={() => removeMutation.mutate(plan.id)}
          />
        ))}
      </ListGroup>
      <Text variant="caption" color="textSecondary">
        {t('flightLog.recorded.hint')}
      </Text>
    </Section>
  );
}
