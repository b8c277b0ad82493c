import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Document } from '../../types/api';
import { Card } from '../ui/Card';
import { Field } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { DOCUMENT_ICONS } from './documentIcons';

interface CurrentFileFieldProps {
  document: Document;
  hint: string;
}

export function CurrentFileField({ document, hint }: CurrentFileFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <Field label={t('documents.form.currentFile')}>
      <Card>
        <ListRow
          icon={DOCUMENT_ICONS[document.type]}
          iconTone="textSecondary"
          title={document.fileName}
          subtitle={hint}
        />
      </Card>
    </Field>
  );
}
