import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { NoticeCard } from '../profile/NoticeCard';

export function OwnOperatorNotice(): ReactElement {
  const { t } = useTranslation();

  return (
    <NoticeCard
      icon="lock-closed"
      tone="accent"
      {...t('approver.review.ownOperator', { returnObjects: true })}
    />
  );
}
