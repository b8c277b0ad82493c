import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { useDocumentFileQuery } from '../../hooks/documentQueries';
import { useAdapters } from '../../platform/AdaptersContext';
import type { ViewerStatus } from '../../platform/documents';
import type { Document } from '../../types/api';
import { ErrorState } from '../query/ErrorState';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Skeleton } from '../ui/Skeleton';

/** Downloads the document's file and fills its parent with it. */
export function DocumentFileView({ document }: { document: Document }): ReactElement {
  const { t } = useTranslation();
  const { DocumentViewer } = useAdapters();
  const { data: base64, error, refetch } = useDocumentFileQuery(document);
  const [status, setStatus] = useState<ViewerStatus | 'loading'>('loading');

  if (error) {
    return (
      <ScrollView contentContainerClassName="px-5">
        <ErrorState error={error} onRetry={() => void refetch()} />
      </ScrollView>
    );
  }
  if (status === 'failed' || status === 'passwordRequired') {
    return (
      <ScrollView contentContainerClassName="px-5">
        <EmptyState
          icon={status === 'failed' ? 'alert-circle-outline' : 'lock-closed-outline'}
          {...t(`documents.viewer.${status}`, { returnObjects: true })}
        >
          {status === 'failed' && (
            <Button
              variant="secondary"
              icon="refresh"
              label={t('common.retry')}
              onPress={() => setStatus('loading')}
            />
          )}
        </EmptyState>
      </ScrollView>
    );
  }
  return (
    <View className="flex-1 overflow-hidden border-t border-border bg-backgroundDeep">
      {base64 !== undefined && (
        <DocumentViewer
          file={{ base64, contentType: document.contentType, name: document.fileName }}
          onStatusChange={setStatus}
        />
      )}
      {status === 'loading' && (
        <View
          accessible
          role="progressbar"
          aria-label={t('common.loading')}
          className="absolute inset-0 bg-backgroundDeep px-5 py-4"
        >
          <Skeleton className="flex-1 rounded-badge" />
        </View>
      )}
    </View>
  );
}
