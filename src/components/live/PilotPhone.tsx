import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getContactChannels } from '../../domain/zones/contactChannels';
import { useOpenContactUrl } from '../../hooks/useOpenContactUrl';
import { Chip } from '../ui/Chip';
import { Text } from '../ui/Text';

interface PilotPhoneProps {
  phone: string | null;
  isUrgent: boolean;
}

export function PilotPhone({ phone, isUrgent }: PilotPhoneProps): ReactElement {
  const { t } = useTranslation();
  const openContactUrl = useOpenContactUrl();
  const url = getContactChannels({ phone, email: null, url: null })[0]?.url;

  if (!phone || !url) {
    return (
      <Text variant="caption" color="textSecondary">
        {phone ?? t('live.noPhone')}
      </Text>
    );
  }
  return (
    <Chip
      icon="call"
      label={phone}
      accessibilityLabel={t('live.call', { phone })}
      isHighlighted={isUrgent}
      onPress={() => openContactUrl(url, phone)}
    />
  );
}
