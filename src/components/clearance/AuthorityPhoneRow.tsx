import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useOpenContactUrl } from '../../hooks/useOpenContactUrl';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { useAuthorityPhone } from './useAuthorityPhone';

export function AuthorityPhoneRow(): ReactElement | null {
  const { t } = useTranslation();
  const openContactUrl = useOpenContactUrl();
  const phone = useAuthorityPhone();

  if (!phone) return null;
  const { text, url } = phone;

  return (
    <ListGroup>
      <ListRow
        icon="call"
        title={t('clearance.callAuthority')}
        subtitle={text}
        onPress={url === null ? undefined : () => openContactUrl(url, text)}
      />
    </ListGroup>
  );
}
