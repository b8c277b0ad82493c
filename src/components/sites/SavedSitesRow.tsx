import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../ui/ListRow';

export function SavedSitesRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ListRow
      icon="bookmark"
      title={t('sites.title')}
      onPress={() => navigation.navigate('SavedSiteList')}
    />
  );
}
