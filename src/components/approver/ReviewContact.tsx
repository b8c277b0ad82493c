import type { ReactElement } from 'react';

import type { PilotContact } from '../../types/api';
import { ContactCard } from '../contact/ContactCard';
import { CertificateSummary } from '../pilots/CertificateSummary';
import { Card } from '../ui/Card';
import { Section } from '../ui/Section';

/** A pilot's contact details and certificate. */
export function ReviewContact({
  title,
  contact,
}: {
  title: string;
  contact: PilotContact;
}): ReactElement {
  return (
    <Section title={title}>
      <ContactCard contact={contact} />
      <Card className="flex-row px-3.5 py-3">
        <CertificateSummary pilot={contact} />
      </Card>
    </Section>
  );
}
