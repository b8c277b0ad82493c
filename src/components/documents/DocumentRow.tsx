import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Document } from '../../types/api';
import { DocumentStatusRow } from './DocumentStatusRow';

export function DocumentRow({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();

  return (
    <DocumentStatusRow
      document={document}
      title={document.type === 'other' ? document.fileName : t(`documents.types.${document.type}`)}
      onPress={() => navigation.navigate('Document', { documentId: document.id })}
    />
  );
}
