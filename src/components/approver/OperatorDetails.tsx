import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { OperatorDetail } from '../../types/api';
import { getCountryName } from '../profile/countries';
import { NoticeCard } from '../profile/NoticeCard';
import { OperatorCard } from '../profile/OperatorCard';
import { DataStrip } from '../ui/DataStrip';
import { DuplicateOperators } from './DuplicateOperators';
import { OwnOperatorNotice } from './OwnOperatorNotice';
import { ReviewContact } from './ReviewContact';
import { ReviewDocuments } from './ReviewDocuments';

export function OperatorDetails({ operator }: { operator: OperatorDetail }): ReactElement {
  const { t, i18n } = useTranslation();
  const { formatInstant } = useFormatters();
  const nowMs = useCurrentMinuteMs();
  const { country, documents, statusReason, submittedAt } = operator;

  const cells = [
    { label: t('approver.review.country'), value: getCountryName(country, i18n.language) },
    {
      label: t('approver.review.submittedAt'),
      value: submittedAt ? formatInstant(Date.parse(submittedAt), nowMs) : '–',
    },
  ];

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
      <DuplicateOperators operator={operator} />
      {operator.isOwnOperator && <OwnOperatorNotice />}
      <ReviewDocuments documents={documents} />
      <ReviewContact title={t('approver.review.owner')} contact={operator.owner} />
    </>
  );
}
