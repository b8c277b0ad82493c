import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../../types/api';
import { DocumentRow } from '../documents/DocumentRow';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

export function ReviewDocuments({ documents }: { documents: Document[] }): ReactElement {
  const { t } = useTranslation();

  return (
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
  );
}
