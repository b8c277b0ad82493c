import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { OperatorDetail } from '../../types/api';
import { NoticeCard } from '../profile/NoticeCard';
import { OperatorStatusBadge } from '../profile/OperatorStatusBadge';
import { ListGroup } from '../ui/ListGroup';
import { hasActiveDuplicate } from './activeDuplicate';
import { OperatorRow } from './OperatorRow';

/** Links to the other operators with the registration number of `operator`. */
export function DuplicateOperators({
  operator,
}: {
  operator: OperatorDetail;
}): ReactElement | null {
  const { t } = useTranslation();

  if (operator.duplicates.length === 0) return null;
  return (
    <NoticeCard
      icon="warning"
      tone="approvalRequired"
      title={t('approver.review.duplicates.title')}
      message={t(
        `approver.review.duplicates.${hasActiveDuplicate(operator) ? 'blocked' : 'message'}`,
      )}
    >
      <ListGroup>
        {operator.duplicates.map((duplicate) => (
          <OperatorRow
            key={duplicate.id}
            operator={duplicate}
            badge={<OperatorStatusBadge status={duplicate.status} />}
          />
        ))}
      </ListGroup>
    </NoticeCard>
  );
}
