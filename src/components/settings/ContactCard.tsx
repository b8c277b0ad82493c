import type { ReactElement } from 'react';

import type { ZoneContact } from '../../types/api';
import { ZoneContactCard } from '../zones/ZoneContactCard';

/** A name with a phone number and an email address that open when tapped. */
export function ContactCard(contact: Pick<ZoneContact, 'name' | 'phone' | 'email'>): ReactElement {
  return (
    <ZoneContactCard
      contact={{
        ...contact,
        purpose: 'information',
        service: null,
        url: null,
        leadTimeMinutes: null,
      }}
    />
  );
}
