import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../ui/ListRow';

export function RulesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ListRow
      icon="reader"
      title={t('rules.title')}
      subtitle={t('rules.summary')}
      onPress={() => navigation.navigate('Rules', {})}
    />
  );
}
