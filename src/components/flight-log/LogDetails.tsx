import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { FlightLog } from '../../types/api';
import { Card } from '../ui/Card';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { LogSummaryCard } from './LogSummaryCard';

export function LogDetails({ log }: { log: FlightLog }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { deviations, drone, notes, pilot, planId } = log;

  return (
    <>
      <LogSummaryCard log={log} />
      {deviations.length > 0 && (
        <Section title={t('flightLog.detail.deviations')}>
          <ListGroup>
            {deviations.map((deviation) => (
              <ListRow
                key={deviation}
                icon="warning"
                iconTone="approvalRequired"
                title={t(`flightLog.deviations.${deviation}`)}
              />
            ))}
          </ListGroup>
        </Section>
      )}
      {notes !== '' && (
        <Section title={t('flightLog.fields.notes')}>
          <Card className="p-3.5">
            <Text selectable>{notes}</Text>
          </Card>
        </Section>
      )}
      <Section title={t('flightLog.detail.details')}>
        <ListGroup>
          <ListRow
            icon="hardware-chip"
            title={drone.name}
            subtitle={`${drone.manufacturer} ${drone.model}`}
          >
            <Text variant="data" color="textTertiary">
              {t('drones.card.serial', { serial: drone.serial })}
            </Text>
          </ListRow>
          <ListRow
            icon="person"
            title={pilot?.name ?? t('flightLog.detail.deletedPilot')}
            subtitle={pilot?.certNo ?? undefined}
          />
          {planId !== null && (
            <ListRow
              icon="paper-plane"
              title={t('flightLog.detail.plan', { reference: log.planReference })}
              subtitle={t('flightLog.detail.openPlan')}
              onPress={() => navigation.navigate('Plan', { planId })}
            />
          )}
        </ListGroup>
      </Section>
    </>
  );
}
