import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

export function RulesLink(): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <Card>
      <ListRow
        icon="reader"
        title={t('rules.title')}
        subtitle={t('rules.summary')}
        onPress={() => navigation.navigate('Rules', {})}
      />
    </Card>
  );
}
