import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Operator } from '../../types/api';
import { IdentityCard } from './IdentityCard';
import { OperatorStatusBadge } from './OperatorStatusBadge';

export function OperatorCard({
  operator,
  children,
}: PropsWithChildren<{ operator: Operator }>): ReactElement {
  const { t } = useTranslation();

  return (
    <IdentityCard
      label={`${t(`profile.types.${operator.type}.label`)} · ${operator.country}`}
      title={operator.legalName}
      identifier={operator.registrationNo}
      badge={<OperatorStatusBadge status={operator.status} />}
    >
      {children}
    </IdentityCard>
  );
}
