import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { DroneSnapshot, Plan } from '../../types/api';
import { useMassFormatter } from '../drones/useMassFormatter';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';
import { getAreaSummary } from './areaSummary';
import { getPlanTitle } from './planTitle';

function DroneRow({ drone }: { drone: DroneSnapshot }): ReactElement {
  const { t } = useTranslation();
  const formatMass = useMassFormatter();
  const { classMark, manufacturer, massG, model, name, remoteId, serial } = drone;
  const classText = classMark === 'none' ? t('plans.flight.noClassMark') : classMark;

  return (
    <ListRow
      icon="hardware-chip"
      title={name}
      subtitle={`${manufacturer} ${model} · ${classText} · ${formatMass(massG)}`}
    >
      <Text selectable variant="data" color="textTertiary" className="mt-1">
        {t('plans.flight.serial', { serial })}
      </Text>
      {remoteId ? (
        <Text selectable variant="data" color="textTertiary">
          {t('plans.flight.remoteId', { remoteId })}
        </Text>
      ) : null}
    </ListRow>
  );
}

interface FlightSectionProps {
  plan: Plan;
  /** False on a screen that has a section of its own for the pilot. */
  hasPilotRow?: boolean;
}

export function FlightSection({ plan, hasPilotRow = true }: FlightSectionProps): ReactElement {
  const { t } = useTranslation();
  const { formatPosition } = useFormatters();
  const { area, category, drone, notes, pilot } = plan;
  const areaSummary = getAreaSummary(area, t);

  return (
    <Section title={t('plans.flight.title')}>
      <ListGroup>
        <ListRow
          icon="paper-plane"
          title={getPlanTitle(plan, t)}
          subtitle={t('plans.flight.category', { category: t(`plans.categories.${category}`) })}
        />
        <ListRow
          icon="locate"
          title={areaSummary.title}
          subtitle={formatPosition(areaSummary.center)}
        />
        {drone && <DroneRow drone={drone} />}
        {hasPilotRow && pilot && (
          <ListRow icon="person" title={pilot.name} subtitle={pilot.certNo ?? undefined} />
        )}
        {notes ? (
          <ListRow icon="document-text" title={t('plans.flight.notes')} subtitle={notes} />
        ) : null}
      </ListGroup>
    </Section>
  );
}
