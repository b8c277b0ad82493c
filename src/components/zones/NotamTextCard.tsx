import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NotamDetail } from '../../types/api';
import { Card } from '../ui/Card';
import { PublishedText } from './PublishedText';

export function NotamTextCard({ notam }: { notam: NotamDetail }): ReactElement {
  const { t } = useTranslation();

  return (
    <Card className="px-3.5 py-3">
      <PublishedText label={t('zone.notam.originalText')} text={notam.originalText} />
    </Card>
  );
}
