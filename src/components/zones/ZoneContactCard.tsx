import { millisecondsInMinute } from 'date-fns/constants';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContactChannel, getContactChannels } from '../../domain/zones/contactChannels';
import { useOpenContactUrl } from '../../hooks/useOpenContactUrl';
import { useFormatters } from '../../i18n/useFormatters';
import type { ZoneContact } from '../../types/api';
import type { IconName } from '../ui/Icon';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

const CHANNEL_ICONS: Record<ContactChannel['type'], IconName> = {
  phone: 'call',
  email: 'mail',
  website: 'globe-outline',
};

export function ZoneContactCard({ contact }: { contact: ZoneContact }): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const openContactUrl = useOpenContactUrl();
  const { name, service, purpose, leadTimeMinutes } = contact;
  const isServiceInName = name?.includes(service ?? '');
  const contactName = isServiceInName ? name : [name, service].filter(Boolean).join(' · ');

  return (
    <ListGroup>
      <View className="gap-1 px-3.5 py-3">
        <Text variant="label" color="textTertiary">
          {t(`zone.contact.purposes.${purpose ?? 'information'}`)}
        </Text>
        {contactName ? <Text variant="bodyStrong">{contactName}</Text> : null}
        {leadTimeMinutes ? (
          <Text variant="caption" color="textSecondary">
            {t('zone.contact.leadTime', {
              duration: formatDuration(leadTimeMinutes * millisecondsInMinute),
            })}
          </Text>
        ) : null}
      </View>
      {getContactChannels(contact).map(({ type, text, url }) => (
        <ListRow
          key={type}
          icon={CHANNEL_ICONS[type]}
          title={t(`zone.contact.channels.${type}`)}
          subtitle={text}
          onPress={url === null ? undefined : () => openContactUrl(url, text)}
        />
      ))}
    </ListGroup>
  );
}
