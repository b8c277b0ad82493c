import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../platform/AdaptersContext';
import { showErrorToast } from '../../services/toasts';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { useAuthorityPhone } from './useAuthorityPhone';

export function AuthorityPhoneRow(): ReactElement | null {
  const { t } = useTranslation();
  const { system } = useAdapters();
  const phone = useAuthorityPhone();

  if (!phone) return null;
  const { text, url } = phone;

  function openDialer(phoneUrl: string): void {
    system.openUrl(phoneUrl).catch(() => showErrorToast(t('zone.contact.openFailed'), text));
  }

  return (
    <ListGroup>
      <ListRow
        icon="call"
        title={t('clearance.callAuthority')}
        subtitle={text}
        onPress={url === null ? undefined : () => openDialer(url)}
      />
    </ListGroup>
  );
}
