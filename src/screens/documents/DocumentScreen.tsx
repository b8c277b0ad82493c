import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DocumentActions } from '../../components/documents/DocumentActions';
import { DocumentFileView } from '../../components/documents/DocumentFileView';
import { DocumentStatusRow } from '../../components/documents/DocumentStatusRow';
import { ErrorState } from '../../components/query/ErrorState';
import { Card } from '../../components/ui/Card';
import { IconButton } from '../../components/ui/IconButton';
import { ListSkeleton } from '../../components/ui/ListSkeleton';
import { StackScreen } from '../../components/ui/StackScreen';
import { useDocumentQuery } from '../../hooks/documentQueries';
import { hasErrorCode } from '../../services/api/ApiError';
import type { RootScreenProps } from '../../types/navigation';

export function DocumentScreen({ navigation, route }: RootScreenProps<'Document'>): ReactElement {
  const { t } = useTranslation();
  const { data: document, error, refetch } = useDocumentQuery(route.params.documentId);

  if (document === undefined || hasErrorCode(error, 'notFound')) {
    return (
      <StackScreen title={t('documents.viewer.title')}>
        {error ? (
          <ErrorState error={error} onRetry={() => void refetch()} />
        ) : (
          <ListSkeleton rowCount={1} />
        )}
      </StackScreen>
    );
  }
  return (
    <StackScreen
      title={t(`documents.types.${document.type}`)}
      isScrollable={false}
      headerAction={
        document.availableActions.includes('edit') && (
          <IconButton
            icon="create-outline"
            accessibilityLabel={t('documents.form.editTitle')}
            onPress={() =>
              navigation.navigate('DocumentForm', { documentId: document.id, keepsFile: true })
            }
          />
        )
      }
      footer={document.availableActions.length > 0 && <DocumentActions document={document} />}
    >
      <View className="px-5 pb-3.5">
        <Card>
          <DocumentStatusRow document={document} title={document.fileName} />
        </Card>
      </View>
      <DocumentFileView key={document.uploadedAt} document={document} />
    </StackScreen>
  );
}
