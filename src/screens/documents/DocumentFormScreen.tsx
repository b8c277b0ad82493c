import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentForm } from '../../components/documents/DocumentForm';
import { ErrorState } from '../../components/query/ErrorState';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useDocumentQuery } from '../../hooks/documentQueries';
import type { RootScreenProps } from '../../types/navigation';

function ReplacementForm({ documentId }: { documentId: string }): ReactElement {
  const { t } = useTranslation();
  const { data: document, error, refetch } = useDocumentQuery(documentId);

  if (document) return <DocumentForm document={document} />;
  return (
    <StackScreen title={t('documents.form.replaceTitle')} leaveAction="close">
      {error ? <ErrorState error={error} onRetry={() => void refetch()} /> : <ListSkeleton />}
    </StackScreen>
  );
}

export function DocumentFormScreen({ route }: RootScreenProps<'DocumentForm'>): ReactElement {
  const { documentId, type } = route.params;

  return documentId ? (
    <ReplacementForm documentId={documentId} />
  ) : (
    <DocumentForm initialType={type} />
  );
}
