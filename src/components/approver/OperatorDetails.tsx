import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { OperatorDetail } from '../../types/api';
import { getCountryName } from '../profile/countries';
import { NoticeCard } from '../profile/NoticeCard';
import { OperatorCard } from '../profile/OperatorCard';
import { DataStrip } from '../ui/DataStrip';
import { ReviewContact } from './ReviewContact';
import { ReviewDocuments } from './ReviewDocuments';

export function OperatorDetails({ operator }: { operator: OperatorDetail }): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const { country, documents, duplicates, statusReason, submittedAt } = operator;

  const cells = [
    { label: t('approver.review.country'), value: getCountryName(country, i18n.language) },
    {
      label: t('approver.review.submittedAt'),
      value: submittedAt ? formatInstant(Date.parse(submittedAt), nowMs) : '–',
    },
  ];
  const duplicateNames = duplicates
    .map(({ legalName, status }) => `${legalName} (${t(`profile.statuses.${status}`)})`)
    .join(', ');

  return (
    <>
      <OperatorCard operator={operator}>
        <DataStrip cells={cells} />
      </OperatorCard>
      {statusReason ? (
        <NoticeCard
          icon="ban"
          tone="prohibited"
          title={t('approver.reason')}
          message={statusReason}
        />
      ) : null}
      {duplicates.length > 0 && (
        <NoticeCard
          icon="warning"
          tone="approvalRequired"
          title={t('approver.review.duplicates.title')}
          message={t('approver.review.duplicates.message', { names: duplicateNames })}
        />
      )}
      {operator.isOwnOperator && (
        <NoticeCard
          icon="lock-closed"
          tone="accent"
          {...t('approver.review.ownOperator', { returnObjects: true })}
        />
      )}
      <ReviewDocuments documents={documents} />
      <ReviewContact title={t('approver.review.owner')} contact={operator.owner} />
    </>
  );
}
