import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDocumentsQuery } from '../../hooks/documentQueries';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import type { Pilot } from '../../types/api';
import { IconTile } from '../ui/IconTile';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';
import { CertificateSummary } from './CertificateSummary';

/** A pilot's certificate and the files uploaded for them. */
export function CertificateSection({ pilot }: { pilot: Pilot }): ReactElement {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const documents = useDocumentsQuery().data?.filter(({ pilotId }) => pilotId === pilot.id);
  const editAction = {
    label: t(pilot.certStatus ? 'pilots.certificate.update' : 'common.add'),
    onPress: () => navigation.navigate('PilotForm', { pilotId: pilot.id }),
  };
  const isEditOffered = pilot.availableActions.includes('edit') && pilot.certStatus !== 'valid';

  return (
    <Section title={t('pilots.certificate.title')} action={isEditOffered ? editAction : undefined}>
      <ListGroup>
        <View className="flex-row items-center gap-3 px-3.5 py-2.5">
          <IconTile icon="ribbon" />
          <CertificateSummary pilot={pilot} />
        </View>
        {documents?.map(({ id, fileName }) => (
          <ListRow
            key={id}
            icon="document"
            title={fileName}
            onPress={() => navigation.navigate('Document', { documentId: id })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
