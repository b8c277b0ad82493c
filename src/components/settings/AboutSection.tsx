import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import packageManifest from '../../../package.json';
import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import { useAirspaceStore } from '../../store/airspaceStore';
import { ContactCard } from '../contact/ContactCard';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { CreditsDialog } from './CreditsDialog';

export function AboutSection(): ReactElement {
  const { t } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const airspaceData = useAirspaceStore((state) => state.data);
  const [areCreditsOpen, setAreCreditsOpen] = useState(false);

  return (
    <Section title={t('settings.about.title')}>
      <ListGroup>
        <ListRow
          icon="information-circle"
          title={t('settings.about.version')}
          subtitle={packageManifest.version}
        />
        <ListRow
          icon="layers"
          title={t('settings.about.zoneData')}
          subtitle={
            airspaceData?.dataAsOf
              ? t('map.freshness.asOf', {
                  time: formatInstant(Date.parse(airspaceData.dataAsOf), nowMs),
                })
              : t('settings.about.noZoneData')
          }
        />
        <ListRow
          icon="text"
          title={t('settings.about.credits')}
          onPress={() => setAreCreditsOpen(true)}
        />
      </ListGroup>
      {airspaceData && <ContactCard contact={airspaceData.country.authority} />}
      {areCreditsOpen && <CreditsDialog onClose={() => setAreCreditsOpen(false)} />}
    </Section>
  );
}
