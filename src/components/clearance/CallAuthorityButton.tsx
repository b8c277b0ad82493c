import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { useAdapters } from '../../platform/AdaptersContext';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { useAuthorityPhone } from './useAuthorityPhone';

/** Shows the number if the device cannot dial it, because the alert would cover a toast. */
export function CallAuthorityButton(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const phone = useAuthorityPhone();
  const [hasDialerFailed, setHasDialerFailed] = useState(false);

  if (!phone) return null;
  const { text, url } = phone;
  if (url === null || hasDialerFailed) {
    return (
      <Text selectable variant="button" className="py-3.5 text-center">
        {t('clearance.alert.dialManually', { phone: text })}
      </Text>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={t('clearance.callAuthority')}
      onPress={() => void system.openUrl(url).catch(() => setHasDialerFailed(true))}
      className="min-h-12 flex-row items-center justify-center gap-2 active:opacity-70"
    >
      <Icon name="call" sizePx={18} />
      <Text variant="button" className="shrink text-center">
        {t('clearance.callAuthority')}
      </Text>
    </Pressable>
  );
}
