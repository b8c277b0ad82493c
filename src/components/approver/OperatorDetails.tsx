import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCurrentMinuteMs } from '../../hooks/useCurrentMinuteMs';
import { useFormatters } from '../../i18n/useFormatters';
import type { OperatorDetail } from '../../types/api';
import { DocumentRow } from '../documents/DocumentRow';
import { CertificateSummary } from '../pilots/CertificateSummary';
import { getCountryName } from '../profile/countries';
import { NoticeCard } from '../profile/NoticeCard';
import { OperatorCard } from '../profile/OperatorCard';
import { ContactCard } from '../settings/ContactCard';
import { Card } from '../ui/Card';
import { DataStrip } from '../ui/DataStrip';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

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
      {operator.isOwnOperator && (
        <NoticeCard
          icon="lock-closed"
          tone="accent"
          {...t('approver.review.ownOperator', { returnObjects: true })}
        />
      )}
      <Section title={t('approver.review.documents')}>
        <ListGroup>
          {documents.map((document) => (
            <DocumentRow key={document.id} document={document} />
          ))}
          {documents.length === 0 && (
            <ListRow
              icon="warning"
              iconTone="approvalRequired"
              title={t('approver.review.noDocuments')}
            />
          )}
        </ListGroup>
      </Section>
      <Section title={t('approver.review.owner')}>
        <ContactCard {...operator.owner} />
        <Card className="flex-row px-3.5 py-3">
          <CertificateSummary pilot={operator.owner} />
        </Card>
      </Section>
    </>
  );
}
