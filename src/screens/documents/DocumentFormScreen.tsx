import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentDetailsForm } from '../../components/documents/DocumentDetailsForm';
import { DocumentUploadForm } from '../../components/documents/DocumentUploadForm';
import { QueryContent } from '../../components/query/QueryContent';
import { StackScreen } from '../../components/ui/StackScreen';
import { useAccountQuery } from '../../hooks/accountQueries';
import { useDocumentQuery } from '../../hooks/documentQueries';
import type { RootScreenProps } from '../../types/navigation';

interface ExistingDocumentFormProps {
  documentId: string;
  keepsFile: boolean;
}

function ExistingDocumentForm({ documentId, keepsFile }: ExistingDocumentFormProps): ReactElement {
  const { t } = useTranslation();
  const documentQuery = useDocumentQuery(documentId);
  const Form = keepsFile ? DocumentDetailsForm : DocumentUploadForm;

  if (documentQuery.data) return <Form document={documentQuery.data} />;
  return (
    <StackScreen title={t('documents.viewer.title')} leaveAction="close">
      <QueryContent query={documentQuery}>{() => null}</QueryContent>
    </StackScreen>
  );
}

export function DocumentFormScreen({ route }: RootScreenProps<'DocumentForm'>): ReactElement {
  const { documentId, keepsFile = false, type } = route.params;
  const uploadableTypes = useAccountQuery().data?.uploadableDocumentTypes;
  const onlyType = uploadableTypes?.length === 1 ? uploadableTypes[0] : undefined;

  return documentId ? (
    <ExistingDocumentForm documentId={documentId} keepsFile={keepsFile} />
  ) : (
    <DocumentUploadForm initialType={type ?? onlyType} />
  );
}
