import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Operator } from '../../types/api';
import { ListRow } from '../ui/ListRow';

interface OperatorRowProps {
  operator: Operator;
  badge?: ReactNode;
  trailing?: ReactNode;
}

export function OperatorRow({ operator, badge, trailing }: OperatorRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <ListRow
      icon={operator.type === 'organization' ? 'business' : 'person'}
      title={operator.legalName}
      subtitle={`${t(`profile.types.${operator.type}.label`)} · ${operator.country}`}
      badge={badge}
      trailing={trailing}
      onPress={() => navigation.navigate('OperatorReview', { operatorId: operator.id })}
    />
  );
}
