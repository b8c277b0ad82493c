import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../../types/api';
import { ListGroup } from '../ui/ListGroup';
import { TextButton } from '../ui/TextButton';
import { DocumentRow } from './DocumentRow';

/** A team's certificates would otherwise push the rest of Profile far down. */
const COLLAPSED_ROW_COUNT = 6;

function sortByExpiry(documents: Document[]): Document[] {
  const getSortKey = (document: Document): number =>
    document.daysUntilExpiry ?? Number.MAX_SAFE_INTEGER;
  return [...documents].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** Lists the earliest expiry first. */
export function DocumentList({ documents }: { documents: Document[] }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const rowCount = isExpanded ? documents.length : COLLAPSED_ROW_COUNT;

  return (
    <ListGroup>
      {sortByExpiry(documents)
        .slice(0, rowCount)
        .map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
      {documents.length > rowCount && (
        <TextButton
          label={t('documents.showAll', { total: documents.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </ListGroup>
  );
}
