import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useDocumentsQuery } from '../../hooks/documentQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { QueryContent } from '../query/QueryContent';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { ListSkeleton } from '../ui/ListSkeleton';
import { Section } from '../ui/Section';
import { DocumentList } from './DocumentList';

export function DocumentSection({ canAdd }: { canAdd: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const documentsQuery = useDocumentsQuery();

  const openForm = (): void => navigation.navigate('DocumentForm', {});
  const addAction = {
    label: t('common.add'),
    accessibilityLabel: t('documents.add'),
    onPress: openForm,
  };
  const isEmpty = documentsQuery.data?.length === 0;

  return (
    <Section title={t('documents.title')} action={canAdd && !isEmpty ? addAction : undefined}>
      <QueryContent
        query={documentsQuery}
        skeleton={<ListSkeleton rowCount={3} />}
        hasBanner={false}
      >
        {(documents) =>
          isEmpty ? (
            <Card className="px-4">
              <EmptyState
                icon="documents-outline"
                {...t('documents.empty', { returnObjects: true })}
              >
                {canAdd && (
                  <Button
                    variant="secondary"
                    icon="add"
                    label={t('documents.add')}
                    onPress={openForm}
                  />
                )}
              </EmptyState>
            </Card>
          ) : (
            <DocumentList documents={documents} />
          )
        }
      </QueryContent>
    </Section>
  );
}
