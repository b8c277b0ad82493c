import type { ReactElement } from 'react';

import type { Zone } from '../../types/api';
import { Dialog } from '../ui/Dialog';
import { NotamNotes } from './NotamNotes';
import { NotamTextCard } from './NotamTextCard';
import { useZoneNameFormatter } from './useZoneNameFormatter';
import { ZoneContactCard } from './ZoneContactCard';
import { ZoneRuleText } from './ZoneRuleText';

/** A zone's rule and contacts, for a screen above the map. */
export function ZoneRulesDialog({
  zone,
  onClose,
}: {
  zone: Zone;
  onClose: () => void;
}): ReactElement {
  const formatZoneName = useZoneNameFormatter();

  return (
    <Dialog title={formatZoneName(zone)} onClose={onClose}>
      <ZoneRuleText zone={zone} />
      {zone.notam && <NotamNotes notam={zone.notam} />}
      {zone.contacts.map((contact, index) => (
        <ZoneContactCard key={index} contact={contact} />
      ))}
      {zone.notam && <NotamTextCard notam={zone.notam} />}
    </Dialog>
  );
}
