import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { type ContactChannel, getContactChannels } from '../../domain/zones/contactChannels';
import { useOpenContactUrl } from '../../hooks/useOpenContactUrl';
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

interface ContactCardProps {
  contact: Pick<ZoneContact, 'name' | 'phone' | 'email'> & { url?: string | null };
  /** Stands above the name. */
  label?: string;
  note?: string;
}

/** A name with a phone number, an email address and a website that open when tapped. */
export function ContactCard({ contact, label, note }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const openContactUrl = useOpenContactUrl();

  return (
    <ListGroup>
      {label || contact.name ? (
        <View className="gap-1 px-3.5 py-3">
          {label ? (
            <Text variant="label" color="textTertiary">
              {label}
            </Text>
          ) : null}
          {contact.name ? <Text variant="bodyStrong">{contact.name}</Text> : null}
          {note ? (
            <Text variant="caption" color="textSecondary">
              {note}
            </Text>
          ) : null}
        </View>
      ) : null}
      {getContactChannels({ url: null, ...contact }).map(({ type, text, url }) => (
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
