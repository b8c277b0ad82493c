import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { ZoneContact } from '../../types/api';
import { ContactCard } from '../contact/ContactCard';

export function ZoneContactCard({ contact }: { contact: ZoneContact }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const { name, service, purpose, leadTimeMinutes } = contact;
  const isServiceInName = name?.includes(service ?? '');
  const contactName = isServiceInName ? name : [name, service].filter(Boolean).join(' · ');
  const leadTimeText = leadTimeMinutes
    ? t('zone.contact.leadTime', {
        duration: formatDuration(leadTimeMinutes * millisecondsInMinute),
      })
    : undefined;

  return (
    <ContactCard
      contact={{ ...contact, name: contactName }}
      label={t(`zone.contact.purposes.${purpose ?? 'information'}`)}
      note={leadTimeText}
    />
  );
}
