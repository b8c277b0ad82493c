import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { findZoneMatches } from '../../domain/airspace/zoneMatch';
import { useAirspaceStore } from '../../store/airspaceStore';
import type { Plan, Zone } from '../../types/api';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { ZoneMatchList } from '../zones/ZoneMatchList';
import { ZoneRulesDialog } from '../zones/ZoneRulesDialog';

/** The zones that the server counted for the plan. Renders nothing before its submission. */
export function PlanZones({ plan }: { plan: Plan }): ReactElement | null {
  const { t } = useTranslation();
  const airspace = useAirspaceStore((state) => state.airspace);
  const [openZone, setOpenZone] = useState<Zone | null>(null);
  const { area, zones } = plan;

  const matches = useMemo(
    () => findZoneMatches(airspace, area, (zone) => zones.some(({ id }) => id === zone.id)),
    [airspace, area, zones],
  );
  // A zone that was withdrawn, or that has not reached this device yet, has only its summary.
  const unmatchedZones = zones.filter(({ id }) => !matches.some(({ zone }) => zone.id === id));

  if (plan.verdict === null) return null;
  return (
    <Section title={t('plans.zones.title')}>
      {matches.length > 0 && (
        <ZoneMatchList
          matches={matches}
          atMs={Date.parse(plan.start)}
          onPress={({ zone }) => setOpenZone(zone)}
        />
      )}
      {unmatchedZones.length > 0 && (
        <ListGroup>
          {unmatchedZones.map(({ id, name, restriction }) => (
            <ListRow key={id} title={name} subtitle={t(`zone.restrictions.${restriction}`)} />
          ))}
        </ListGroup>
      )}
      {zones.length === 0 && (
        <ListGroup>
          <ListRow icon="layers" title={t('plans.zones.none')} />
        </ListGroup>
      )}
      {openZone && <ZoneRulesDialog zone={openZone} onClose={() => setOpenZone(null)} />}
    </Section>
  );
}
